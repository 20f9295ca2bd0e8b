import { ALL_SIZES, test } from '../fixtures';
import { createCondition, createSession, findLongestPromptSession } from '../sessions';

test('scratch calculator', ALL_SIZES, async ({ player }) => {
  await player.resumeSession(createSession(createCondition('percentage', 3, { calculator: true })));
  await player.pressButton('Calculator');
  await player.captureScreen('calculator-empty', 'Scratch calculator');
  await player.pressLabels('1250');
  await player.pressButton('Times');
  await player.pressLabels('35');
  await player.pressButton('Equals');
  await player.captureScreen('calculator-result', '43,750');
});

test('combination guide and calculation support', ALL_SIZES, async ({ player }) => {
  const state = findLongestPromptSession(
    createCondition('probability', 4, { calculationSupport: true }),
    ({ type }) => type === 'combination',
  );
  await player.resumeSession(state);
  await player.captureScreen('combination-question', state.question.prompt);
  await player.pressButton('Guide');
  await player.captureScreen('combination-guide', 'Worked example');
  await player.pressButton('Close');
  await player.pressButton('Calculation support');
  await player.captureScreen('combination-support', 'Tap to enter your answer');
});
