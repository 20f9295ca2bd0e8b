import * as v from 'valibot';

import { GAME_IDS, LEVELS } from '../../constants/games';
import {
  DIGIT_SPEEDS_SEC,
  REDUCE_MOTION_MODES,
  type PlayerSettings,
} from '../../constants/settings';
import { itemSchema, type Item } from '../../games/item';
import { PROBABILITY_FORMATS, type Condition } from '../../games/types';
import { buildConditionKey, extractCondition } from '../../session/condition';
import {
  SESSION_MODES,
  SESSION_STATUSES,
  type Best,
  type ConditionSummaries,
  type FinishedSession,
  type Session,
} from '../../session/records';
import { countSchema, timestampSchema } from '../../utils/valueSchemas';

export const FORMAT_VERSION = 1;

/** The value of the `activeSession` key. */
export interface ActiveSessionRecord {
  session: Session;
  /** The index of `lastBlock[0]`. Earlier items are in item blocks. */
  firstItemIndex: number;
  lastBlock: readonly Item[];
}

/** Returns undefined unless `json` is well formed and matches `schema`. Keeps unknown fields. */
export function parseRecord<T>(json: string, schema: v.GenericSchema<T>): T | undefined {
  try {
    const value: unknown = JSON.parse(json);
    return v.is(schema, value) ? value : undefined;
  } catch {
    return undefined;
  }
}

const gameOptionsSchema = v.object({
  questionCount: v.nullish(countSchema),
  startLength: v.optional(countSchema),
  stepsBack: v.optional(countSchema),
  calculator: v.optional(v.boolean()),
  answerFormat: v.optional(v.picklist(PROBABILITY_FORMATS)),
  calculationSupport: v.optional(v.boolean()),
});

const conditionSchema = v.object({
  gameId: v.picklist(GAME_IDS),
  level: v.picklist(LEVELS),
  options: gameOptionsSchema,
});

function matchesConditionKey(condition: Condition, conditionKey: string): boolean {
  const hasEveryOption = !Object.values(extractCondition(condition).options).includes(undefined);
  return hasEveryOption && buildConditionKey(condition) === conditionKey;
}

function isConditionKey(conditionKey: string): boolean {
  const condition = parseRecord(conditionKey, conditionSchema);
  return condition !== undefined && matchesConditionKey(condition, conditionKey);
}

/** Launch finds the bests through these keys, so a corrupt `{}` or `[]` would hide them all. */
function isKeyedByCondition(value: unknown): boolean {
  const keys = Object.keys(value ?? {});
  return keys.length > 0 && keys.every(isConditionKey);
}

const scoreTotalsEntries = { score: countSchema, answered: countSchema, correct: countSchema };

const sessionEntries = {
  ...conditionSchema.entries,
  ...scoreTotalsEntries,
  id: v.string(),
  conditionKey: v.string(),
  options: v.object({
    ...gameOptionsSchema.entries,
    seed: v.number(),
    generatorVersion: v.number(),
    digitSpeedSec: v.number(),
    practiceTargets: v.optional(
      v.array(v.object({ templateId: v.string(), signature: v.string() })),
    ),
  }),
  mode: v.picklist(SESSION_MODES),
  status: v.picklist(SESSION_STATUSES),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  questionCount: v.nullable(countSchema),
  isFullSet: v.boolean(),
  durationMs: v.number(),
  pausedMs: v.number(),
  totalsByType: v.record(
    v.string(),
    v.object({ answered: countSchema, correct: countSchema, totalResponseMs: v.number() }),
  ),
};

export const finishedSessionSchema: v.GenericSchema<FinishedSession> = v.pipe(
  v.object({
    ...sessionEntries,
    status: v.picklist(['completed', 'abandoned']),
    endedAt: timestampSchema,
  }),
  v.check((session) => matchesConditionKey(session, session.conditionKey)),
);

export const itemBlockSchema: v.GenericSchema<readonly Item[]> = v.array(itemSchema);

export const activeSessionSchema: v.GenericSchema<ActiveSessionRecord> = v.pipe(
  v.object({
    session: v.object(sessionEntries),
    firstItemIndex: countSchema,
    lastBlock: itemBlockSchema,
  }),
  v.check(({ session }) => matchesConditionKey(session, session.conditionKey)),
);

export const bestSchema: v.GenericSchema<Best> = v.object({
  conditionKey: v.pipe(v.string(), v.check(isConditionKey)),
  gameId: v.picklist(GAME_IDS),
  bestScore: countSchema,
  bestAccuracy: v.number(),
  answered: countSchema,
  sessionId: v.string(),
  achievedAt: timestampSchema,
});

export const summariesSchema: v.GenericSchema<ConditionSummaries> = v.pipe(
  v.custom<ConditionSummaries>(isKeyedByCondition),
  v.record(
    v.string(),
    v.object({
      sessionCount: countSchema,
      lastStandardAt: v.nullable(timestampSchema),
      lastPlayedAt: timestampSchema,
      recentResults: v.array(v.object({ ...scoreTotalsEntries, isFullSession: v.boolean() })),
    }),
  ),
);

export const settingsSchema: v.GenericSchema<PlayerSettings> = v.object({
  reduceMotion: v.picklist(REDUCE_MOTION_MODES),
  highContrast: v.boolean(),
  digitSpeedSec: v.picklist(DIGIT_SPEEDS_SEC),
  haptics: v.boolean(),
  lastConsentCheck: v.nullable(timestampSchema),
});

export const formatVersionSchema = v.literal(FORMAT_VERSION);
