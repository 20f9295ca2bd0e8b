import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_SETTINGS, type PlayerSettings } from '../constants/settings';
import { SETTINGS_KEY } from '../services/storage/keys';
import type { RecordReader } from '../services/storage/recordReader';
import { settingsSchema } from '../services/storage/schemas';
import type { WriteQueue } from '../services/storage/writeQueue';
import { buildRemoval, buildWrite } from '../services/storage/writes';

export interface SettingsState {
  settings: PlayerSettings;
  updateSettings(patch: Partial<PlayerSettings>): void;
}

interface SettingsRepository {
  store: StoreApi<SettingsState>;
  loadSettings(): Promise<void>;
  resetSettings(): void;
}

export function createSettingsRepository(
  reader: RecordReader,
  writeQueue: WriteQueue,
): SettingsRepository {
  let changesSinceLaunch: Partial<PlayerSettings> = {};

  const store = createStore<SettingsState>((_setState, getState) => ({
    settings: DEFAULT_SETTINGS,
    updateSettings(patch) {
      changesSinceLaunch = { ...changesSinceLaunch, ...patch };
      saveSettings({ ...getState().settings, ...patch });
    },
  }));

  function saveSettings(settings: PlayerSettings): void {
    writeQueue.enqueueWrites([buildWrite(SETTINGS_KEY, settings)]);
    store.setState({ settings });
  }

  /** Keeps the defaults shown after a rejected read from overwriting the stored choices. */
  async function recoverSettings(): Promise<boolean> {
    const { status, value } = await reader.readRecord(SETTINGS_KEY, settingsSchema);
    if (status === 'unreadable') return false;
    if (value) saveSettings({ ...value, ...changesSinceLaunch });
    return true;
  }

  return {
    store,

    async loadSettings() {
      const { status, value } = await reader.readRecord(SETTINGS_KEY, settingsSchema);
      if (status === 'unreadable') writeQueue.lockKey(SETTINGS_KEY, recoverSettings);
      if (value) store.setState({ settings: value });
    },

    resetSettings() {
      writeQueue.unlockKey(SETTINGS_KEY);
      writeQueue.enqueueWrites([buildRemoval(SETTINGS_KEY)]);
      store.setState({ settings: DEFAULT_SETTINGS });
    },
  };
}
