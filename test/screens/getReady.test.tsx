import { screen } from 'expo-router/testing-library';

import { advanceClock, pressButton, relaunchApp } from '../support/app';
import { listAnnouncements, setAppState } from '../support/device';
import { answerQuestions, getSessionState, waitUntilAnswerable } from '../support/player';
import { launchGame } from '../support/scenarios';

async function pauseAndResume() {
  await pressButton('Pause');
  await pressButton('Resume');
}

test.each(['digitSpan', 'nback', 'planning'])(
  'Resume into a timed phase of %s shows "Get ready" for one second of paused time',
  async (gameId) => {
    await launchGame(gameId);
    await advanceClock(1200);
    const { phase } = getSessionState();
    await pauseAndResume();

    await advanceClock(999);
    expect(screen.getByText('Get ready')).toBeOnTheScreen();
    await advanceClock(1);
    expect(screen.queryByText('Get ready')).toBeNull();
    expect(getSessionState()).toMatchObject({
      phase,
      session: { durationMs: 1200, pausedMs: 1000 },
    });
  },
);

test.each(['digitSpan', 'percentage'])('Resume into a %s answer has no delay', async (gameId) => {
  await launchGame(gameId);
  await waitUntilAnswerable();
  await pauseAndResume();
  await pressButton('7');

  expect(getSessionState().input).toBe('7');
});

describe('"Get ready" in N-back', () => {
  beforeEach(async () => {
    await launchGame('nback');
    await answerQuestions(1);
    await pauseAndResume();
  });

  test('hides the digit and disables the responses', () => {
    expect(screen.queryByTestId('stimulus-character')).toBeNull();
    expect(screen.getByRole('button', { name: 'Match' })).toBeDisabled();
  });

  test('is spoken, and then the digit is', async () => {
    await advanceClock(1000);

    const digit = screen.getByTestId('stimulus-character').props.children;
    expect(listAnnouncements().slice(-2)).toEqual(['Get ready', digit]);
  });

  test('does not resume after an interruption', async () => {
    await setAppState('background');
    await advanceClock(5000);

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('lasts one second after a relaunch too', async () => {
    await relaunchApp();
    await pressButton('Resume');
    expect(screen.getByText('Get ready')).toBeOnTheScreen();

    await advanceClock(1000);
    expect(screen.getByText('Remember this digit.')).toBeOnTheScreen();
  });
});
