import { ALL_SIZES, test } from '../fixtures';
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
