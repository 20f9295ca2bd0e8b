import { findMistakeMessage } from '../../../src/games/grading';
import { formatNumber } from '../../../src/utils/numberFormat';
import { listEquations, listFalseEquations } from '../../support/equations';
import { parseIntegers } from './checkers/outcomes';
import { sampleAllQuestions } from './samples';

const questions = sampleAllQuestions();
const combinationQuestions = questions.filter(({ type }) => type === 'combination');
const texts = questions.flatMap(({ prompt, explanation, mistake }) => [
  prompt,
  explanation,
  mistake?.message ?? '',
]);

test('every equation in an explanation holds', () => {
  expect(questions.flatMap(({ explanation }) => listFalseEquations(explanation))).toEqual([]);
});

test('the explanation of a typed answer ends with that answer', () => {
  const endsWithAnswer = ({ explanation, answer }) =>
    explanation.endsWith(` ${formatNumber(answer.value)}.`);
  const typedQuestions = questions.filter(({ answer }) => answer.kind !== 'choice');

  expect(typedQuestions.filter((question) => !endsWithAnswer(question))).toEqual([]);
});

test('a support formula evaluates to the answer', () => {
  const equations = combinationQuestions.map(
    ({ supportFormula, answer }) => `${supportFormula} = ${answer.value}`,
  );

  expect(equations.flatMap(listEquations)).toEqual(equations);
  expect(equations.flatMap(listFalseEquations)).toEqual([]);
});

test('a support formula never contains the answer', () => {
  const containsAnswer = ({ supportFormula, answer }) =>
    parseIntegers(supportFormula).includes(Number(answer.value));

  expect(combinationQuestions.filter(containsAnswer)).toEqual([]);
});

test('the common wrong answer of a choice question is one of its choices', () => {
  const hasUnlistedMistake = ({ answer, mistake }) =>
    answer.kind === 'choice' && mistake && !answer.choices.includes(mistake.value);

  expect(questions.filter(hasUnlistedMistake)).toEqual([]);
});

test.each([
  [
    '6-sided die. What is the chance of rolling at least 5?',
    '1/6',
    'That leaves out 5 itself, which “at least” includes.',
  ],
  [
    '5 fair coins. What is the chance of exactly 2 heads?',
    '3.1',
    'That is the chance of just one of the 10 possible orders.',
  ],
  ['league of 6 teams', '30', 'That counts every game twice, once for each team.'],
  [
    '6 identical coins among 3 people',
    '28',
    'That includes the ways in which someone gets nothing.',
  ],
  [
    '3 independent tries has a 2/3 chance of winning. Which',
    '3 wins',
    'Each try is likely to win, but the chance that all 3 do is only 8/27.',
  ],
  [
    '6-sided die. How likely are you to roll over 6?',
    'Unlikely (under 50%)',
    '“Over 6” does not include 6 itself.',
  ],
])('names the mistake when "%s" is answered with %s', (promptPart, input, expectedMessage) => {
  const question = questions.find(({ prompt }) => prompt.includes(promptPart));

  expect(findMistakeMessage(question, input)).toBe(expectedMessage);
});

test.each([
  [
    'a plural after 1',
    /(?<![\d/])1 (red |blue |winning )?(balls|heads|wins|rolls|doubles|tickets|ways|pairs|faces|multiples|are)\b/,
  ],
  [
    'a singular after another count',
    /(\d\d|[02-9]) (red |blue |winning )?(ball|head|win|double|ticket)\b/,
  ],
  ['"a" before a vowel sound', /\ba (8|11|18)/],
])('no text has %s', (_description, pattern) => {
  expect(texts.filter((text) => pattern.test(text))).toEqual([]);
});
