import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { createFakeAdService } from '../../dev/fakeAdService';
import { GAME_IDS } from '../../src/constants/games';
import { isWrite, rejectCalls } from '../storage/harness';
import { launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { setSystemPreferences, SMALL_WINDOW_WITH_LARGE_TEXT } from '../support/device';
import { listControls } from '../support/elements';
import { createMemoryStorage } from '../support/memoryStorage';
import { submitAnswer, waitUntilAnswerable } from '../support/player';
import { findSeed, launchGame, launchWithHistory } from '../support/scenarios';

const CONTROL_ROLES = ['button', 'radio', 'switch'];
const MIN_TARGET_SIZE = 44;

function expectAccessibleControls() {
  const controls = listControls().map(({ props }) => {
    const { minHeight } = StyleSheet.flatten(props.style) ?? {};
    const { role = props.accessibilityRole, accessibilityLabel: name } = props;
    return { path: screen.getPathname(), role, name, minHeight };
  });
  const isAccessible = ({ role, name, minHeight }) =>
    CONTROL_ROLES.includes(role) && name && minHeight >= MIN_TARGET_SIZE;

  expect(controls).not.toHaveLength(0);
  expect(controls.filter((control) => !isAccessible(control))).toEqual([]);
}

/** Checks the current view, and the one after each press. */
async function expectAccessibleFlow(buttonNames) {
  expectAccessibleControls();
  for (const name of buttonNames) {
    await pressButton(name);
    expectAccessibleControls();
  }
}

describe('every control has a role, a name and a height of at least 44 pt', () => {
  test.each(GAME_IDS)('in %s, from Setup to Results', async (gameId) => {
    await launchApp({ initialUrl: `/setup/${gameId}` });
    await expectAccessibleFlow(['Start']);
    await waitUntilAnswerable();
    expectAccessibleControls();
    await submitAnswer({ isCorrect: false });
    await expectAccessibleFlow(['Pause', 'End session', 'End now']);
  });

  test('where large text hides the labels', async () => {
    setSystemPreferences({ window: SMALL_WINDOW_WITH_LARGE_TEXT });
    await launchGame('percentage', { storage: rejectCalls(createMemoryStorage(), isWrite) });
    await submitAnswer();
    await expectAccessibleFlow(['End', 'End now', 'Home', 'History']);
  });

  test('in the calculator sheet', async () => {
    await launchGame('percentage', { switches: ['Calculator'] });
    await expectAccessibleFlow(['Calculator']);
  });

  test('in the guide and support sheets', async () => {
    const seed = findSeed('probability', 1, ({ type }) => type === 'combination');
    await launchGame('probability', { seed, switches: ['Calculation support'] });
    await expectAccessibleFlow(['Guide', 'Close', 'Calculation support']);
  });

  test('in the resume prompt', async () => {
    await launchGame('percentage');
    await relaunchApp();
    await expectAccessibleFlow(['Discard']);
  });

  test('on Home, a Setup with a suggestion, and a Guide', async () => {
    const session = { gameId: 'magnitude', score: 10 };
    await launchWithHistory([session, session]);
    await expectAccessibleFlow([/^Magnitude,/, 'Review guide']);
  });

  test('in Settings and its confirmations', async () => {
    const adService = createFakeAdService({ consent: 'granted', banner: 'banner' });
    await launchApp({ adService, initialUrl: '/settings' });
    await expectAccessibleFlow(['Reset all data', 'Continue']);
  });

  test('in History, Session detail and their dialogs', async () => {
    await launchWithHistory([{ score: 9 }, { level: 2 }], { initialUrl: '/history' });
    await expectAccessibleFlow([/9 out of 10/, 'Delete session', 'Cancel', 'Back']);
    await pressControl('radio', 'Game: Percentage');
    await expectAccessibleFlow([/^Condition:/, 'Cancel', 'Clear all', 'Clear history']);
  });
});
