import { screen } from 'expo-router/testing-library';

import { advanceClock, pressButton } from '../support/app';
import { openNotificationShade, setAppState } from '../support/device';
import { endSession, submitAnswer } from '../support/player';
import { launchGame } from '../support/scenarios';

test.each([
  ['a call', () => setAppState('inactive')],
  ['leaving the app', () => setAppState('background')],
  ['the notification shade', openNotificationShade],
])('%s pauses, and nothing resumes by itself', async (_cause, interruptPlay) => {
  await launchGame('nback');
  await interruptPlay();
  await setAppState('active');
  await advanceClock(60_000);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trial 1 of 20')).toBeOnTheScreen();
});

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
