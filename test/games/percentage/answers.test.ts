import { percentageGame } from '../../../src/games/percentage';
import { listTemplates } from '../../../src/games/templates';
import { listFalseEquations } from '../../support/equations';
import { getTemplateSample } from '../../support/questionSample';
import { ANSWER_CHECKERS } from './answerCheckers';
import { MISTAKE_CHECKERS } from './mistakeCheckers';
import { parsePrompt } from './promptData';

const TEMPLATE_IDS = listTemplates(percentageGame.questionTypes).map(({ id }) => id);

// Each rewrites one form of statement, such as `10% of 80 is 8`, as an equation.
const STATEMENT_REPLACEMENTS = [
  [/(\d+% of [\d,]*\d) is ([\d,]*\d)(?![\d%]| lots)/g, '$1 = $2'],
  [/([\d,]*\d) is (\d+% of [\d,]*\d)/g, '$1 = $2'],
  [/([\d,]*\d) is ([\d,]*\d) short of ([\d,]*\d)/g, '$1 + $2 = $3'],
  [/(\d+) lots of ([\d,]*\d) make/g, '$1 × $2 ='],
  [/(\d+%) is (\d+) (?:lots|blocks) of (\d+%)/g, '$1 = $2 × $3'],
  [/(\d+%) is (\d+% [+−] \d+%)/g, '$1 = $2'],
  [/^So ([\d,]*\d) is (?=\d+ [×+])/g, '$1 = '],
];

function convertStatementsToEquations(text) {
  return STATEMENT_REPLACEMENTS.reduce(
    (result, [pattern, equation]) => result.replace(pattern, equation),
    text,
  );
}

function getExpectedUnit(prompt) {
  if (prompt.includes('percentage points')) return 'points';
  if (prompt.includes('percentage')) return '%';
  if (prompt.includes('litres')) return 'L';
  return prompt.includes('$') ? '$' : undefined;
}

test('every template has an answer checker and a mistake checker', () => {
  expect(Object.keys(ANSWER_CHECKERS)).toEqual(TEMPLATE_IDS);
  expect(Object.keys(MISTAKE_CHECKERS)).toEqual(TEMPLATE_IDS);
});

describe.each(TEMPLATE_IDS)('%s', (id) => {
  const questions = getTemplateSample('percentage', id);
  const findViolation = (isValid) => questions.find((question) => !isValid(question));
  const isSolution = (question, offset) =>
    ANSWER_CHECKERS[id](Number(question.answer.value) + offset, parsePrompt(question));

  test('the answer satisfies the prompt', () => {
    expect(findViolation((question) => isSolution(question, 0))).toBeUndefined();
  });

  test('another value does not satisfy the prompt', () => {
    expect(findViolation((question) => !isSolution(question, 1))).toBeUndefined();
  });

  test('the answer is a positive integer', () => {
    const isValid = ({ answer }) => answer.kind === 'integer' && /^[1-9]\d*$/.test(answer.value);

    expect(findViolation(isValid)).toBeUndefined();
  });

  test('the answer has the unit that the prompt asks for', () => {
    expect(findViolation(({ prompt, unit }) => unit === getExpectedUnit(prompt))).toBeUndefined();
  });

  test.each([
    ['a number that is not an integer', /\d\.\d/],
    ['a number that is not positive', /[-−]\d|\b0\b/],
    ['a number without digit grouping', /\d{4}/],
    ['a double space', /\w {2}/],
    ['a plural after 1', /\b1 ([a-z]{2,}s|are|people|children)\b/],
  ])('no text has %s', (_description, pattern) => {
    const isValid = ({ prompt, explanation, steps, mistake, figure }) =>
      !pattern.test(
        [prompt, explanation, ...steps, mistake?.message, figure.description, figure.caption].join(
          ' ',
        ),
      );

    expect(findViolation(isValid)).toBeUndefined();
  });

  test('every statement in words in the reason and the steps is exact', () => {
    const texts = new Set(questions.flatMap(({ explanation, steps }) => [explanation, ...steps]));

    expect([...texts].map(convertStatementsToEquations).flatMap(listFalseEquations)).toEqual([]);
  });

  test('some questions name a common wrong answer', () => {
    expect(questions.some(({ mistake }) => mistake)).toBe(true);
  });

  test('the common wrong answer results from the mistake that it names', () => {
    const isValid = ({ mistake, ...question }) =>
      !mistake ||
      MISTAKE_CHECKERS[id](Number(mistake.value), parsePrompt(question), mistake.message);

    expect(findViolation(isValid)).toBeUndefined();
  });
});
