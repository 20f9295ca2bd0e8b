import { test } from '../fixtures';
import { createCondition, findLongestPromptSession } from '../sessions';

test('negative exponents in a prompt, its choices and its feedback', async ({ player }) => {
  const state = findLongestPromptSession(
    createCondition('magnitude', 4),
    ({ templateId }) => templateId === 'largestScientific',
  );
  await player.resumeSession(state);
  await player.captureScreen('magnitude-negative-exponents', /^Which is largest/);
  await player.answerIncorrectly(state.question);
  await player.captureScreen('magnitude-negative-exponents-incorrect', 'Incorrect');
});
