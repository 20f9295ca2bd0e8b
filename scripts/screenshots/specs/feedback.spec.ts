import { expect, type Page } from '@playwright/test';

import { LEVELS } from '../../../src/constants/games';
import { GAME_DEFINITIONS } from '../../../src/games/definitions';
import { listTemplates } from '../../../src/games/templates';
import { createPracticeRequest } from '../../../src/session/practice';
import { test } from '../fixtures';
import { locateControl, locateTopLayer } from '../locators';
import { answerQuestions, createCondition, createRequestedSession } from '../sessions';

/** The verdict, the answer and the reason or steps lie between these two. */
async function expectFigureAndLessonInView(page: Page): Promise<void> {
  const figure = locateTopLayer(page).locator('[role="img"]').filter({ visible: true });
  await expect(figure).toBeInViewport({ ratio: 0.99 });
  await expect(locateControl(page, 'button', 'Lesson')).toBeInViewport({ ratio: 0.99 });
}

for (const gameId of ['percentage', 'probability', 'magnitude'] as const) {
  for (const level of LEVELS) {
    // Each template is played once, at its highest level.
    const templateIds = listTemplates(GAME_DEFINITIONS[gameId].questionTypes)
      .filter(({ levels }) => levels.at(-1) === level)
      .map(({ id }) => id);
    if (templateIds.length === 0) continue;

    test(`${gameId} level ${level} feedback is in view with its figure`, async ({
      page,
      player,
    }) => {
      test.skip(test.info().project.name !== 'light', 'The palette does not change the layout.');
      let state = createRequestedSession(
        createPracticeRequest(createCondition(gameId, level), templateIds),
      );
      await player.resumeSession(state);
      while (state.phase.kind !== 'finished') {
        await player.answerIncorrectly(state.question);
        await expectFigureAndLessonInView(page);
        await player.pressButton('Show steps');
        await expectFigureAndLessonInView(page);
        await player.pressButton('Next');
        state = answerQuestions(state, 1, [0]);
      }
    });
  }
}

test('feedback steps and lesson sheet', async ({ page, player }) => {
  const state = createRequestedSession(
    createPracticeRequest(createCondition('percentage', 4), ['priceBeforeDiscount']),
  );
  await player.resumeSession(state);
  await player.answerIncorrectly(state.question);
  await expect(page.getByLabel(/^Correct answer:/)).toBeInViewport({ ratio: 0.99 });
  await player.pressButton('Show steps');
  await player.captureScreen('feedback-steps', 'Hide steps');
  await player.pressButton('Lesson');
  await player.captureScreen('feedback-lesson', 'Worked example');
});
