import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type PlayerSettings } from '../constants/settings';
import type { SettingsRepository } from '../services/storage/settingsRepository';

export interface SettingsState {
  settings: PlayerSettings;
  /** Every change since the launch or the last reset. */
  changes: Partial<PlayerSettings>;
  updateSettings(patch: Partial<PlayerSettings>): void;
}

export function createSettingsStore(repository: SettingsRepository): StoreApi<SettingsState> {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    changes: {},
    updateSettings(patch) {
      const changes = { ...get().changes, ...patch };
      set({ settings: { ...get().settings, ...patch }, changes });
      repository.saveChanges(changes, (settings) => {
        if (get().changes === changes) set({ settings });
      });
    },
  }));
}
