import { useState, type ReactNode } from 'react';

import { AppContext } from '../../hooks/useStores';
import type { AppServices } from '../../services/appServices';
import { createAppStores } from '../../store/appStores';
import { ThemeProvider } from './ThemeProvider';

/** Provides the entry point's services, the stores built on them, and the theme. */
export function ServicesProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }));
  return (
    <AppContext value={context}>
      <ThemeProvider>{children}</ThemeProvider>
    </AppContext>
  );
}
