import type { AppServices } from '../services/appServices';
import { createCalculatorStore } from './calculatorStore';
import { createRecordStores } from './recordStores';
import { createSessionStore } from './sessionStore';

export type AppStores = ReturnType<typeof createAppStores>;

/** Creates the stores and starts the launch read. */
export function createAppStores({
  storage,
  idService,
  logService,
}: Pick<AppServices, 'storage' | 'idService' | 'logService'>) {
  const records = createRecordStores(storage, logService);
  const sessionStore = createSessionStore(records, idService, logService);
  const recordsLoaded = records.loadRecords().then((unfinishedRecord) => {
    if (unfinishedRecord) sessionStore.getState().restoreSession(unfinishedRecord);
  });
  return {
    ...records,
    sessionStore,
    calculatorStore: createCalculatorStore(sessionStore),
    recordsLoaded,
  };
}
