import { expect } from '@playwright/test';

import { GAME_IDS } from '../../../src/constants/games';
import { describeRule } from '../../../src/games/rules';
import { getDefaultCondition } from '../../../src/session/condition';
import { ALL_TEXT_SIZES, test } from '../fixtures';
import { locateText } from '../locators';
import { answerQuestions, createCondition, createSession } from '../sessions';

test('Setup of each game before its first run', ALL_TEXT_SIZES, async ({ page, player }) => {
  await player.launchApp();
  for (const gameId of GAME_IDS) {
    await player.openSetup(gameId);
    const rule = describeRule(getDefaultCondition(gameId));
    await expect(locateText(page, rule)).toBeInViewport({ ratio: 0.99 });
    await player.captureScreen(`setup-${gameId}`, rule);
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
  await player.pressButton('How to play');
  await player.captureScreen('setup-how-to-play', describeRule(condition));
});
