import { screen, within } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { DivideIcon, PlusIcon } from '../../src/components/ui/icons';
import { GAME_IDS, GAME_METADATA } from '../../src/constants/games';
import { advanceClock, launchApp, pressButton, pressControl } from '../support/app';
import {
  fireKeyEvent,
  setAppState,
  setSystemPreferences,
  SMALL_WINDOW_WITH_LARGE_TEXT,
  touchControl,
  waitForTapGuard,
} from '../support/device';
import { isInsideScrollView } from '../support/elements';
import {
  advanceQuestion,
  answerQuestions,
  endSession,
  getSessionState,
  openSetup,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from '../support/player';
import {
  deleteFromHistory,
  findSeed,
  launchChanceQuestion,
  launchGame,
  launchWithHistory,
} from '../support/scenarios';

function getButton(name) {
  return screen.getByRole('button', { name });
}

describe('answers', () => {
  test.each([
    ['1/2', '50'],
    ['5/12', '41.7'],
    ['5/12', '41.67'],
  ])('the answer %s accepts %s', async (fraction, input) => {
    await launchChanceQuestion(fraction);
    await typeCharacters(input);
    await pressButton('Submit');

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });

  test('0.375 for 3/8 disables Submit and offers both readings', async () => {
    await launchChanceQuestion('3/8');
    await typeCharacters('0.375');

    expect(getButton('Submit')).toBeDisabled();
    expect(screen.getByText('Enter 37.5 for 37.5%, or tap % for 0.375%')).toBeOnTheScreen();
  });

  test('a rate question shows its unit before any input', async () => {
    await launchGame('percentage', {
      seed: findSeed('percentage', 1, ({ type }) => type === 'rate'),
    });

    expect(screen.getByText('%')).toBeOnTheScreen();
  });

  test('prompts, keypad and grading do not use the number formats of Intl', async () => {
    const localeSpies = [
      jest.spyOn(Intl, 'NumberFormat'),
      jest.spyOn(Number.prototype, 'toLocaleString'),
    ];
    const isMatch = ({ answer }) => answer.kind === 'decimal' && /^\d{4,6}$/.test(answer.value);
    await launchGame('magnitude', { seed: findSeed('magnitude', 1, isMatch) });

    await typeCharacters(`${getSessionState().question.answer.value}.0`);
    expect(screen.getByLabelText(/^Your answer:/)).toHaveTextContent(/^\d+,\d{3}\.0$/);

    await pressButton('Submit');
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(localeSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
  });

  test('twenty Level 1 questions repeat no question and no choice', async () => {
    await launchGame('probability', { choices: ['Questions: 20'] });
    const prompts = new Set();
    while (screen.getPathname() === '/play') {
      const { table } = getSessionState().question;
      prompts.add(JSON.stringify([screen.getByRole('heading').props.children, table]));
      const names = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
      expect(names).toEqual([...new Set(names)]);
      await answerQuestions(1, { isCorrect: false });
    }

    expect(prompts.size).toBe(20);
  });
});

describe('fast taps', () => {
  test('seven digits tapped 60 ms apart arrive in order', async () => {
    await launchGame('percentage');
    await waitForTapGuard();
    for (const digit of '4471190') {
      fireKeyEvent(digit, 'down');
      await advanceClock(30);
      fireKeyEvent(digit, 'up');
      await advanceClock(30);
    }

    expect(screen.getByLabelText(/^Your answer:/)).toHaveTextContent('4,471,190');
  });
});

describe('N-back', () => {
  test.each([
    [500, 2500],
    [2450, 100],
  ])(
    'a touch %i ms into trial 8, held for %i ms, answers only that trial',
    async (delayMs, holdMs) => {
      await launchGame('nback');
      await waitUntilAnswerable();
      await advanceClock(6 * 2500 + delayMs);

      await touchControl('button', 'Match', { holdMs });
      await advanceClock(200);

      expect(screen.getByText('9/20')).toBeOnTheScreen();
      expect(getSessionState().items.at(-1)).toMatchObject({
        prompt: expect.stringMatching(/^Trial 8:/),
        givenAnswer: 'Match',
      });
    },
  );

  test('the same digit twice in a row is two trials with a blank between them', async () => {
    await launchGame('nback', { choices: ['Steps back (N): 1'] });
    await waitUntilAnswerable();
    await pressButton('Match');
    while (getSessionState().nextQuestion.answer.value !== 'Match') {
      await advanceQuestion();
      await pressButton('Match');
    }

    const shownCharacters = [];
    for (const delayMs of [0, 2000, 500]) {
      await advanceClock(delayMs);
      shownCharacters.push(screen.getByTestId('stimulus-character').props.children);
    }
    expect(shownCharacters.join()).toMatch(/^(\d),,\1$/);
  });

  test('a response during the blank is acknowledged until the next trial', async () => {
    await launchGame('nback');
    await waitUntilAnswerable();
    await advanceClock(2200);

    await pressButton('Match');
    expect(getButton('Match')).toBeSelected();

    await advanceClock(300);
    expect(getButton('Match')).not.toBeSelected();
  });
});

describe('the phone', () => {
  test('ten minutes locked count in neither duration nor response time', async () => {
    await launchGame('percentage');
    await advanceClock(3700);
    await setAppState('background');
    await advanceClock(600_000);
    await setAppState('active');
    await pressButton('Resume');
    await submitAnswer();
    await endSession();

    expect(screen.getByLabelText('Duration: 0:04')).toBeOnTheScreen();
    expect(screen.getByText(/ 4\.0 s avg/)).toBeOnTheScreen();
  });

  test('the screen stays on for two minutes without a touch, until Pause', async () => {
    const { activate, deactivate } = jest
      .requireActual('expo-modules-core')
      .requireNativeModule('ExpoKeepAwake');
    await launchGame('percentage');
    await advanceClock(120_000);
    expect(activate).toHaveBeenCalledTimes(1);
    expect(deactivate).not.toHaveBeenCalled();

    await pressButton('Pause');
    expect(deactivate).toHaveBeenCalledTimes(1);
  });

  test('at 320×568 with 200% text, every key and Submit can be scrolled to', async () => {
    setSystemPreferences({ window: SMALL_WINDOW_WITH_LARGE_TEXT });
    await launchGame('percentage');
    const keys = screen.getAllByRole('button', { name: /^(\d|Backspace|Submit)$/ });

    expect(keys.filter(isInsideScrollView)).toHaveLength(12);
  });

  test("the calculator's ÷ and + are different icons of at least 20 pt", async () => {
    await launchGame('percentage', { switches: ['Calculator'] });
    await pressButton('Calculator');
    const getIconSize = (name, icon) => within(getButton(name)).UNSAFE_getByType(icon).props.size;

    expect(getIconSize('Divided by', DivideIcon)).toBeGreaterThanOrEqual(20);
    expect(getIconSize('Plus', PlusIcon)).toBeGreaterThanOrEqual(20);
  });
});

test.each(GAME_IDS)('the first %s Setup explains play, levels and score', async (gameId) => {
  const { instructions, levelDescriptions, scoringDescription } = GAME_METADATA[gameId];
  await launchApp({ initialUrl: `/setup/${gameId}` });

  for (const text of [instructions, scoringDescription, levelDescriptions[1]]) {
    expect(screen.getByText(text, { exact: false })).toBeOnTheScreen();
  }
  await pressControl('radio', 'Level: 4');
  expect(screen.getByText(levelDescriptions[4])).toBeOnTheScreen();
});

describe('records', () => {
  test('Home and Setup show the next best as soon as the best is deleted', async () => {
    await launchWithHistory([{ score: 6 }, { score: 9 }]);
    await deleteFromHistory(/9 out of 10/);
    expect(screen.getByText('6/10')).toBeOnTheScreen();

    await openSetup('percentage');
    expect(screen.getByText('6/10')).toBeOnTheScreen();
  });

  test('Results, the share line, History and Session detail agree', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    const expectSummary = () => {
      expect(screen.getByLabelText('Score: 2 out of 3')).toBeOnTheScreen();
      expect(screen.getByLabelText('Accuracy: 67%')).toBeOnTheScreen();
    };
    await launchGame('percentage');
    await answerQuestions(2);
    await answerQuestions(1, { isCorrect: false });
    await endSession();
    expectSummary();

    await pressButton('Share');
    expect(shareSpy).toHaveBeenCalledWith({ message: 'Percentage L1 · 2/3 (67%) · Ended early' });

    await pressButton('Home');
    await pressButton('History');
    await pressButton(/2 out of 3, 67%/);
    expectSummary();
  });
});

test('a finger that rests on Match and moves in the next trial does not answer that trial', async () => {
  await launchGame('nback');
  await waitUntilAnswerable();
  fireKeyEvent('Match', 'begin');
  await advanceQuestion();

  fireKeyEvent('Match', 'activate');
  fireKeyEvent('Match', 'up');

  expect(getSessionState().items).toMatchObject([{ givenAnswer: 'Match' }]);
});

test('No match accepts a touch while a finger rests on Match', async () => {
  await launchGame('nback');
  await waitUntilAnswerable();
  fireKeyEvent('Match', 'down');
  await advanceQuestion();

  fireKeyEvent('No match', 'down');

  expect(getButton('Match').props.exclusive).toBe(false);
  expect(getSessionState().items.map((item) => item.givenAnswer)).toEqual(['Match', 'No match']);
});
