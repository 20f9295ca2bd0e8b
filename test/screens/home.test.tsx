import { act, screen } from 'expo-router/testing-library';

import { GAME_IDS } from '../../src/constants/games';
import { blockCalls, isKeyListing } from '../storage/harness';
import { advanceClock, getAppContext, launchApp, pressButton, relaunchApp } from '../support/app';
import { setAppState } from '../support/device';
import { createMemoryStorage } from '../support/memoryStorage';
import { answerQuestions, endSession, getSessionState, startGame } from '../support/player';
import { createItemFixtures, createSessionFixture } from '../support/recordFixtures';
import { deleteFromHistory, launchWithHistory } from '../support/scenarios';

const REVIEW_NAME = 'Up next: Review 1 question, Percentage, Level 1';
const HOUR_MS = 3_600_000;

/** Noon, `dayIndex` days after the first day. */
function setDay(dayIndex) {
  jest.setSystemTime(new Date(2027, 0, 1 + dayIndex, 12));
}

async function relaunchOnDay(dayIndex) {
  setDay(dayIndex);
  await relaunchApp();
}

function queryCard(name = /^Up next/) {
  return screen.queryByRole('button', { name });
}

/** From Home to Results. Returns the missed question. */
async function missQuestion(setup) {
  await startGame('percentage', setup);
  const { question } = getSessionState();
  await answerQuestions(1, { isCorrect: false });
  await endSession();
  return question;
}

beforeEach(() => {
  jest.useFakeTimers();
  setDay(0);
});

test('a fresh install has no Up next card', async () => {
  await launchApp();

  expect(queryCard()).toBeNull();
});

describe('a missed question', () => {
  let missedQuestion;

  beforeEach(async () => {
    await launchApp();
    missedQuestion = await missQuestion({ switches: ['Calculator'] });
  });

  test('comes back after 1, 3 and 7 days, across relaunches, and becomes solid', async () => {
    expect(screen.getByText('0/1 · comes back tomorrow')).toBeOnTheScreen();

    for (const [dueDayIndex, expectedNote] of [
      [1, 'comes back in 3 days'],
      [4, 'comes back in 7 days'],
      [11, 'this skill is solid'],
    ]) {
      await relaunchOnDay(dueDayIndex - 1);
      expect(queryCard(REVIEW_NAME)).toBeNull();

      await relaunchOnDay(dueDayIndex);
      await pressButton(REVIEW_NAME);
      const { templateId, signature } = getSessionState().question;
      expect(templateId).toBe(missedQuestion.templateId);
      expect(signature).not.toBe(missedQuestion.signature);

      await answerQuestions(1);
      expect(screen.getByText(`1/1 · ${expectedNote}`)).toBeOnTheScreen();
    }

    await relaunchOnDay(60);
    expect(queryCard(REVIEW_NAME)).toBeNull();
  });

  test('starts its schedule again if it is missed in a review', async () => {
    await relaunchOnDay(1);
    await pressButton(REVIEW_NAME);

    await answerQuestions(1, { isCorrect: false });

    expect(screen.getByText('0/1 · comes back tomorrow')).toBeOnTheScreen();
  });

  test("is reviewed with the game's last played options", async () => {
    await relaunchOnDay(1);

    await pressButton(REVIEW_NAME);

    expect(getSessionState().session).toMatchObject({
      mode: 'practice',
      options: { calculator: true },
    });
  });

  test('is offered at midnight while Home stays open', async () => {
    await pressButton('Home');
    await advanceClock(11.9 * HOUR_MS);
    expect(queryCard(REVIEW_NAME)).toBeNull();

    await advanceClock(0.1 * HOUR_MS);
    expect(queryCard(REVIEW_NAME)).toBeOnTheScreen();
  });

  test('is offered when the app returns to the foreground on the next day', async () => {
    await pressButton('Home');
    await setAppState('background');

    setDay(1);
    await setAppState('active');

    expect(queryCard(REVIEW_NAME)).toBeOnTheScreen();
  });

  test('is not offered once its session is deleted', async () => {
    await relaunchOnDay(1);

    await deleteFromHistory(/0 out of 1/);

    expect(queryCard()).toBeNull();
  });
});

describe('skills that are computed after Home appears', () => {
  /** Relaunches without stored skill states. `releaseCalls` lets their computation proceed. */
  async function relaunchWithoutSkills() {
    const entries = Object.fromEntries(getAppContext().services.storage.entries);
    delete entries.skillStates;
    const storage = blockCalls(createMemoryStorage(entries), isKeyListing);
    await relaunchApp({ storage });
    return storage;
  }

  beforeEach(async () => {
    await launchApp();
    await missQuestion();
    await relaunchOnDay(1);
  });

  test('replace the card that is shown', async () => {
    const storage = await relaunchWithoutSkills();
    expect(queryCard()).toHaveAccessibleName(/Try Digit Span/);

    storage.releaseCalls();
    await advanceClock();
    expect(queryCard()).toHaveAccessibleName(REVIEW_NAME);
  });

  test('add no card above the games until the player returns to Home', async () => {
    const { saveFinishedSession } = getAppContext().stores.historyStore.getState();
    for (const gameId of GAME_IDS) {
      const session = createSessionFixture({
        gameId,
        mode: 'replay',
        endedAt: new Date().toISOString(),
      });
      await act(async () => saveFinishedSession({ session, items: createItemFixtures(session) }));
    }
    await advanceClock();
    const storage = await relaunchWithoutSkills();

    storage.releaseCalls();
    await advanceClock();
    expect(queryCard()).toBeNull();

    for (const name of ['Settings', 'Back']) await pressButton(name);
    expect(queryCard()).toHaveAccessibleName(REVIEW_NAME);
  });
});

test('the next level opens Setup on that level', async () => {
  await launchWithHistory(Array(2).fill({ score: 10, endedAt: new Date().toISOString() }));

  await pressButton(/^Up next: Try Level 2, Percentage/);

  expect(screen).toHavePathname('/setup/percentage');
  expect(screen.getByRole('radio', { name: 'Level: 2' })).toBeChecked();
});

test.each([
  [['digitSpan'], 'Try N-back, Not played yet', '/setup/nback'],
  [GAME_IDS, 'Play Digit Span, Last played', '/setup/digitSpan'],
])('after sessions of %j, "%s" opens Setup', async (gameIds, name, expectedPath) => {
  await launchWithHistory(gameIds.map((gameId) => ({ gameId, score: 10 })));

  await pressButton(new RegExp(`^Up next: ${name}`));

  expect(screen).toHavePathname(expectedPath);
});

test("a high-score row opens its condition's trend", async () => {
  await launchWithHistory([{ level: 2 }]);

  await pressButton(/^High score: Percentage/);

  expect(screen).toHavePathname('/history');
  expect(screen).toHaveSearchParams({ condition: createSessionFixture({ level: 2 }).conditionKey });
});

test('the last played date changes when the app returns on the next day', async () => {
  await launchWithHistory([{ endedAt: new Date().toISOString() }]);
  expect(screen.getByRole('button', { name: /^Percentage,.*Today$/ })).toBeOnTheScreen();

  jest.setSystemTime(Date.now() + 20 * HOUR_MS);
  await setAppState('active');
  expect(screen.getByRole('button', { name: /^Percentage,.*Yesterday$/ })).toBeOnTheScreen();
});
