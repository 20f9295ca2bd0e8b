import { screen } from 'expo-router/testing-library';
import { Bar } from 'react-native-progress';
import { ReduceMotion } from 'react-native-reanimated';

import { advanceClock, launchApp, pressButton, pressControl } from '../support/app';
import { emitPreferenceEvent, listHostElements, setSystemPreferences } from '../support/device';
import { startGame, submitAnswer, waitUntilAnswerable } from '../support/player';
import { findSeed, launchGame } from '../support/scenarios';

// One hit in the first trial is then enough for a new best.
const seed = findSeed('nback', 1, ({ answer }) => answer.value === 'Match');

async function enableInSystem() {
  setSystemPreferences({ isReducedMotion: true });
  await emitPreferenceEvent('reduceMotionChanged');
}

async function enableInSettings() {
  await pressButton('Settings');
  await pressControl('radio', 'Reduce motion: Always on');
  await pressButton('Back');
}

describe.each([
  ['by default, motion is on', async () => {}, true],
  ['with the system preference, motion is off', enableInSystem, false],
  ['with the Settings entry, motion is off', enableInSettings, false],
])('%s', (_description, configureMotion, isAnimated) => {
  beforeEach(async () => {
    await launchApp({ seed });
    await configureMotion();
  });

  test('in the stack', async () => {
    await startGame('percentage');

    const { stackAnimation } = listHostElements('RNSScreen').at(-1).props;
    expect(stackAnimation).toBe(isAnimated ? 'default' : 'none');
  });

  test('in a sheet', async () => {
    await startGame('percentage', { switches: ['Calculator'] });
    await pressButton('Calculator');

    const sheet = screen.UNSAFE_getByProps({ enablePanDownToClose: true });
    expect(sheet.props.overrideReduceMotion).toBe(ReduceMotion[isAnimated ? 'Never' : 'Always']);
  });

  test('in the feedback', async () => {
    await startGame('percentage');
    await submitAnswer();

    const enteringViews = screen.UNSAFE_root.findAll(({ props }) => Boolean(props.entering));
    expect(enteringViews.length > 0).toBe(isAnimated);
  });

  test('in a dialog', async () => {
    await startGame('percentage');
    await pressButton('End');

    expect(listHostElements('Modal')[0]).toHaveProp('animationType', isAnimated ? 'fade' : 'none');
  });

  test('in the progress and timer bars', async () => {
    await startGame('nback');

    const bars = screen.UNSAFE_getAllByType(Bar);
    expect(bars.map(({ props }) => props.animated)).toEqual([isAnimated, isAnimated]);
  });

  test('in the confetti for a new best', async () => {
    await startGame('nback');
    await submitAnswer();
    await advanceClock(19 * 2500);

    expect(screen.getByText('New best')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('confetti')).toHaveLength(isAnimated ? 1 : 0);
  });
});

test('under reduced motion the timer bar steps every 500 ms', async () => {
  setSystemPreferences({ isReducedMotion: true });
  await launchGame('nback');
  await waitUntilAnswerable();

  const ratios = [];
  for (const delayMs of [499, 1, 500]) {
    await advanceClock(delayMs);
    ratios.push(screen.getByRole('progressbar', { name: 'Timer' }).findByType(Bar).props.progress);
  }
  expect(ratios).toEqual([1, 0.8, 0.6]);
});
