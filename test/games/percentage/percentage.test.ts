import { generateQuestionSeries } from '../../../scripts/questionSeries';
import { LEVELS } from '../../../src/constants/games';
import { percentageGame } from '../../../src/games/percentage';
import { createRandomSource } from '../../../src/games/random';
import { createRange } from '../../../src/utils/arrays';
import { listEquations, listFalseEquations } from '../../support/equations';
import { describeTemplateProperties } from '../../support/questionProperties';
import { ANSWER_CHECKERS } from './answerCheckers';
import { MISTAKE_CHECKERS } from './mistakeCheckers';

const SEEDS = createRange(1, 200);
const TEMPLATES = percentageGame.questionTypes.flatMap((type) => type.templates);
const TEMPLATE_CASES = TEMPLATES.flatMap((template) =>
  template.levels.map((level) => ({ ...template, level })),
);
const EXPECTED_RATES = {
  1: [10, 25, 50],
  2: [5, 20, 30, 40, 60, 70, 75, 80, 90],
  3: createRange(5, 95, 5),
  4: createRange(5, 75, 5),
};

function parseNumbers(text) {
  return text.match(/\d+(,\d{3})*/g).map((digits) => Number(digits.replaceAll(',', '')));
}

/** Rewrites each statement like `10% of 80 is 8` as an equation. */
function convertStatementsToEquations(text) {
  return text.replace(/(?<=% of [\d,]+) is /g, ' = ');
}

function getExpectedUnit(prompt) {
  if (prompt.includes('percentage')) return '%';
  if (prompt.includes('litres')) return 'L';
  return prompt.includes('$') ? '$' : undefined;
}

describeTemplateProperties(percentageGame);

test('every template has an answer checker and a mistake checker', () => {
  const templateIds = TEMPLATES.map((template) => template.id).sort();

  expect(Object.keys(ANSWER_CHECKERS).sort()).toEqual(templateIds);
  expect(Object.keys(MISTAKE_CHECKERS).sort()).toEqual(templateIds);
});

test.each(LEVELS)('the prompts of level %i use exactly the rates of that level', (level) => {
  const questions = generateQuestionSeries(percentageGame, { level, seed: 1, count: 500 });
  const rates = questions.flatMap(({ prompt }) => prompt.match(/\d+(?=%)/g) ?? []).map(Number);

  expect(new Set(rates)).toEqual(new Set(EXPECTED_RATES[level]));
});

test('level 4 asks only for the amount before a change', () => {
  const questions = generateQuestionSeries(percentageGame, { level: 4, seed: 1, count: 200 });
  const isReverse = ({ prompt }) =>
    /(start with|at first|before|full price( of one)?)\?$/.test(prompt);

  expect(questions.filter((question) => !isReverse(question))).toEqual([]);
});

describe.each(TEMPLATE_CASES)('$id at level $level', ({ id, level, generateContent }) => {
  const questions = SEEDS.map((seed) =>
    generateContent({ randomSource: createRandomSource(seed, id, level), level, options: {} }),
  );
  const findViolation = (isValid) => questions.find((question) => !isValid(question));
  const isSolution = (value, prompt) => ANSWER_CHECKERS[id](value, parseNumbers(prompt), prompt);

  test('the answer satisfies the prompt', () => {
    expect(
      findViolation(({ answer, prompt }) => isSolution(Number(answer.value), prompt)),
    ).toBeUndefined();
  });

  test('another value does not satisfy the prompt', () => {
    expect(
      findViolation(({ answer, prompt }) => !isSolution(Number(answer.value) + 1, prompt)),
    ).toBeUndefined();
  });

  test('the answer is a positive integer', () => {
    expect(
      findViolation(({ answer }) => answer.kind === 'integer' && /^[1-9]\d*$/.test(answer.value)),
    ).toBeUndefined();
  });

  test('the answer has the unit that the prompt asks for', () => {
    expect(findViolation(({ prompt, unit }) => unit === getExpectedUnit(prompt))).toBeUndefined();
  });

  test.each([
    ['a number that is not whole', /\d\.\d/],
    ['a number that is not positive', /[-−]\d|\b0\b/],
    ['a number without digit grouping', /\d{4}/],
    ['a plural after 1', /\b1 [a-z]{2,}s\b/],
  ])('no text has %s', (_description, pattern) => {
    const isValid = ({ prompt, explanation, mistake }) =>
      !pattern.test([prompt, explanation, mistake?.message].join(' '));

    expect(findViolation(isValid)).toBeUndefined();
  });

  test('every equation in the explanation is true', () => {
    const falseEquations = questions.flatMap(({ explanation }) =>
      listFalseEquations(convertStatementsToEquations(explanation)),
    );

    expect(falseEquations).toEqual([]);
  });

  test('the last equation in the explanation ends with the answer', () => {
    const isValid = ({ explanation, answer }) => {
      const lastEquation = listEquations(convertStatementsToEquations(explanation)).at(-1);
      return parseNumbers(lastEquation).at(-1) === Number(answer.value);
    };

    expect(findViolation(isValid)).toBeUndefined();
  });

  test('some questions name a common wrong answer', () => {
    expect(questions.some(({ answer, mistake }) => mistake && mistake.value !== answer.value)).toBe(
      true,
    );
  });

  test('the common wrong answer results from the mistake that it names', () => {
    const isValid = ({ prompt, mistake }) =>
      !mistake || MISTAKE_CHECKERS[id](Number(mistake.value), parseNumbers(prompt));

    expect(findViolation(isValid)).toBeUndefined();
  });
});
