import { GAME_DEFINITIONS } from '../../src/games/definitions';
import type { Item } from '../../src/games/item';
import { buildConditionKey, getDefaultCondition } from '../../src/session/condition';
import type {
  FinishedSession,
  Session,
  SessionOptions,
  SessionWithItems,
} from '../../src/session/records';
import { createRecordStores } from '../../src/store/recordStores';
import { createMemoryStorage } from './memoryStorage';

type SessionOverrides = Partial<Omit<Session, 'options' | 'conditionKey'>> & {
  playOrder?: number;
  options?: Partial<SessionOptions>;
};

let sessionCount = 0;

/**
 * A completed Percentage session with 7 of 10 correct and a unique id. `options` is merged into
 * the game's defaults, `correct` defaults to `score`, and `conditionKey` is always derived.
 */
export function createSessionFixture(overrides: SessionOverrides = {}) {
  const { gameId = 'percentage', level = 1, score = 7 } = overrides;
  const options = {
    ...getDefaultCondition(gameId).options,
    seed: 1,
    generatorVersion: GAME_DEFINITIONS[gameId].generatorVersion,
    digitSpeedSec: 1,
    ...overrides.options,
  };
  const endedAt = overrides.endedAt ?? '2027-01-01T10:01:00.000Z';
  sessionCount += 1;
  return {
    id: `fixture-${String(sessionCount).padStart(6, '0')}`,
    gameId,
    level,
    mode: 'standard',
    status: 'completed',
    startedAt: '2027-01-01T10:00:00.000Z',
    endedAt,
    playOrder: Date.parse(endedAt),
    questionCount: options.questionCount ?? null,
    isFullSet: true,
    answered: 10,
    correct: score,
    score,
    durationMs: 60_000,
    pausedMs: 0,
    totalsByType: {},
    ...overrides,
    options,
    conditionKey: buildConditionKey({ gameId, level, options }),
  } as FinishedSession;
}

function createItemFixture(overrides: Partial<Item> = {}): Item {
  const { sessionId = 'fixture', index = 0 } = overrides;
  return {
    id: `${sessionId}:${index}`,
    sessionId,
    index,
    type: 'discount',
    templateId: 'salePrice',
    prompt: 'A jacket costs $80. It is 25% off. What do you pay?',
    correctAnswer: '$60',
    givenAnswer: '$60',
    isCorrect: true,
    explanation: '25% of 80 is 20, and 80 − 20 = 60.',
    answeredAt: '2027-01-01T10:00:30.000Z',
    responseMs: 3000,
    ...overrides,
  };
}

/** One item per answer of `session`; the first `session.correct` are correct. */
export function createItemFixtures({ id, answered, correct }: Session): Item[] {
  return Array.from({ length: answered }, (_, index) =>
    createItemFixture({
      sessionId: id,
      index,
      ...(index >= correct && { isCorrect: false, givenAnswer: '$20' }),
    }),
  );
}

export async function createStorageWithHistory(
  records: readonly SessionWithItems<FinishedSession>[],
) {
  const storage = createMemoryStorage();
  const stores = createRecordStores(storage);
  await stores.loadRecords();
  await stores.flushWrites();
  for (const record of records) {
    stores.historyStore.getState().saveFinishedSession(record);
    await stores.flushWrites();
  }
  return storage;
}
