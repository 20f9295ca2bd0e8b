import { ALL_SIZES, test } from '../fixtures';

test('Home without scores', async ({ player }) => {
  await player.launchApp();
  await player.captureScreen('home-empty', 'No scores yet');
});

test('Home with scores and the banner', ALL_SIZES, async ({ player }) => {
  await player.launchApp({ sampleSessionCount: 30 });
  await player.captureScreen('home-full', 'Test banner');
});
