import { GAME_IDS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { createMissPracticeRequest, listPracticeMisses } from '../../src/session/practice';
import { createReplayRequest } from '../../src/session/requests';
import { createItemFixtures, createSessionFixture } from '../support/recordFixtures';
import {
  answerQuestions,
  dispatchEvent,
  getSessionState,
  getSessionStore,
  getStores,
  launchStores,
  loadSavedHistory,
  startSession,
  submitAnswer,
  waitUntilAnswerable,
} from './harness';

const UNLIMITED = { questionCount: null };

beforeEach(() => launchStores());

function playSession(gameId, answerCount, { isCorrect = true, ...request } = {}) {
  startSession(gameId, request);
  answerQuestions(answerCount, { isCorrect });
  dispatchEvent('end');
  return getSessionStore().result;
}

function setDigitSpeed(digitSpeedSec) {
  getStores().settingsStore.getState().updateSettings({ digitSpeedSec });
}

describe('starting', () => {
  test('stores the seed and the generator version in the options', () => {
    startSession('planning', { seed: 77 });

    const { generatorVersion } = GAME_DEFINITIONS.planning;
    expect(getSessionState().session.options).toMatchObject({ seed: 77, generatorVersion });
  });

  test('sessions with different seeds and digit speeds share a condition key', () => {
    const first = playSession('digitSpan', 1).session;
    setDigitSpeed(1.5);
    const second = playSession('digitSpan', 1).session;

    expect(first.options).toMatchObject({ seed: 1, digitSpeedSec: 1 });
    expect(second.options).toMatchObject({ seed: 2, digitSpeedSec: 1.5 });
    expect(second.conditionKey).toBe(first.conditionKey);
  });

  test('reads the digit display speed once', () => {
    setDigitSpeed(0.8);
    startSession('digitSpan');
    setDigitSpeed(1.5);
    answerQuestions(1);

    expect(waitUntilAnswerable().at(-1).durationMs).toBe(800);
  });

  test('starts no second session while one is unfinished', () => {
    startSession('percentage');

    expect(startSession('magnitude')).toBe(false);
    expect(getSessionState().session.gameId).toBe('percentage');
  });
});

describe('ending', () => {
  test.each(GAME_IDS)('%s with 0 answered has no result and is not saved', async (gameId) => {
    expect(playSession(gameId, 0)).toBeNull();

    expect(await loadSavedHistory()).toMatchObject({ sessions: [], bests: [] });
    expect(getSessionState()).toBeNull();
  });

  test.each([
    ['percentage', {}, 10, 'completed', true],
    ['percentage', {}, 9, 'abandoned', false],
    ['planning', { questionCount: 20 }, 20, 'completed', true],
    ['planning', { questionCount: 20 }, 10, 'abandoned', false],
    ['nback', {}, 19, 'completed', true],
    ['nback', {}, 18, 'abandoned', false],
    ['magnitude', UNLIMITED, 1, 'completed', false],
    ['magnitude', UNLIMITED, 4, 'completed', false],
    ['magnitude', UNLIMITED, 5, 'completed', true],
    ['digitSpan', {}, 4, 'completed', false],
    ['digitSpan', {}, 5, 'completed', true],
  ])(
    '%s %j with %i answered is saved as %s; sets a best: %s',
    async (gameId, options, answered, status, isNewBest) => {
      expect(playSession(gameId, answered, { options }).isNewBest).toBe(isNewBest);

      const { sessions, bests } = await loadSavedHistory();
      expect(sessions).toMatchObject([{ status, answered }]);
      expect(bests).toHaveLength(isNewBest ? 1 : 0);
    },
  );

  test('End on the last feedback completes the session', () => {
    startSession('probability');
    answerQuestions(9);
    submitAnswer();
    dispatchEvent('end');

    expect(getSessionStore().result).toMatchObject({
      session: { status: 'completed' },
      isNewBest: true,
    });
  });

  test('the Digit Span stop rule sets a best with fewer than 5 answers', () => {
    startSession('digitSpan', { options: { startLength: 3 } });
    answerQuestions(2, { isCorrect: false });
    answerQuestions(1);
    answerQuestions(1, { isCorrect: false });

    expect(getSessionStore().result).toMatchObject({
      session: { status: 'completed', questionCount: null, answered: 4, score: 2 },
      isNewBest: true,
    });
  });

  test('an Unlimited session ends only through End', () => {
    startSession('percentage', { options: UNLIMITED });
    answerQuestions(120);

    expect(getSessionState()).toMatchObject({ questionIndex: 120, phase: { kind: 'answer' } });
  });

  test('a score of 0 sets no best', async () => {
    expect(playSession('percentage', 10, { isCorrect: false }).isNewBest).toBe(false);
    expect((await loadSavedHistory()).bests).toEqual([]);
  });

  test('a second End changes nothing', () => {
    const result = playSession('percentage', 10);
    dispatchEvent('end', { delayMs: 80 });

    expect(getSessionStore().result).toBe(result);
  });

  test('Discard saves nothing', async () => {
    startSession('percentage', { options: UNLIMITED });
    answerQuestions(6);
    getSessionStore().discardSession();

    expect(await loadSavedHistory()).toMatchObject({ sessions: [], bests: [] });
    expect(getSessionState()).toBeNull();
  });
});

describe('replay and practice requests', () => {
  const listQuestions = ({ items }) => items.map((item) => [item.prompt, item.correctAnswer]);

  test.each(GAME_IDS)('a replay of %s asks the same questions', (gameId) => {
    const original = playSession(gameId, 8, { level: 3 });
    const replay = playSession(gameId, 8, createReplayRequest(original.session));

    expect(listQuestions(replay)).toEqual(listQuestions(original));
  });

  test('a session of another generator version has practice but no replay', () => {
    const session = createSessionFixture({ options: { generatorVersion: 0 } });

    expect(createReplayRequest(session)).toBeNull();
    expect(listPracticeMisses({ session, items: createItemFixtures(session) })).toHaveLength(
      session.answered - session.correct,
    );
  });

  test.each(['percentage', 'planning', 'probability', 'magnitude'])(
    '%s practice asks the template of each miss and sets no best',
    (gameId) => {
      const original = playSession(gameId, 7, { isCorrect: false });
      const practice = playSession(gameId, 10, createMissPracticeRequest(original));

      expect(practice).toMatchObject({
        session: { status: 'completed' },
        items: original.items.map(({ templateId }) => ({ templateId })),
        isNewBest: false,
      });
    },
  );

  test('practice has at most 20 questions', () => {
    const original = playSession('magnitude', 25, { isCorrect: false, options: UNLIMITED });

    expect(listPracticeMisses(original)).toHaveLength(20);
  });

  test.each(['digitSpan', 'nback'])('%s has no practice', (gameId) => {
    expect(listPracticeMisses(playSession(gameId, 2, { isCorrect: false }))).toEqual([]);
  });
});
