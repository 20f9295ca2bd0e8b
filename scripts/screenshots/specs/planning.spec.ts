import { ALL_SIZES, test } from '../fixtures';
import { answerQuestions, createCondition, createSession } from '../sessions';

const STIMULUS_BUTTON_NAME = /^(Ready|Show more)$/;

test('Planning Level 1', async ({ player }) => {
  await player.startGame('planning', 1);
  await player.captureScreen('planning-level-1-reveal', 'Memorise this plan.');
  await player.waitUntilEnabled(STIMULUS_BUTTON_NAME);
  await player.captureScreen('planning-level-1-plan', 'Memorise this plan.');
});

test('Planning Level 4 with changes', ALL_SIZES, async ({ player }) => {
  let state = createSession(createCondition('planning', 4));
  await player.resumeSession(state);
  await player.waitUntilEnabled(STIMULUS_BUTTON_NAME);
  await player.captureScreen('planning-level-4-plan', 'Memorise this plan.');
  await player.pressReady();
  await player.captureScreen('planning-question', state.question.prompt);

  // The next question that has a stimulus is the one that follows the changes.
  do {
    await player.answerCorrectly(state.question);
    if (state.questionIndex === 0) await player.captureScreen('planning-correct', 'Correct');
    await player.pressButton('Next');
    state = answerQuestions(state, 1);
  } while (state.question.stimuli.length === 0);

  await player.waitUntilEnabled(STIMULUS_BUTTON_NAME);
  await player.captureScreen('planning-level-4-changes', 'Memorise these changes.');
  await player.pressReady();
  await player.captureScreen('planning-question-after-changes', state.question.prompt);
  await player.answerIncorrectly(state.question);
  await player.captureScreen('planning-incorrect', 'Incorrect');
});
