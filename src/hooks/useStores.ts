import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/appServices';
import type { SessionState } from '../session/state';
import type { AppStores } from '../store/appStores';
import type { CalculatorStoreState } from '../store/calculatorStore';
import type { HistoryState } from '../store/historyStore';
import type { SessionStoreState } from '../store/sessionStore';
import type { SettingsState } from '../store/settingsStore';

export const AppContext = createContext<{ services: AppServices; stores: AppStores } | null>(null);

function useAppContext() {
  const context = use(AppContext);
  if (!context)
    throw new Error('AppContext is null; render this component inside ServicesProvider');
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useSettingsStore<T>(selector: (state: SettingsState) => T): T {
  return useStore(useStores().settingsStore, selector);
}

export function useHistoryStore<T>(selector: (state: HistoryState) => T): T {
  return useStore(useStores().historyStore, selector);
}

export function useSessionStore<T>(selector: (state: SessionStoreState) => T): T {
  return useStore(useStores().sessionStore, selector);
}

export function useCalculatorStore<T>(selector: (state: CalculatorStoreState) => T): T {
  return useStore(useStores().calculatorStore, selector);
}

export function useHasSaveFailed(): boolean {
  return useStore(useStores().saveStatusStore, (state) => state.hasSaveFailed);
}

export function useHasNewerFormat(): boolean {
  return useStore(useStores().saveStatusStore, (state) => state.hasNewerFormat);
}

/** For the components of Play, which are mounted only while there is a session. */
export function useSessionState<T>(selector: (state: SessionState) => T): T {
  return useSessionStore(({ sessionState }) => {
    if (!sessionState)
      throw new Error('sessionState is null; start a session before rendering Play');
    return selector(sessionState);
  });
}

export function useDispatchEvent(): SessionStoreState['dispatchEvent'] {
  return useSessionStore((state) => state.dispatchEvent);
}
