import { screen } from 'expo-router/testing-library';

import { advanceClock, launchApp, pressButton } from '../support/app';
import { listAnnouncements } from '../support/device';
import { getSessionState, openSetup } from '../support/player';
import { listStackRoutes, listStoredKeys } from '../support/scenarios';

const SPEECH_DELAY_MS = 200;
const SCORED_TRIAL_BUTTONS = ['Match', 'Next', 'No match', 'Next', 'Match', 'Next'];
const SOLUTIONS = {
  digitSpan: ['Ready', ...'472', 'Submit', 'Next', 'Ready', ...'6193', 'Submit', 'Next'],
  nback: ['Next', ...SCORED_TRIAL_BUTTONS],
  planning: ['Ready', 'Dentist', 'Next', 'Ready', 'Gym', 'Next'],
};

async function pressButtons(names) {
  for (const name of names) await pressButton(name);
}

async function openTutorial(gameId, choices = []) {
  await openSetup(gameId, { choices });
  await pressButton('Try it');
}

beforeEach(() => launchApp());

describe.each(Object.entries(SOLUTIONS))('the %s tutorial', (gameId, solution) => {
  test('ends at Start, which plays the chosen condition', async () => {
    await openTutorial(gameId, ['Level: 3']);
    await pressButtons([...solution, 'Start']);

    expect(getSessionState().session).toMatchObject({
      gameId,
      level: 3,
      mode: 'standard',
      answered: 0,
    });
    expect(listStackRoutes()).toEqual(['index', 'setup/[gameId]', 'play']);
  });

  test('starts no session and stores nothing', async () => {
    const expectedKeys = listStoredKeys();
    await openTutorial(gameId);
    await pressButtons(solution);

    expect(getSessionState()).toBeNull();
    expect(listStoredKeys()).toEqual(expectedKeys);
  });
});

test('Back returns to Setup with the chosen condition', async () => {
  await openTutorial('planning', ['Level: 2']);
  await pressButtons(['Ready', 'Back']);

  expect(screen.getByRole('radio', { name: 'Level: 2' })).toBeChecked();
});

describe('N-back', () => {
  test.each([2, 3])(
    '%i-back takes no response until that many digits have passed',
    async (stepsBack) => {
      await openTutorial('nback', [`Steps back (N): ${stepsBack}`]);
      await pressButtons([...Array(stepsBack).fill('Next'), ...SCORED_TRIAL_BUTTONS, 'Start']);

      expect(getSessionState().session.options.stepsBack).toBe(stepsBack);
    },
  );

  test('a trial has no timeout', async () => {
    await openTutorial('nback');
    await pressButton('Next');
    await advanceClock(60_000);

    expect(screen.getByLabelText('Digits, newest last: 5 5')).toBeOnTheScreen();
  });

  test('a wrong response is explained, and does not offer Next', async () => {
    await openTutorial('nback');
    await pressButtons(['Next', 'No match']);
    await advanceClock(SPEECH_DELAY_MS);

    expect(listAnnouncements().at(-1)).toBe(
      'Incorrect. This digit is 5, and the one 1 step earlier was 5. Tap Match.',
    );
    expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
  });

  test('the last trial hides the earlier digits until the response', async () => {
    await openTutorial('nback');
    await pressButtons(SOLUTIONS.nback.slice(0, -2));
    expect(screen.getByLabelText('Digits, newest last: 9')).toBeOnTheScreen();

    await pressButton('No match');
    expect(screen.getByLabelText('Digits, newest last: 5 5 9 9')).toBeOnTheScreen();
  });
});

test('Digit Span names the error, and accepts a second attempt', async () => {
  await openTutorial('digitSpan');
  await pressButtons(['Ready', ...'427', 'Submit']);
  expect(screen.getByText(/swapped 7 and 2\. Try again with 4 7 2\.$/)).toBeOnTheScreen();

  await pressButtons([...'479', 'Backspace', '2', 'Submit']);
  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('Planning explains an answer that the change made wrong', async () => {
  await openTutorial('planning');
  await pressButtons(['Ready', 'Dentist', 'Next', 'Ready', 'Dentist']);

  expect(screen.getByText(/^Dentist, at 14:00, was last before the change/)).toBeOnTheScreen();
});
