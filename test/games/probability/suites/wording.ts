import { LEVELS } from '../../../../src/constants/games';
import { probabilityGame } from '../../../../src/games/probability';
import { listTemplates } from '../../../../src/games/templates';
import {
  computeMatchRatio,
  getGameSample,
  getLevelSample,
  getTemplateSample,
  maskNumbers,
} from '../../../support/questionSample';

const questions = getGameSample('probability');
const prompts = [...new Set(questions.map(({ prompt }) => prompt))];
const texts = [
  ...new Set(
    questions.flatMap(({ prompt, explanation, steps, mistake, figure }) => [
      prompt,
      explanation,
      ...steps,
      mistake?.message ?? '',
      figure?.description ?? '',
      figure?.caption ?? '',
    ]),
  ),
];

test.each(LEVELS)('bags and dice are under 40%% of level %i', (level) => {
  const hasBagOrDice = ({ prompt }) => /\b(bags?|die|dice)\b/i.test(prompt);

  expect(computeMatchRatio(getLevelSample('probability', level), hasBagOrDice)).toBeLessThan(0.4);
});

test.each(listTemplates(probabilityGame.questionTypes))(
  '$id has at least three wordings',
  ({ id }) => {
    const wordings = getTemplateSample('probability', id).map(({ prompt, table }) =>
      maskNumbers(`${prompt} ${table?.rows}`),
    );

    expect(new Set(wordings).size).toBeGreaterThanOrEqual(3);
  },
);

test('a prompt with dice says how they are numbered', () => {
  expect(
    prompts.find((prompt) => /\b(die|dice)\b/.test(prompt) && !/numbered 1 to \d/.test(prompt)),
  ).toBeUndefined();
});

test('no prompt says "gap" for a difference', () => {
  expect(prompts.find((prompt) => /\bgaps?\b/.test(prompt))).toBeUndefined();
});

test.each([3, 4])('no collection at level %i lists a count of 0', (level) => {
  const hasZeroCount = ({ prompt }) => /\b(holds|has|and) 0 /.test(prompt);

  expect(getLevelSample('probability', level).find(hasZeroCount)).toBeUndefined();
});

test('the common wrong answer of a choice question is one of its choices', () => {
  const hasUnlistedMistake = ({ answer, mistake }) =>
    answer.kind === 'choice' && mistake && !answer.choices.includes(mistake.value);

  expect(questions.find(hasUnlistedMistake)).toBeUndefined();
});

test('no step multiplies three different fractions at once', () => {
  const isLongProduct = (step) =>
    new Set(step.match(/\d+\/\d+(?: × \d+\/\d+)+/)?.[0].split(' × ')).size > 2;

  expect(questions.flatMap(({ steps }) => steps).find(isLongProduct)).toBeUndefined();
});

const COUNTED_NOUNS =
  'sock|song|ticket|chocolate|pen|card|bead|head|way|pair|number|multiple|chance|place|answer';

test.each([
  [
    'a plural after 1',
    new RegExp(`(?<![\\d/.,]|[+−×÷] |\\d and )1 ((winning )?(${COUNTED_NOUNS})s|are)\\b`),
  ],
  [
    'a singular after another count',
    new RegExp(`(?<![\\d/])(\\d{2,}|[02-9]) (winning )?(${COUNTED_NOUNS})\\b`),
  ],
  ['"a" before a vowel sound', /\ba (8|11\b|18\b|[aeio]\w)/],
])('no text has %s', (_description, pattern) => {
  expect(texts.filter((text) => pattern.test(text)).slice(0, 5)).toEqual([]);
});
