import { GAME_IDS } from '../../../src/constants/games';
import { GUIDE_LESSONS } from '../../../src/games/guides';
import { test } from '../fixtures';

for (const gameId of GAME_IDS) {
  const lessons = GUIDE_LESSONS[gameId];
  if (!lessons) continue;

  test(`Guide of ${gameId}`, async ({ player, colorScheme, isHighContrast }) => {
    await player.launchApp({}, `/guide/${gameId}`);
    await player.captureScreen(`guide-${gameId}`, /short lessons$/);
    // A palette does not change the layout, so only the light ones visit every lesson.
    const lessonCount = colorScheme === 'dark' || isHighContrast ? 1 : lessons.length;
    for (const [index, { id }] of lessons.slice(0, lessonCount).entries()) {
      await player.pressButton(index === 0 ? /^Lesson 1:/ : 'Next lesson');
      await player.captureScreen(`lessons/${gameId}-${id}`, 'Worked example');
    }
  });
}
