import { createContext, use } from 'react';

import type { TapGuard } from '../services/tapGuard';

export const TapGuardContext = createContext<TapGuard | null>(null);

export function useTapGuard(): TapGuard {
  const tapGuard = use(TapGuardContext);
  if (!tapGuard)
    throw new Error('TapGuardContext is null; render this component inside ServicesProvider');
  return tapGuard;
}
