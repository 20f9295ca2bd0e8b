import { GAME_IDS, GAME_METADATA } from '../../../src/constants/games';
import { ALL_SIZES, test } from '../fixtures';
import { answerQuestions, createCondition, createSession } from '../sessions';

test('Setup of each game before its first run', ALL_SIZES, async ({ player }) => {
  await player.launchApp();
  for (const gameId of GAME_IDS) {
    await player.openSetup(gameId);
    await player.captureScreen(`setup-${gameId}`, GAME_METADATA[gameId].tagline);
    await player.pressButton('Back');
  }
});

test('Setup with a best and a level suggestion', async ({ player }) => {
  const condition = createCondition('probability', 2, { questionCount: 10 });
  const finishedSessions = [1, 2].map((seed) =>
    answerQuestions(createSession(condition, seed), 10),
  );
  await player.launchApp({ finishedSessions });
  await player.openSetup('probability');
  await player.captureScreen('setup-level-suggestion', 'Try Level 3');
});
