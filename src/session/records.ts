// Each stored record is defined once, by its schema. docs/stored-data.md says how to add a field.
import * as v from 'valibot';

import { GAME_IDS } from '../constants/games';
import type { Item } from '../games/item';
import type { GameOptions } from '../games/types';
import { countSchema, finiteSchema, timestampSchema } from '../utils/valueSchemas';
import {
  buildConditionKey,
  conditionSchema,
  getDefaultCondition,
  getQuestionCount,
  getReplacementOptions,
  hasOfferedOptions,
  isConditionKey,
} from './condition';

/** Only `standard` sessions count toward bests, trends, level suggestions and play counts. */
export const SESSION_MODES = ['standard', 'replay', 'practice'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

/** These fields reproduce the questions and are not part of `conditionKey`. */
const generatorOptionsSchema = v.object({
  seed: finiteSchema,
  generatorVersion: finiteSchema,
  digitSpeedSec: finiteSchema,
  practiceTargets: v.optional(v.pipe(v.array(v.object({ templateId: v.string() })), v.readonly())),
  excludedSignatures: v.optional(v.pipe(v.array(v.string()), v.readonly())),
});
export type SessionOptions = GameOptions & v.InferOutput<typeof generatorOptionsSchema>;

const typeTotalsSchema = v.object({
  answered: countSchema,
  correct: countSchema,
  totalResponseMs: finiteSchema,
});
export type TypeTotals = v.InferOutput<typeof typeTotalsSchema>;

const scoreTotalsEntries = { score: countSchema, answered: countSchema, correct: countSchema };

/** Absent from the first release's records, whose order is that of their timestamps. */
const playOrderSchema = v.fallback(
  v.optional(v.pipe(v.number(), v.safeInteger())),
  () => undefined,
);

const sessionSchema = v.object({
  id: v.string(),
  ...conditionSchema.entries,
  options: v.custom<SessionOptions>((options) => v.is(generatorOptionsSchema, options)),
  conditionKey: v.string(),
  mode: v.picklist(SESSION_MODES),
  status: v.picklist(['inProgress', 'paused', 'completed', 'abandoned']),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  /** Null for Unlimited and for Digit Span. */
  questionCount: v.nullable(countSchema),
  /** True once the game's stop rule is met. */
  isFullSet: v.boolean(),
  ...scoreTotalsEntries,
  /** N-back only: the matches among the answered trials. The first release did not store it. */
  maxScore: v.optional(countSchema),
  durationMs: finiteSchema,
  pausedMs: finiteSchema,
  totalsByType: v.record(v.string(), typeTotalsSchema),
});
export type Session = v.InferOutput<typeof sessionSchema>;

/** An option that the game gained after `session` was stored takes its default. */
function applyDefaultOptions<T extends Session>(session: T): T {
  const { gameId, level } = session;
  const options = { ...getDefaultCondition(gameId).options, ...session.options };
  return { ...session, options, conditionKey: buildConditionKey({ gameId, level, options }) };
}

const UNKNOWN_GENERATOR_VERSION = 0;

/**
 * Keeps the answers of a session with a corrupt option. Its true condition is unknown, so it becomes
 * practice, which sets no best, and its `generatorVersion` lets it neither continue nor be replayed.
 */
function repairOptions(session: Session): Session {
  const options = { ...session.options, ...getReplacementOptions(session) };
  const questionCount = getQuestionCount(options);
  if (hasOfferedOptions(session) && session.questionCount === questionCount) return session;
  return {
    ...session,
    mode: 'practice',
    options: { ...options, generatorVersion: UNKNOWN_GENERATOR_VERSION },
    conditionKey: buildConditionKey({ ...session, options }),
    questionCount,
  };
}

export const unfinishedSessionSchema = v.pipe(
  sessionSchema,
  v.transform(applyDefaultOptions),
  v.transform(repairOptions),
);

export const finishedSessionSchema = v.pipe(
  v.object({
    ...sessionSchema.entries,
    status: v.picklist(['completed', 'abandoned']),
    endedAt: timestampSchema,
    answered: v.pipe(countSchema, v.minValue(1)),
    /** `endedAt` in milliseconds, raised where necessary to exceed that of each earlier session. */
    playOrder: playOrderSchema,
  }),
  v.transform((session) =>
    applyDefaultOptions({
      ...session,
      playOrder: session.playOrder ?? Date.parse(session.endedAt),
    }),
  ),
  v.check((session) => hasOfferedOptions(session), 'each option must have an offered value'),
);
export type FinishedSession = v.InferOutput<typeof finishedSessionSchema>;

export interface SessionWithItems<SessionType extends Session = Session> {
  session: SessionType;
  items: readonly Item[];
}

export const bestSchema = v.object({
  conditionKey: v.string(),
  gameId: v.picklist(GAME_IDS),
  bestScore: countSchema,
  /** From 0 to 1. */
  bestAccuracy: finiteSchema,
  answered: countSchema,
  sessionId: v.string(),
  achievedAt: timestampSchema,
});
export type Best = v.InferOutput<typeof bestSchema>;

const recentResultSchema = v.object({
  ...scoreTotalsEntries,
  /** The result of `hasRequiredAnswers`. */
  isFullSession: v.boolean(),
});
export type RecentResult = v.InferOutput<typeof recentResultSchema>;

const paceSchema = v.object({ ...scoreTotalsEntries, timePerQuestionMs: finiteSchema });
export type Pace = v.InferOutput<typeof paceSchema>;

/** What Home, Setup and Results need of a condition's history, so that launch reads no sessions. */
const summarySchema = v.pipe(
  v.object({
    /** Standard sessions only. */
    sessionCount: countSchema,
    /** The latest standard session's `endedAt` and `playOrder`; null and 0 if there is none. */
    lastStandardAt: v.nullable(timestampSchema),
    lastStandardOrder: playOrderSchema,
    /** The same for the latest session of any mode. */
    lastPlayedAt: timestampSchema,
    lastPlayOrder: playOrderSchema,
    /** The latest three standard sessions, newest first. */
    recentResults: v.array(recentResultSchema),
    /** The latest five full standard sessions, newest first. The first release stored none. */
    recentPaces: v.optional(v.array(paceSchema), []),
    /** Lets launch detect a missing best. The default is false only if none can exist. */
    hasBest: v.optional(v.boolean()),
  }),
  v.transform((summary) => ({
    ...summary,
    lastStandardOrder:
      summary.lastStandardOrder ??
      (summary.lastStandardAt ? Date.parse(summary.lastStandardAt) : 0),
    lastPlayOrder: summary.lastPlayOrder ?? Date.parse(summary.lastPlayedAt),
    hasBest:
      summary.hasBest ??
      (summary.sessionCount > summary.recentResults.length ||
        summary.recentResults.some(({ isFullSession, score }) => isFullSession && score > 0)),
  })),
);
export type ConditionSummary = v.InferOutput<typeof summarySchema>;

/** Launch finds the bests through these keys, so a corrupt `{}` or `[]` would hide them all. */
export const summariesSchema = v.pipe(
  v.record(v.pipe(v.string(), v.check(isConditionKey)), summarySchema),
  v.minEntries(1),
);

/** Keyed by `conditionKey`. */
export type BestsByCondition = Readonly<Record<string, Best>>;
export type ConditionSummaries = Readonly<Record<string, ConditionSummary>>;

export interface ConditionRecords {
  bests: BestsByCondition;
  conditionSummaries: ConditionSummaries;
}
