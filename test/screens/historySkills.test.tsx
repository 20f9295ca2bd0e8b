import { screen } from 'expo-router/testing-library';

import { COMBINATION_TYPE } from '../../src/games/probability/combination';
import { isItemBlockKey, SKILL_STATES_KEY } from '../../src/services/storage/keys';
import { launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { openGameHistory } from '../support/historyScenarios';
import { answerQuestions, getSessionState } from '../support/player';
import { createHistoryStorage, launchWithHistory } from '../support/scenarios';

function createTotals(correct, answered) {
  return { correct, answered, totalResponseMs: 4000 * answered };
}

function createRateSession(correct, answered) {
  return { totalsByType: { rate: createTotals(correct, answered), change: createTotals(1, 1) } };
}

describe("a type's accuracy and time", () => {
  test('cover the last 20 sessions', async () => {
    await openGameHistory('percentage', [
      createRateSession(0, 10),
      ...Array(20).fill(createRateSession(1, 2)),
    ]);

    expect(
      screen.getByLabelText(/Rate, .*50 percent right, 4 point 0 seconds per question/),
    ).toBeOnTheScreen();
  });

  test('cover every condition at the selected level, and no other level', async () => {
    await openGameHistory('percentage', [
      { ...createRateSession(0, 5), level: 2 },
      { ...createRateSession(1, 2), options: { calculator: true } },
      createRateSession(2, 2),
    ]);

    expect(screen.getByLabelText(/^Rate, .*75 percent right/)).toBeOnTheScreen();
  });

  test('read no items', async () => {
    const { storage } = await launchWithHistory([createRateSession(5, 10)]);
    const readSpies = [jest.spyOn(storage, 'getItem'), jest.spyOn(storage, 'multiGet')];

    await pressButton('History');
    await pressControl('radio', 'Game: Percentage');

    const readKeys = readSpies.flatMap((spy) => spy.mock.calls.flat(2));
    expect(readKeys.filter(isItemBlockKey)).toEqual([]);
  });
});

describe('the weakest type', () => {
  test('is named in its row', async () => {
    await openGameHistory('percentage', [createRateSession(5, 10)]);

    expect(screen.getByLabelText(/^Weakest type: Rate/)).toBeOnTheScreen();
  });

  test('is joint in a tie', async () => {
    await openGameHistory('percentage', [
      createRateSession(5, 10),
      { totalsByType: { discount: createTotals(5, 10) } },
    ]);

    expect(screen.getAllByText('Joint weakest')).toHaveLength(2);
  });
});

describe('Practise', () => {
  test('asks 10 questions of the type', async () => {
    await openGameHistory('percentage', [{}]);

    await pressButton('Practise: Rate');
    await answerQuestions(10);

    expect(screen.getByLabelText(/^Rate: 10 out of 10/)).toBeOnTheScreen();
  });

  test('makes skills solid in the row and in the level', async () => {
    await openGameHistory('percentage', [{ gameId: 'nback' }]);

    await pressButton('Practise: Rate');
    await answerQuestions(10);
    await relaunchApp({ initialUrl: '/history' });
    await pressControl('radio', 'Game: Percentage');

    expect(screen.getByLabelText('Rate, 3 solid')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Level 1, 3 of \d+ skills solid/ })).toBeChecked();
  });

  test('uses the last-played options at a level without sessions', async () => {
    await openGameHistory('percentage', [{ options: { calculator: true } }]);

    await pressControl('radio', /^Level 3/);
    await pressButton('Practise: Rate');

    expect(getSessionState().session).toMatchObject({
      mode: 'practice',
      level: 3,
      options: { calculator: true },
    });
  });
});

describe("a type's lesson", () => {
  test('opens at the selected level', async () => {
    await openGameHistory('probability', [{ level: 3 }]);

    await pressButton('Lesson: Combinations');

    const { lesson, level } = screen.getSearchParams();
    expect(COMBINATION_TYPE.templates.map(({ lessonId }) => lessonId)).toContain(lesson);
    expect(level).toBe('3');
  });

  test('is absent in a game without a guide', async () => {
    await openGameHistory('planning', [{}]);

    expect(screen.queryByRole('button', { name: /^Lesson/ })).toBeNull();
  });
});

describe('the levels', () => {
  test('select the trend of the condition played last at that level', async () => {
    await openGameHistory('percentage', [
      { level: 2 },
      { level: 2, options: { calculator: true } },
      {},
    ]);

    await pressControl('radio', /^Level 2/);

    expect(screen.getByRole('button', { name: /^Condition: L2.*Calculator on/ })).toBeOnTheScreen();
  });

  test('lead to Setup where there is no session', async () => {
    await openGameHistory('percentage', [{}]);

    await pressControl('radio', /^Level 4/);
    await pressButton('Play Level 4');

    expect(screen.getByRole('radio', { name: 'Level: 4' })).toBeChecked();
  });

  test.each([
    ['digitSpan', { score: 7 }, 'Level 1, best 7 digits'],
    ['digitSpan', { score: 0 }, 'Level 1, no best yet'],
    [
      'nback',
      { score: 4, answered: 18, options: { stepsBack: 2 } },
      'Level 1, best 4 of 6 in 2-back',
    ],
  ])('show the best and no skills in %s with %j', async (gameId, overrides, name) => {
    await openGameHistory(gameId, [overrides]);

    expect(screen.getByRole('radio', { name })).toBeChecked();
    expect(screen.queryByText(/skills/i)).toBeNull();
  });
});

test('a failed read of the answers leaves out only the skill states', async () => {
  const storage = await createHistoryStorage([createRateSession(1, 2)]);
  storage.entries.delete(SKILL_STATES_KEY);
  const multiGet = (keys) =>
    keys.some(isItemBlockKey)
      ? Promise.reject(new Error('multiGet rejected'))
      : storage.multiGet(keys);
  await launchApp({ storage: { ...storage, multiGet }, initialUrl: '/history' });

  await pressControl('radio', 'Game: Percentage');

  expect(screen.getByLabelText('Level 1')).toBeChecked();
  expect(screen.getByLabelText(/^Rate, 50 percent right/)).toBeOnTheScreen();
  expect(screen.getByText('Accuracy was 70% in 1 full session.')).toBeOnTheScreen();
});
