import * as v from 'valibot';

import { bestSchema, summariesSchema, type ConditionRecords } from '../../session/records';
import { skillStatesSchema, type SkillStates } from '../../session/skillStates';
import type { ActiveSessionRepository } from './activeSessionRepository';
import { BATCH_SIZES, processInBatches } from './batches';
import {
  buildBestKey,
  buildSessionKey,
  extractSessionId,
  isBestKey,
  isItemBlockKey,
  isSessionKey,
  SKILL_STATES_KEY,
  SUMMARIES_KEY,
} from './keys';
import type { RecordStorage } from './recordStorage';
import type { WriteQueue } from './writeQueue';

// These keys are absent while history changes, so that launch detects a kill in between.
const MARKER_KEYS = [SKILL_STATES_KEY, SUMMARIES_KEY];
const UNKNOWN_JSON = '';

const skillRecordSchema = v.object({ lastPlayOrder: v.number(), skillStates: skillStatesSchema });

export type DerivedRepository = ReturnType<typeof createDerivedRepository>;

/** The records that can be computed again from history: bests, summaries and skill states. */
export function createDerivedRepository(
  storage: RecordStorage,
  queue: WriteQueue,
  { mayBeActive }: ActiveSessionRepository,
) {
  const storedJsonByKey = new Map<string, string | undefined>();
  let mayHaveOrphans = true;

  /** Writes `record` unless `key` already holds it. An undefined `record` removes `key`. */
  async function updateKey(key: string, record: object | undefined): Promise<void> {
    const json = record && JSON.stringify(record);
    if (storedJsonByKey.get(key) === json) return;
    storedJsonByKey.set(key, UNKNOWN_JSON);
    await (record ? storage.writeRecord(key, record) : storage.removeKeys([key]));
    storedJsonByKey.set(key, json);
  }

  /** Removes each item block that has no session, and marks each stored best as unknown. */
  async function removeOrphans(): Promise<void> {
    const keys = await storage.listKeys();
    const sessionKeys = new Set<string>();
    await processInBatches(keys, BATCH_SIZES.keys, (batchKeys) => {
      for (const key of batchKeys.filter(isSessionKey)) sessionKeys.add(key);
      for (const key of batchKeys.filter(isBestKey)) storedJsonByKey.set(key, UNKNOWN_JSON);
    });
    const hasSession = (id: string) => sessionKeys.has(buildSessionKey(id)) || mayBeActive(id);
    const isOrphan = (key: string) => isItemBlockKey(key) && !hasSession(extractSessionId(key));
    await storage.removeKeys(keys, isOrphan);
    mayHaveOrphans = false;
  }

  async function writeConditionRecords({ bests, conditionSummaries }: ConditionRecords) {
    if (mayHaveOrphans) await removeOrphans();
    const bestsByKey = new Map(
      Object.values(bests).map((best) => [buildBestKey(best.conditionKey), best]),
    );
    for (const key of new Set([...storedJsonByKey.keys(), ...bestsByKey.keys()])) {
      if (isBestKey(key)) await updateKey(key, bestsByKey.get(key));
    }
    const hasSummaries = Object.keys(conditionSummaries).length > 0;
    await updateKey(SUMMARIES_KEY, hasSummaries ? conditionSummaries : undefined);
  }

  return {
    /** Null if they must be rebuilt. The summaries name the bests, so no keys are listed. */
    async readConditionRecords(): Promise<ConditionRecords | null> {
      const [summaries] = (await storage.readRecords([SUMMARIES_KEY], summariesSchema)).records;
      if (!summaries) return null;
      const conditionKeys = Object.keys(summaries).filter((key) => summaries[key]?.hasBest);
      const { records } = await storage.readRecords(conditionKeys.map(buildBestKey), bestSchema);
      if (conditionKeys.some((key, index) => records[index]?.conditionKey !== key)) return null;

      mayHaveOrphans = false;
      storedJsonByKey.set(SUMMARIES_KEY, JSON.stringify(summaries));
      for (const best of records) {
        storedJsonByKey.set(buildBestKey(best.conditionKey), JSON.stringify(best));
      }
      const bests = Object.fromEntries(records.map((best) => [best.conditionKey, best]));
      return { bests, conditionSummaries: summaries };
    },

    /** Null if they must be rebuilt. `lastPlayOrder` is that of the latest session. */
    async readSkillStates(lastPlayOrder: number): Promise<SkillStates | null> {
      const [record] = (await storage.readRecords([SKILL_STATES_KEY], skillRecordSchema)).records;
      return record?.lastPlayOrder === lastPlayOrder ? record.skillStates : null;
    },

    saveConditionRecords(records: ConditionRecords): void {
      const run = () => writeConditionRecords(records);
      queue.enqueueTask({ key: SUMMARIES_KEY, stage: 'update', run });
    },

    saveSkillStates(skillStates: SkillStates, lastPlayOrder: number): void {
      const run = () => storage.writeRecord(SKILL_STATES_KEY, { lastPlayOrder, skillStates });
      queue.enqueueTask({ key: SKILL_STATES_KEY, stage: 'update', run });
    },

    cancelSaves: () => queue.removeTasks(({ key }) => MARKER_KEYS.includes(key)),

    /** The first step of every write task that changes history. */
    async removeMarkers(): Promise<void> {
      await storage.removeKeys(MARKER_KEYS);
      storedJsonByKey.delete(SUMMARIES_KEY);
    },
  };
}
