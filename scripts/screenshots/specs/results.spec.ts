import { expect } from '@playwright/test';

import { createRange } from '../../../src/utils/arrays';
import { ALL_SIZES, test } from '../fixtures';
import { locateText } from '../locators';
import type { Player } from '../player';
import { answerQuestions, createCondition, createSession } from '../sessions';

async function playToNewBest(player: Player): Promise<void> {
  const condition = createCondition('magnitude', 3, { questionCount: 20 });
  const previousState = answerQuestions(createSession(condition, 1), 20, [0, 5, 10, 15]);
  const state = answerQuestions(createSession(condition, 2), 19, [3, 12]);
  await player.resumeSession(state, { finishedSessions: [previousState] });
  await player.answerCorrectly(state.question);
  await player.pressButton('Next');
}

test('Results with a new best, then practice', ALL_SIZES, async ({ player }) => {
  await playToNewBest(player);
  await player.captureScreen('results-new-best', 'New best');
  await player.pressButton(/^Practise misses/);
  await player.captureScreen('practice-question', '1/2');
});

test('The strip opens the session at its answers', async ({ page, player }) => {
  await playToNewBest(player);
  await player.pressButton('18 right, 2 wrong');
  await expect(locateText(page, 'Misses only')).toBeInViewport();
  await expect(locateText(page, 'Magnitude')).not.toBeInViewport();
  await player.captureScreen('results-answers', 'Misses only');
});

test('Results with confetti', async ({ page, player }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await playToNewBest(player);
  await player.captureScreen('results-confetti', 'New best');
});

test('A higher score that is not a best', async ({ player }) => {
  const condition = createCondition('digitSpan', 1);
  const bestState = answerQuestions(createSession(condition, 1), 5, [2, 3, 4]);
  const state = answerQuestions(createSession(condition, 2), 4);
  const reason = 'A best needs at least 5 answers.';
  await player.resumeSession(state, { finishedSessions: [bestState] });
  await player.pressButton('End');
  await player.pressButton('End now');
  await player.captureScreen('results-not-a-best', reason);
  await player.pressButton('Home');
  await player.pressButton('History');
  await player.captureScreen('history-not-a-best', reason);
});

test('Results of a first session with a score of 0', async ({ player }) => {
  const session = createSession(createCondition('probability', 2));
  const state = answerQuestions(session, 9, createRange(0, 8));
  await player.resumeSession(state);
  await player.answerIncorrectly(state.question);
  await player.pressButton('Next');
  await player.captureScreen('results-zero', 'Practise misses (10)');
});

test('Results that suggest the next level', ALL_SIZES, async ({ player }) => {
  const condition = createCondition('percentage', 1, { questionCount: 20 });
  const finishedSessions = [1, 2].map((seed) =>
    answerQuestions(createSession(condition, seed), 20, [2, 4]),
  );
  const state = answerQuestions(createSession(condition, 3), 19, [6]);
  await player.resumeSession(state, { finishedSessions });
  await player.answerCorrectly(state.question);
  await player.pressButton('Next');
  await player.captureScreen('results-next-level', 'Try Level 2');
});

test('Results of 300 answers, after 300 sessions', async ({ player }) => {
  const condition = createCondition('percentage', 4, { questionCount: null, calculator: true });
  const state = answerQuestions(createSession(condition), 300, createRange(0, 299, 7));
  await player.resumeSession(state, { sampleSessionCount: 300 });
  await player.pressButton('End');
  await player.pressButton('End now');
  await player.captureScreen('results-unlimited', 'The last 20 of 300');
});
