import { GAME_IDS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { isResuming, selectFrame } from '../../src/session/state';
import {
  advanceFrame,
  answerQuestions,
  dispatchAnswer,
  dispatchEvent,
  getSessionState,
  launchStores,
  loadSavedHistory,
  relaunchStores,
  startSession,
  submitAnswer,
  waitUntilAnswerable,
} from './harness';

beforeEach(() => launchStores());
afterEach(() => jest.restoreAllMocks());

async function relaunchAndResume() {
  await relaunchStores({ closedMs: 3_600_000 });
  dispatchEvent('resume', { delayMs: 5000 });
  if (isResuming(getSessionState())) advanceFrame();
}

describe.each(GAME_IDS)('%s', (gameId) => {
  test('is restored paused, at its unanswered question', async () => {
    startSession(gameId, { level: 2 });
    answerQuestions(4);
    const { items, question } = getSessionState();
    await relaunchStores();

    expect(getSessionState().items).toEqual(items);
    expect(getSessionState()).toMatchObject({
      session: { status: 'paused', answered: 4 },
      question: { prompt: question.prompt, answer: question.answer },
    });
  });

  test('never asks an answered question again', async () => {
    startSession(gameId);
    submitAnswer();
    const { prompt, answer } = getSessionState().nextQuestion;
    await relaunchStores();

    expect(getSessionState()).toMatchObject({ questionIndex: 1, question: { prompt, answer } });
  });
});

test('time while closed counts in neither durationMs nor responseMs', async () => {
  startSession('percentage');
  dispatchEvent('pause', { delayMs: 2000 });
  await relaunchAndResume();
  jest.advanceTimersByTime(3000);
  dispatchAnswer(true);

  expect(getSessionState()).toMatchObject({
    session: { durationMs: 5000 },
    items: [{ responseMs: 3000 }],
  });
});

test('Digit Span shows the whole sequence again', async () => {
  startSession('digitSpan', { level: 4 });
  const frames = waitUntilAnswerable();
  await relaunchAndResume();

  expect(waitUntilAnswerable()).toEqual(frames);
});

test.each([1, 2, 3])('%i-back first shows the previous digits, unscored', async (stepsBack) => {
  startSession('nback', { options: { stepsBack } });
  waitUntilAnswerable();
  const shownDigits = Array.from({ length: 5 }, () => {
    const { character } = selectFrame(getSessionState()).content;
    answerQuestions(1);
    return character;
  });
  await relaunchAndResume();

  const repeatedDigits = waitUntilAnswerable().flatMap(({ character }) => character || []);
  expect(repeatedDigits).toEqual(shownDigits.slice(-stepsBack));
  expect(getSessionState().session.answered).toBe(5);
});

test.each([
  [2, ['plan']],
  [4, ['plan', 'planChanges']],
])('Planning with %i answered shows %j again', async (answered, expectedKinds) => {
  const listReadyFrames = () => waitUntilAnswerable().filter((frame) => frame.durationMs === null);
  startSession('planning', { level: 4 });
  const shownFrames = [];
  for (let index = 0; index < answered; index++) {
    shownFrames.push(...listReadyFrames());
    answerQuestions(1);
  }
  await relaunchAndResume();

  expect(shownFrames.map(({ kind }) => kind)).toEqual(expectedKinds);
  expect(listReadyFrames()).toEqual(shownFrames);
});

test('a kill on the last feedback saves the session as completed, with its best', async () => {
  startSession('magnitude');
  answerQuestions(9);
  submitAnswer();

  expect(await loadSavedHistory()).toMatchObject({
    sessions: [{ status: 'completed', answered: 10 }],
    bests: [{ bestScore: 10 }],
  });
  expect(getSessionState()).toBeNull();
});

test.each([
  [3, [{ session: { status: 'abandoned' }, items: [{ index: 0 }, { index: 1 }, { index: 2 }] }]],
  [0, []],
])('a new generator version ends a session with %i answered', async (answered, records) => {
  startSession('percentage');
  answerQuestions(answered);
  const game = GAME_DEFINITIONS.percentage;
  jest.replaceProperty(game, 'generatorVersion', game.generatorVersion + 1);
  await relaunchStores();

  expect(getSessionState()).toBeNull();
  expect(await loadSavedHistory()).toMatchObject({ records });
});
