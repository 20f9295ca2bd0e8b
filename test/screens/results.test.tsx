import { screen, within } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { CheckCircleIcon } from '../../src/components/ui/icons';
import { ThemedIcon } from '../../src/components/ui/ThemedIcon';
import { advanceClock, getAppContext, pressButton, relaunchApp } from '../support/app';
import {
  answerQuestions,
  dispatchAnswers,
  endSession,
  getSessionState,
  startGame,
} from '../support/player';
import { launchGame, launchWithHistory, listStackRoutes } from '../support/scenarios';

const STRIP_NAME = /^\d+ right, \d+ wrong$/;

/** True for each right mark, in order. */
function listMarks() {
  return within(screen.getByRole('button', { name: STRIP_NAME }))
    .UNSAFE_getAllByType(ThemedIcon)
    .map(({ props }) => props.icon === CheckCircleIcon);
}

test('a gain in time is stated after a relaunch, without loading the sessions', async () => {
  await launchGame('percentage');
  await advanceClock(60_000);
  await dispatchAnswers(10);
  await relaunchApp();

  await startGame('percentage');
  await dispatchAnswers(10);

  expect(screen.getByText('6.0 s faster per question than before.')).toBeOnTheScreen();
  expect(getAppContext().stores.historyStore.getState().sessions).toBeNull();
});

describe('2 right of 3, ended early,', () => {
  function expectSummary() {
    expect(screen.getByLabelText('Score: 2 out of 3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Accuracy: 67%')).toBeOnTheScreen();
  }

  beforeEach(async () => {
    await launchGame('percentage');
    await dispatchAnswers(2);
    await answerQuestions(1, { isCorrect: false });
    await endSession();
  });

  test('reads the same on Results, in History and in Session detail', async () => {
    expectSummary();

    for (const name of ['Home', 'History', /2 out of 3, 67%/]) await pressButton(name);
    expectSummary();
  });

  test('is shared with its label', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await pressButton('Share');

    expect(shareSpy).toHaveBeenCalledWith({ message: 'Percentage L1 · 2/3 (67%) · Ended early' });
  });
});

describe('the strip', () => {
  test('has a mark per answer, and opens the answers', async () => {
    await launchGame('percentage');
    for (const isCorrect of [true, true, false]) await answerQuestions(1, { isCorrect });
    await endSession();
    expect(listMarks()).toEqual([true, true, false]);

    await pressButton('2 right, 1 wrong');
    expect(screen).toHavePathname('/session/played-1');
  });

  test('shows the last 20 answers of a longer session', async () => {
    await launchGame('percentage', { choices: ['Questions: Unlimited'] });
    await answerQuestions(1, { isCorrect: false });
    await dispatchAnswers(20);

    await endSession();

    expect(listMarks()).toEqual(Array(20).fill(true));
    expect(screen.getByText('The last 20 of 21')).toBeOnTheScreen();
  });

  test('is absent in N-back, which shows its sequence', async () => {
    await launchGame('nback');
    await answerQuestions(1);

    await endSession();

    expect(screen.queryByRole('button', { name: STRIP_NAME })).toBeNull();
  });
});

describe('after a second high result', () => {
  beforeEach(async () => {
    await launchWithHistory([{ score: 10, options: { calculator: true } }]);
    await startGame('percentage');
    await dispatchAnswers(9);
    await answerQuestions(1, { isCorrect: false });
  });

  test.each([
    ['Try Level 2', 2],
    ['Play again', 1],
  ])('%s starts level %i with the same options', async (name, level) => {
    await pressButton(name);

    expect(listStackRoutes()).not.toContain('results');
    expect(getSessionState().session).toMatchObject({
      level,
      mode: 'standard',
      options: { calculator: true },
    });
  });

  test("a practice session's Results suggests no level", async () => {
    await pressButton(/^Practise misses/);
    await answerQuestions(1);

    expect(screen.queryByRole('button', { name: /^Try Level/ })).toBeNull();
  });
});
