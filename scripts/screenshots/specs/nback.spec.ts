import { ALL_SIZES, test } from '../fixtures';

test('N-back trials', ALL_SIZES, async ({ player }) => {
  await player.startGame('nback', 2);
  await player.captureScreen('nback-lead-in', 'Get ready.');
  await player.waitForText('Remember this digit.');
  await player.captureScreen('nback-unscored-trial', 'Remember this digit.');
  await player.waitUntilEnabled('Match');
  await player.captureScreen('nback-trial', /^Same as/);
  await player.pressButton('Match');
  await player.captureScreen('nback-response', /^Same as/);
});
