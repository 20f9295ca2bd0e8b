import {
  createRandomSource,
  sampleElement,
  sampleInteger,
  type RandomSource,
} from '../src/games/random';
import type { Condition } from '../src/games/types';
import type { KeyValueStorage } from '../src/services/storage/keyValueStorage';
import { createSessionState } from '../src/session/initialState';
import { createMissPracticeRequest, listPracticeMisses } from '../src/session/practice';
import type { FinishedSession, Session, SessionWithItems } from '../src/session/records';
import { createReplayRequest, type SessionRequest } from '../src/session/requests';
import { createRecordStores } from '../src/store/recordStores';
import { createRange, getElement } from '../src/utils/arrays';
import { createInstant, playSampleSession, sampleChance, type SamplePlayer } from './samplePlayer';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
// From today backwards, repeated. At this rate, 10,000 sessions span ten years.
const DAILY_SESSION_COUNTS = [2, 1, 5, 2, 4, 0, 3, 4, 3, 0, 6];
const SESSION_INTERVAL_MS = 17 * MINUTE_MS;
const MAX_DAILY_OFFSET_MS = 90 * MINUTE_MS;

const FAVOURITE_PERCENT = 70;
const PRACTICE_PERCENT = 10;
const REPLAY_PERCENT = 4;
const ENDED_EARLY_PERCENT = 8;

const FAVOURITE_CONDITIONS: readonly Condition[] = [
  { gameId: 'digitSpan', level: 1, options: { startLength: 3 } },
  { gameId: 'nback', level: 2, options: { stepsBack: 2, questionCount: 20 } },
  { gameId: 'percentage', level: 2, options: { questionCount: 10, calculator: false } },
  { gameId: 'planning', level: 3, options: { questionCount: 10 } },
  {
    gameId: 'probability',
    level: 2,
    options: { questionCount: 20, answerFormat: 'fraction', calculationSupport: true },
  },
  { gameId: 'magnitude', level: 3, options: { questionCount: 10 } },
];

const OCCASIONAL_CONDITIONS: readonly Condition[] = [
  { gameId: 'digitSpan', level: 3, options: { startLength: 4 } },
  { gameId: 'nback', level: 1, options: { stepsBack: 3, questionCount: 30 } },
  { gameId: 'percentage', level: 1, options: { questionCount: 10, calculator: false } },
  { gameId: 'percentage', level: 4, options: { questionCount: null, calculator: true } },
  { gameId: 'planning', level: 1, options: { questionCount: 10 } },
  {
    gameId: 'probability',
    level: 1,
    options: { questionCount: 10, answerFormat: 'either', calculationSupport: false },
  },
  {
    gameId: 'probability',
    level: 3,
    options: { questionCount: 10, answerFormat: 'percent', calculationSupport: true },
  },
  { gameId: 'magnitude', level: 2, options: { questionCount: null } },
];

interface SampleHistoryOptions {
  sessionCount: number;
  seed: number;
  /** Every session ends before this time. */
  now: Date;
}

/** Oldest first. Each day's sessions follow one another, shortly before the time of day of `now`. */
function sampleStartTimesMs(randomSource: RandomSource, sessionCount: number, now: Date): number[] {
  const startTimesMs: number[] = [];
  for (let dayIndex = 0; startTimesMs.length < sessionCount; dayIndex++) {
    const dailyCount = getElement(DAILY_SESSION_COUNTS, dayIndex % DAILY_SESSION_COUNTS.length);
    const offsetMs = sampleInteger(randomSource, 0, MAX_DAILY_OFFSET_MS);
    const endMs = now.getTime() - dayIndex * DAY_MS - offsetMs;
    startTimesMs.push(
      ...createRange(1, dailyCount).map((count) => endMs - count * SESSION_INTERVAL_MS),
    );
  }
  return startTimesMs.slice(0, sessionCount).reverse();
}

function sampleFollowUpRequest(
  randomSource: RandomSource,
  record: SessionWithItems,
): SessionRequest | null {
  if (sampleChance(randomSource, REPLAY_PERCENT)) return createReplayRequest(record.session);
  if (!sampleChance(randomSource, PRACTICE_PERCENT)) return null;
  return listPracticeMisses(record).length > 0 ? createMissPracticeRequest(record) : null;
}

/** The first sessions take each favourite condition in turn, so that six cover every game. */
function sampleRequest(
  randomSource: RandomSource,
  sessionIndex: number,
  previousRecord: SessionWithItems | undefined,
): SessionRequest {
  const initialCondition = FAVOURITE_CONDITIONS[sessionIndex];
  if (initialCondition) return { condition: initialCondition, mode: 'standard' };

  const followUpRequest = previousRecord && sampleFollowUpRequest(randomSource, previousRecord);
  if (followUpRequest) return followUpRequest;

  const isFavourite = sampleChance(randomSource, FAVOURITE_PERCENT);
  const conditions = isFavourite ? FAVOURITE_CONDITIONS : OCCASIONAL_CONDITIONS;
  return { condition: sampleElement(randomSource, conditions), mode: 'standard' };
}

function sampleMaxAnswerCount(randomSource: RandomSource, { options }: Session): number {
  if (sampleChance(randomSource, ENDED_EARLY_PERCENT)) return sampleInteger(randomSource, 3, 8);
  const isUnlimited = options.questionCount === null;
  return isUnlimited ? sampleInteger(randomSource, 8, 30) : Infinity;
}

/** `progress` runs from 0 to 1 over the history, and improves accuracy and speed. */
function createPlayer(
  randomSource: RandomSource,
  session: Session,
  progress: number,
): SamplePlayer {
  return {
    randomSource,
    accuracyPercent: sampleInteger(randomSource, 58, 68) + 28 * progress,
    responseTimeScale: 1 - 0.45 * progress,
    maxAnswerCount: sampleMaxAnswerCount(randomSource, session),
  };
}

/** Equal options write equal records. The ids run from `sample-1`, the oldest. */
export async function writeSampleHistory(
  storage: KeyValueStorage,
  { sessionCount, seed, now }: SampleHistoryOptions,
): Promise<void> {
  const { historyStore, loadRecords, flushWrites } = createRecordStores(storage);
  await loadRecords();
  const randomSource = createRandomSource(seed, 'sampleHistory', 0);
  let record: SessionWithItems<FinishedSession> | undefined;

  for (const [index, startMs] of sampleStartTimesMs(randomSource, sessionCount, now).entries()) {
    const state = createSessionState(
      {
        seed: sampleInteger(randomSource, 0, 2 ** 31),
        ...sampleRequest(randomSource, index, record),
        id: `sample-${index + 1}`,
        digitSpeedSec: 1,
      },
      createInstant(startMs),
    );
    const player = createPlayer(randomSource, state.session, index / sessionCount);
    record = playSampleSession(state, player);
    historyStore.getState().saveFinishedSession(record);
    await flushWrites();
  }
}
