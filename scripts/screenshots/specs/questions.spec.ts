import type { Question } from '../../../src/games/types';
import { ALL_SIZES, test } from '../fixtures';
import { createCondition, findLongestPromptSession } from '../sessions';

function isTyped({ answer }: Question): boolean {
  return answer.kind !== 'choice';
}

function isChance({ answer }: Question): boolean {
  return answer.kind === 'probability';
}

function countChoices({ answer }: Question): number {
  return answer.kind === 'choice' ? answer.choices.length : 0;
}

for (const { gameId, isMatch } of [
  { gameId: 'percentage', isMatch: isTyped },
  { gameId: 'probability', isMatch: isChance },
  { gameId: 'magnitude', isMatch: isTyped },
] as const) {
  test(`${gameId} question and feedback`, async ({ player }) => {
    const state = findLongestPromptSession(createCondition(gameId, 1), isMatch);
    await player.resumeSession(state);
    await player.pressLabels(state.question.answer.value);
    await player.captureScreen(`${gameId}-question`, state.question.prompt);
    await player.pressButton('Submit');
    await player.captureScreen(`${gameId}-correct`, 'Correct');
  });

  test(`${gameId} long typed question`, ALL_SIZES, async ({ player }) => {
    const state = findLongestPromptSession(createCondition(gameId, 4), isMatch);
    await player.resumeSession(state);
    await player.captureScreen(`${gameId}-long-question`, state.question.prompt);
    await player.answerIncorrectly(state.question);
    await player.captureScreen(`${gameId}-incorrect`, 'Incorrect');
  });
}

for (const { gameId, choiceCount } of [
  { gameId: 'probability', choiceCount: 3 },
  { gameId: 'probability', choiceCount: 5 },
  { gameId: 'magnitude', choiceCount: 4 },
] as const) {
  test(`${gameId} long question with ${choiceCount} choices`, ALL_SIZES, async ({ player }) => {
    const state = findLongestPromptSession(
      createCondition(gameId, 4),
      (question) => countChoices(question) === choiceCount,
    );
    await player.resumeSession(state);
    await player.captureScreen(`${gameId}-${choiceCount}-choices`, state.question.prompt);
    await player.answerIncorrectly(state.question);
    await player.captureScreen(`${gameId}-${choiceCount}-choices-incorrect`, 'Incorrect');
  });
}

for (const { gameId, isMatch, input, message } of [
  { gameId: 'probability', isMatch: isChance, input: '0.25', message: /^Enter 25 for 25%/ },
  { gameId: 'magnitude', isMatch: isTyped, input: '3.2e', message: /^Enter a number such as/ },
] as const) {
  test(`${gameId} invalid input`, async ({ player }) => {
    await player.resumeSession(findLongestPromptSession(createCondition(gameId, 2), isMatch));
    await player.pressLabels(input);
    await player.captureScreen(`${gameId}-invalid`, message);
  });
}

test('percentage input of 24 characters', ALL_SIZES, async ({ player }) => {
  await player.startGame('percentage', 2);
  await player.pressLabels('123456789012345678901234');
  await player.captureScreen('percentage-24-characters', /901,234$/);
  await player.pressLabels('5');
  await player.captureScreen('percentage-invalid', 'Enter at most 24 characters.');
  await player.pressButton('Submit');
  await player.captureScreen('percentage-24-characters-incorrect', 'Incorrect');
});
