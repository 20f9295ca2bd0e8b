import {
  AndroidHaptics,
  NotificationFeedbackType,
  notificationAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { HIGH_CONTRAST_PALETTES, PALETTES } from '../../src/constants/theme';
import { advanceClock, launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { setSystemPreferences } from '../support/device';
import { advanceFrame, answerQuestions, startGame, submitAnswer } from '../support/player';
import {
  launchGame,
  launchWithHistory,
  listStoredKeys,
  readStoredValue,
} from '../support/scenarios';

function launchSettings() {
  return launchApp({ initialUrl: '/settings' });
}

test('every choice is kept after a relaunch', async () => {
  await launchSettings();
  await pressControl('radio', 'Reduce motion: Always on');
  await pressControl('radio', 'Digit display speed: 1 point 5 seconds');
  await pressControl('switch', 'High contrast');
  await pressControl('switch', 'Haptics');
  await relaunchApp({ initialUrl: '/settings' });

  expect(screen.getByRole('radio', { name: 'Reduce motion: Always on' })).toBeChecked();
  expect(
    screen.getByRole('radio', { name: 'Digit display speed: 1 point 5 seconds' }),
  ).toBeChecked();
  expect(screen.getByRole('switch', { name: 'High contrast' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

test('shows the privacy note and the disclaimer', async () => {
  await launchSettings();

  expect(screen.getByText(/stay on this device/)).toBeOnTheScreen();
  expect(screen.getByText(/not a medical tool and promises no cognitive gains/)).toBeOnTheScreen();
});

test.each([
  ['0 point 8 seconds', 800],
  ['1 second', 1000],
  ['1 point 5 seconds', 1500],
])('a digit display speed of %s shows each digit for %i ms', async (label, durationMs) => {
  await launchSettings();
  await pressControl('radio', `Digit display speed: ${label}`);
  await pressButton('Back');
  await startGame('digitSpan', { choices: ['Level: 2'] });
  await advanceFrame();

  await advanceClock(durationMs - 1);
  expect(screen.getByTestId('stimulus-character')).toHaveTextContent(/^\d$/);
  await advanceClock(1);
  expect(screen.getByTestId('stimulus-character')).toHaveTextContent('');
});

describe('high contrast', () => {
  test('the switch changes the palette at once', async () => {
    await launchSettings();
    expect(screen.getByText('Haptics')).toHaveStyle({ color: PALETTES.light.text });

    await pressControl('switch', 'High contrast');
    expect(screen.getByText('Haptics')).toHaveStyle({ color: HIGH_CONTRAST_PALETTES.light.text });
  });

  test('the system preference applies with the switch off', async () => {
    setSystemPreferences({ isHighContrast: true });
    await launchSettings();

    expect(screen.getByText('Haptics')).toHaveStyle({ color: HIGH_CONTRAST_PALETTES.light.text });
  });
});

describe('haptics', () => {
  const { keyHaptic, expectedArguments } = Platform.select({
    ios: { keyHaptic: selectionAsync, expectedArguments: [] },
    android: {
      keyHaptic: performAndroidHapticsAsync,
      expectedArguments: [AndroidHaptics.Keyboard_Tap],
    },
  });

  test("mark a key with the platform's tick", async () => {
    await launchGame('percentage');
    keyHaptic.mockClear();
    await pressButton('1');

    expect(keyHaptic.mock.calls).toEqual([expectedArguments]);
  });

  test('mark a correct answer and a miss', async () => {
    await launchGame('percentage');
    await answerQuestions(1);
    await answerQuestions(1, { isCorrect: false });

    expect(notificationAsync.mock.calls).toEqual([
      [NotificationFeedbackType.Success],
      [NotificationFeedbackType.Error],
    ]);
  });

  test('stop when switched off', async () => {
    await launchSettings();
    await pressControl('switch', 'Haptics');
    await pressButton('Back');
    await startGame('percentage', { choices: ['Level: 2'] });
    await submitAnswer();

    expect(keyHaptic).not.toHaveBeenCalled();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('a rejected call does not affect play', async () => {
    await launchGame('percentage');
    keyHaptic.mockRejectedValueOnce(new Error('no vibrator'));
    await submitAnswer();

    expect(screen.getByText('Correct')).toBeOnTheScreen();
  });
});

describe('Reset all data', () => {
  beforeEach(async () => {
    await launchWithHistory([{ score: 9 }], { initialUrl: '/settings' });
    await pressControl('switch', 'High contrast');
    await pressButton('Reset all data');
  });

  test.each([[['Cancel']], [['Continue', 'Cancel']]])('%j removes nothing', async (buttonNames) => {
    const storedKeys = listStoredKeys();
    for (const name of buttonNames) await pressButton(name);

    expect(listStoredKeys()).toEqual(storedKeys);
    expect(screen.getByRole('switch', { name: 'High contrast' })).toBeChecked();
  });

  test("two confirmations leave no key but those of Home's next consent check", async () => {
    await pressButton('Continue');
    await pressButton('Erase it all');
    expect(screen.getByText('No scores yet')).toBeOnTheScreen();

    await relaunchApp();
    expect(listStoredKeys()).toEqual(['formatVersion', 'settings']);
    expect(readStoredValue('settings')).toEqual({
      ...DEFAULT_SETTINGS,
      lastConsentCheck: expect.any(String),
    });
  });
});
