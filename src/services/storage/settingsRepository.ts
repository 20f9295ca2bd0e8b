import { DEFAULT_SETTINGS, settingsSchema, type PlayerSettings } from '../../constants/settings';
import { SETTINGS_KEY } from './keys';
import type { RecordStorage } from './recordStorage';
import type { WriteQueue } from './writeQueue';

export type SettingsRepository = ReturnType<typeof createSettingsRepository>;

export function createSettingsRepository(storage: RecordStorage, queue: WriteQueue) {
  return {
    async readSettings(): Promise<PlayerSettings> {
      const { records } = await storage.readRecords([SETTINGS_KEY], settingsSchema);
      return records[0] ?? DEFAULT_SETTINGS;
    },

    /** Merges into the stored value, so the defaults shown after a rejected read never replace it. */
    saveChanges(changes: Partial<PlayerSettings>, onSave: (settings: PlayerSettings) => void) {
      async function run() {
        const storedSettings = await storage.readRecord(SETTINGS_KEY, settingsSchema);
        const settings = { ...(storedSettings ?? DEFAULT_SETTINGS), ...changes };
        await storage.writeRecord(SETTINGS_KEY, settings);
        onSave(settings);
      }
      queue.enqueueTask({ key: SETTINGS_KEY, stage: 'update', run });
    },
  };
}
