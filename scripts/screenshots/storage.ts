import type { Page } from '@playwright/test';

import { writeSampleHistory } from '../../dev/sampleHistory';
import { finishSession } from '../../src/session/completion';
import type { SessionState } from '../../src/session/state';
import { createRecordStores } from '../../src/store/recordStores';
import { createMemoryStorage } from '../../test/support/memoryStorage';
import { START_TIME } from './device';

export interface StoredRecords {
  sampleSessionCount?: number;
  finishedSessions?: readonly SessionState[];
  unfinishedSession?: SessionState;
}

async function buildStorageEntries({
  sampleSessionCount = 0,
  finishedSessions = [],
  unfinishedSession,
}: StoredRecords): Promise<[string, string][]> {
  const storage = createMemoryStorage();
  await writeSampleHistory(storage, { sessionCount: sampleSessionCount, seed: 1, now: START_TIME });

  const { historyStore, loadRecords, saveActiveSession, flushWrites } = createRecordStores(storage);
  await loadRecords();
  for (const { session, items } of finishedSessions) {
    const finishedSession = finishSession(session, START_TIME.toISOString());
    historyStore.getState().saveFinishedSession({ session: finishedSession, items });
  }
  if (unfinishedSession) saveActiveSession(unfinishedSession);
  await flushWrites();
  return [...storage.entries];
}

/** AsyncStorage is localStorage on the web. Call this before the first navigation. */
export async function storeRecords(page: Page, records: StoredRecords): Promise<void> {
  const storageEntries = await buildStorageEntries(records);
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, value);
  }, storageEntries);
}

export function rejectStorageWrites(page: Page): Promise<void> {
  return page.evaluate(() => {
    Storage.prototype.setItem = (key) => {
      throw new DOMException(`no space for key ${key}`, 'QuotaExceededError');
    };
  });
}
