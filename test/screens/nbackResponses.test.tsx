import { screen } from 'expo-router/testing-library';

import { advanceClock, pressButton } from '../support/app';
import { fireKeyEvent, touchControl } from '../support/device';
import { advanceQuestion, getSessionState, waitUntilAnswerable } from '../support/player';
import { launchGame } from '../support/scenarios';

const TRIAL_MS = 2500;

function getMatchButton() {
  return screen.getByRole('button', { name: 'Match' });
}

beforeEach(async () => {
  await launchGame('nback');
  await waitUntilAnswerable();
});

test.each([
  [500, 2500],
  [2450, 100],
])(
  'a touch %i ms into trial 8, held for %i ms, answers only that trial',
  async (delayMs, holdMs) => {
    await advanceClock(6 * TRIAL_MS + delayMs);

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
  await advanceClock(2200);

  await pressButton('Match');
  expect(getMatchButton()).toBeSelected();

  await advanceClock(300);
  expect(getMatchButton()).not.toBeSelected();
});

test('a finger that rests on Match and moves in the next trial does not answer that trial', async () => {
  fireKeyEvent('Match', 'begin');
  await advanceQuestion();

  fireKeyEvent('Match', 'activate');
  fireKeyEvent('Match', 'up');

  expect(getSessionState().items).toMatchObject([{ givenAnswer: 'Match' }]);
});

test('No match accepts a touch while a finger rests on Match', async () => {
  fireKeyEvent('Match', 'down');
  await advanceQuestion();

  fireKeyEvent('No match', 'down');

  expect(getMatchButton().props.exclusive).toBe(false);
  expect(getSessionState().items.map((item) => item.givenAnswer)).toEqual(['Match', 'No match']);
});
