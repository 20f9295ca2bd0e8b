import { useState, type ReactNode } from 'react';

import { AppContext } from '../../hooks/useStores';
import { TapGuardContext } from '../../hooks/useTapGuard';
import type { AppServices } from '../../services/appServices';
import { createTapGuard } from '../../services/tapGuard';
import { createAppStores } from '../../store/appStores';
import { ThemeProvider } from './ThemeProvider';

/** Provides the entry point's services, the stores built on them, the tap guard and the theme. */
export function ServicesProvider({
  services,
  children,
}: {
  services: AppServices;
  children: ReactNode;
}) {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }));
  const [tapGuard] = useState(createTapGuard);
  return (
    <AppContext value={context}>
      <TapGuardContext value={tapGuard}>
        <ThemeProvider>{children}</ThemeProvider>
      </TapGuardContext>
    </AppContext>
  );
}
