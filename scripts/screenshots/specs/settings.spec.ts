import { ALL_SIZES, test } from '../fixtures';

test('Settings and its reset confirmations', ALL_SIZES, async ({ player }) => {
  await player.launchApp();
  await player.pressButton('Settings');
  await player.captureScreen('settings', 'Ad privacy options');
  await player.pressButton('Reset all data');
  await player.captureScreen('settings-reset-first', 'Reset all data?');
  await player.pressButton('Continue');
  await player.captureScreen('settings-reset-second', 'Are you sure?');
});
