import { generateNextQuestion } from '../../../src/session/questions';
import { getElement } from '../../../src/utils/arrays';
import { toSpokenDigits } from '../../../src/utils/speech';
import { ALL_SIZES, test } from '../fixtures';
import { answerQuestions, createCondition, createSession, getMistakenInput } from '../sessions';

test('Digit Span Level 1', async ({ page, player }) => {
  const state = createSession(createCondition('digitSpan', 1, { startLength: 5 }));
  const digits = state.question.answer.value;
  await player.resumeSession(state);
  await player.waitUntilVisible(page.getByLabel(toSpokenDigits(digits.slice(0, 3))));
  await player.captureScreen('digitSpan-level-1-stimulus', 'Memorise 5 digits.');

  await player.waitForText('Submit');
  await player.pressLabels(digits.slice(0, 3));
  await player.captureScreen('digitSpan-question', state.question.prompt);
  await player.pressLabels(`${digits.slice(3)}0`);
  await player.captureScreen('digitSpan-invalid', 'Enter at most 5 digits.');
  await player.pressButton('Submit');
  await player.captureScreen('digitSpan-correct', 'Correct');
});

for (const { level, expectedText } of [
  { level: 2, expectedText: /^\d$/ },
  { level: 4, expectedText: /^[A-Z]$/ },
]) {
  test(`Digit Span Level ${level}`, async ({ page, player }) => {
    await player.startGame('digitSpan', level);
    await player.waitUntilVisible(
      page.getByTestId('stimulus-character').filter({ hasText: expectedText }),
    );
    await player.captureScreen(`digitSpan-level-${level}-stimulus`, expectedText);
  });
}

test('Digit Span Level 3', async ({ player }) => {
  await player.startGame('digitSpan', 3);
  await player.waitForText('Keep the digits in mind.');
  await player.captureScreen('digitSpan-level-3-delay', 'Keep the digits in mind.');
});

test('Digit Span errors, up to the last feedback', ALL_SIZES, async ({ player }) => {
  const condition = createCondition('digitSpan', 1, { startLength: 5 });
  const startState = answerQuestions(createSession(condition), 2);
  const rounds: [string, (digits: string) => string][] = [
    ['swapped', (digits) => digits.replace(/(.)(?!\1)(.)/, '$2$1')],
    ['missing', (digits) => `${digits.slice(0, 2)}0${digits.slice(4)}`],
    ['recovered', (digits) => digits],
    ['session-over', (digits) => `${digits.slice(1)}0`],
  ];
  await player.resumeSession(startState);

  let { items, question } = startState;
  for (const [name, buildInput] of rounds) {
    const input = buildInput(question.answer.value);
    const isCorrect = input === question.answer.value;
    await player.waitForText('Submit');
    await player.pressLabels(input);
    await player.pressButton('Submit');
    await player.captureScreen(`digitSpan-${name}`, isCorrect ? 'Correct' : 'Incorrect');
    await player.pressButton('Next');
    items = [...items, { ...getElement(items, 0), isCorrect }];
    question = generateNextQuestion({ session: startState.session, items }) ?? question;
  }
  await player.pressButton(/answers$/i);
  await player.pressControl('switch', 'Misses only');
  await player.captureScreen('digitSpan-session-detail', 'Misses only');
});

test('Digit Span with 20 digits', ALL_SIZES, async ({ page, player }) => {
  const condition = createCondition('digitSpan', 1, { startLength: 5 });
  const state = answerQuestions(createSession(condition), 15);
  await player.resumeSession(state);
  await player.waitUntilVisible(page.getByLabel(toSpokenDigits(state.question.answer.value)));
  await player.captureScreen('digitSpan-20-digits-stimulus', 'Memorise 20 digits.');

  await player.waitForText('Submit');
  await player.pressLabels(getMistakenInput(state.question));
  await player.captureScreen('digitSpan-20-digits-question', state.question.prompt);
  await player.pressButton('Submit');
  await player.captureScreen('digitSpan-20-digits-incorrect', 'Incorrect');
});
