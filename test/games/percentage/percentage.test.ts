import { percentageGame } from '../../../src/games/percentage';
import { listTemplates } from '../../../src/games/templates';
import { describeTemplateProperties } from '../../support/questionProperties';
import {
  computeMatchRatio,
  getGameSample,
  getLevelSample,
  getTemplateSample,
  maskNumbers,
} from '../../support/questionSample';
import { describeNumericGame, describeTemplateContract } from '../../support/templateContract';
import { parseNumbers, parsePrompt } from './promptData';

const TEMPLATES = listTemplates(percentageGame.questionTypes);
const REVERSE_TEMPLATES = percentageGame.questionTypes.flatMap((type) =>
  type.templates.filter(({ levels }) => type.id === 'baseAmount' || levels.includes(4)),
);

function listPromptData(pattern) {
  return getGameSample('percentage')
    .filter(({ prompt }) => pattern.test(prompt))
    .map(parsePrompt);
}

/** Short division, a power of ten, the times tables to 13 × 12, or a multiple up to 5. */
function isMentalDivision(division) {
  const [dividend, divisor] = parseNumbers(division);
  const significand = Number(String(dividend / divisor).replace(/0+$/, ''));
  return (
    divisor <= 10 || divisor === 100 || significand <= 5 || (divisor <= 13 && significand <= 12)
  );
}

describeTemplateProperties(percentageGame);
describeTemplateContract('percentage', 42);
describeNumericGame('percentage');

test('level 1 states and asks for only 10%, 25% and 50%', () => {
  const rates = getLevelSample('percentage', 1).flatMap(({ prompt, table, answer, unit }) =>
    `${prompt} ${table?.rows} ${answer.value}${unit}`.match(/\d+%/g),
  );

  expect(new Set(rates)).toEqual(new Set(['10%', '25%', '50%']));
});

test('level 4 asks only for the base of a percentage', () => {
  const isReverse = ({ steps }) => steps.some((step) => step.startsWith('100% is'));

  expect(getLevelSample('percentage', 4).find((question) => !isReverse(question))).toBeUndefined();
});

test('no step needs long division', () => {
  const divisions = getGameSample('percentage').flatMap(
    ({ steps }) => steps.join(' ').match(/[\d,]+ ÷ \d+/g) ?? [],
  );

  expect([...new Set(divisions)].filter((division) => !isMentalDivision(division))).toEqual([]);
});

test.each(REVERSE_TEMPLATES)(
  '$id can diagnose its mistake in at least 80% of questions',
  ({ id }) => {
    const isDiagnosable = ({ mistake, answer }) => mistake && mistake.value !== answer.value;

    expect(
      computeMatchRatio(getTemplateSample('percentage', id), isDiagnosable),
    ).toBeGreaterThanOrEqual(0.8);
  },
);

test.each(TEMPLATES)('$id has at least three settings', ({ id }) => {
  const prompts = getTemplateSample('percentage', id).map(({ prompt }) => maskNumbers(prompt));

  expect(new Set(prompts).size).toBeGreaterThanOrEqual(3);
});

test.each(TEMPLATES)('copying a number from the prompt rarely answers $id', ({ id }) => {
  const isCopyable = ({ prompt, answer }) => parseNumbers(prompt).includes(Number(answer.value));

  expect(computeMatchRatio(getTemplateSample('percentage', id), isCopyable)).toBeLessThan(0.2);
});

test('no rate is asked of two equal counts', () => {
  const hasEqualCounts = (question) => new Set(parsePrompt(question).amounts).size === 1;

  expect(getTemplateSample('percentage', 'rateFromTwoCounts').find(hasEqualCounts)).toBeUndefined();
});

test('a team plays at most 60 games', () => {
  const gameCounts = listPromptData(/ games/).flatMap(({ amounts }) => amounts);

  expect(Math.max(...gameCounts)).toBeLessThanOrEqual(60);
});

test.each([
  ['rent rise', /weekly rent/],
  ['tax', /\btax\b/],
  ['tip', /\btip\b/],
  ['commission', /commission/],
  ['interest rate', /interest\b(?!-free)/],
])('no %s is above 30%%', (_name, pattern) => {
  const rates = listPromptData(pattern).flatMap((promptData) => promptData.rates);

  expect(rates).not.toEqual([]);
  expect(Math.max(...rates)).toBeLessThanOrEqual(30);
});
