import { fireEvent, screen } from 'expo-router/testing-library';

import { toSpokenMath } from '../../src/utils/speech';
import { advanceClock, pressButton, relaunchApp } from '../support/app';
import {
  fireKeyEvent,
  listAnnouncements,
  listFocusedNames,
  listHostElements,
} from '../support/device';
import {
  advanceQuestion,
  answerQuestions,
  getSessionState,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from '../support/player';
import { findSeed, launchChanceQuestion, launchGame } from '../support/scenarios';

const SPEECH_DELAY_MS = 200;
const WITH_HIDDEN = { includeHiddenElements: true };

function getSpokenPrompt() {
  return toSpokenMath(getSessionState().question.prompt);
}

describe('announcements', () => {
  test.each([1, 2])('Digit Span Level %i speaks each digit, a repeat too', async (level) => {
    const seed = findSeed('digitSpan', level, ({ answer }) => answer.value.startsWith('44'));
    await launchGame('digitSpan', { seed, choices: [`Level: ${level}`] });
    await waitUntilAnswerable();

    expect(listAnnouncements()).toEqual([...getSessionState().question.answer.value]);
  });

  test('N-back speaks each digit, and marks those that take no response', async () => {
    await launchGame('nback');
    await answerQuestions(1);

    expect(listAnnouncements().join()).toMatch(/^Remember \d,\d,(Hit|Correct),\d$/);
  });

  test('Planning speaks each event with its day, time and priority', async () => {
    await launchGame('planning');
    await waitUntilAnswerable();

    const eventPattern = expect.stringMatching(/, \w+day at \d+:\d\d, (High|Medium|Low) priority$/);
    expect(listAnnouncements()).toEqual([eventPattern, eventPattern, eventPattern]);
  });

  test.each([
    [true, /^Correct\. \S/],
    [false, /^Incorrect\. The answer is 3 over 8 or 37 point 5 percent\. \S/],
  ])('feedback with isCorrect %s speaks the verdict and the reason', async (isCorrect, pattern) => {
    await launchChanceQuestion('3/8');
    await submitAnswer({ isCorrect });
    await advanceClock(SPEECH_DELAY_MS);

    expect(listAnnouncements()).toEqual([expect.stringMatching(pattern)]);
  });

  test('unreadable input speaks what is expected', async () => {
    await launchChanceQuestion('3/8');
    await typeCharacters('3/0');
    await advanceClock(SPEECH_DELAY_MS);

    expect(listAnnouncements()).toEqual(['The bottom of a fraction cannot be 0.']);
  });

  test('a power in a prompt is named in words', async () => {
    const seed = findSeed('magnitude', 3, ({ prompt }) => prompt.includes('10⁶'));
    await launchGame('magnitude', { seed, choices: ['Level: 3'] });

    expect(screen.getByRole('heading')).toHaveAccessibleName(/10 to the power of 6/);
  });
});

describe('focus', () => {
  test('moves to each new question, and to Next on feedback', async () => {
    await launchGame('percentage');
    const firstPrompt = getSpokenPrompt();
    await answerQuestions(1);
    await advanceClock(SPEECH_DELAY_MS);

    expect(listFocusedNames()).toEqual([firstPrompt, 'Next', getSpokenPrompt()]);
  });

  test.each([
    ['Pause', 'Paused'],
    ['Calculator', 'Scratch calculator'],
  ])('after %s moves to %j', async (buttonName, title) => {
    await launchGame('percentage', { switches: ['Calculator'] });
    await advanceClock(SPEECH_DELAY_MS);
    await pressButton(buttonName);
    await advanceClock(SPEECH_DELAY_MS);

    expect(listFocusedNames()).toEqual([getSpokenPrompt(), title]);
  });

  test('moves to the resume prompt', async () => {
    await launchGame('percentage');
    await relaunchApp();
    fireEvent(listHostElements('Modal')[0], 'show');
    await advanceClock(SPEECH_DELAY_MS);

    expect(listFocusedNames()).toEqual(['Resume your session?']);
  });

  test('stays on the same Match button through N-back trials', async () => {
    await launchGame('nback');
    const matchButton = screen.getByRole('button', { name: 'Match' });
    await answerQuestions(3);

    expect(listFocusedNames()).toEqual(['Match']);
    expect(matchButton).toBeOnTheScreen();
  });
});

test.each(['up', 'cancel'])(
  'an activation without a touch answers the N-back trial after a key %s',
  async (action) => {
    await launchGame('nback');
    await waitUntilAnswerable();
    fireKeyEvent('Match', 'down');
    fireKeyEvent('Match', action);
    await advanceQuestion();
    fireEvent(screen.getByRole('button', { name: 'Match' }), 'accessibilityAction');

    expect(getSessionState().items.map((item) => item.givenAnswer)).toEqual(['Match', 'Match']);
  },
);

describe('hidden content is not in the tree', () => {
  test('the prompt during a pause', async () => {
    await launchGame('percentage');
    await pressButton('Pause');

    expect(screen.queryByLabelText(getSpokenPrompt(), WITH_HIDDEN)).toBeNull();
  });

  test.each([
    ['digitSpan', /^Digits: \d/],
    ['planning', / priority$/],
  ])('the %s stimulus during its question', async (gameId, labelPattern) => {
    await launchGame(gameId);
    await advanceClock(1000);
    expect(screen.queryAllByLabelText(labelPattern)).not.toHaveLength(0);

    await waitUntilAnswerable();
    expect(screen.queryAllByLabelText(labelPattern, WITH_HIDDEN)).toHaveLength(0);
  });
});

test.each([
  [0, '1 second in all'],
  [1000, '2 point 5 seconds in all'],
])('after %i ms of N-back, the timer is spoken as %s', async (elapsedMs, text) => {
  await launchGame('nback');
  await advanceClock(elapsedMs);

  expect(screen.getByRole('progressbar', { name: 'Timer' })).toHaveAccessibilityValue({ text });
});
