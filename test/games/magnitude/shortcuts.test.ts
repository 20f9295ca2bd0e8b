import { createRandomSource } from '../../../src/games/random';
import { computeSum, createRange } from '../../../src/utils/arrays';
import { computeAdvantage } from '../../support/questionSample';
import {
  parseBareNumbers,
  parseClaim,
  parseExponents,
  parseQuantity,
  parseScale,
} from './quantities';
import { listTemplateLevels, TEMPLATE_IDS, TEMPLATES } from './templates';

const SAMPLE_SIZE = 1000;
const SAMPLING_TOLERANCE = 0.06;

const ESTIMATE_IDS = TEMPLATE_IDS.filter((id) => id.startsWith('check'));
const LARGEST_IDS = ['largestMixed', 'largestScientific'];
const EXPONENT_IDS = ['normalForm', 'negativePower', 'smallToScientific'];
const CHOICE_IDS = [...ESTIMATE_IDS, ...LARGEST_IDS, ...EXPONENT_IDS];

function sampleContents(templateId, level) {
  const template = TEMPLATES.find(({ id }) => id === templateId);
  const context = {
    randomSource: createRandomSource(90210, templateId, level),
    level,
    options: {},
  };
  return createRange(1, SAMPLE_SIZE).map(() =>
    template.buildContent(template.sampleParameters(context)),
  );
}

function createMaximumStrategy(scoreChoice) {
  return ({ answer }) =>
    answer.choices.reduce((best, choice) =>
      scoreChoice(choice) > scoreChoice(best) ? choice : best,
    );
}

/** The advantage of the best possible rule that sees only `getFeature(content)`. */
function computeBestAdvantage(contents, getFeature) {
  const counts = {};
  for (const content of contents) {
    const correctIndex = content.answer.choices.indexOf(content.answer.value);
    const countsByIndex = (counts[getFeature(content)] ??= {});
    countsByIndex[correctIndex] = (countsByIndex[correctIndex] ?? 0) + 1;
  }
  const bestCounts = Object.values(counts).map((countsByIndex) =>
    Math.max(...Object.values(countsByIndex)),
  );
  return computeSum(bestCounts) / contents.length - 1 / contents[0].answer.choices.length;
}

const COMMON_STRATEGIES = [
  ...[0, 1, 2, -1].map((index) => [`index ${index}`, ({ answer }) => answer.choices.at(index)]),
  ['the longest choice', createMaximumStrategy((choice) => choice.length)],
  ['the shortest choice', createMaximumStrategy((choice) => -choice.length)],
  ['the named mistake', ({ mistake, answer }) => mistake?.value ?? answer.choices[0]],
];

const LARGEST_STRATEGIES = [
  ['the most digits', (choice) => choice.replace(/\D/g, '').length],
  ['the highest exponent', (choice) => (choice.includes('×') ? parseExponents(choice)[0] : 0)],
  ['the largest scale word', (choice) => parseScale(choice).valueOf()],
  ['the largest number in front', (choice) => parseBareNumbers(choice)[0].valueOf()],
  ['the highest first digit', (choice) => Number(/[1-9]/.exec(choice))],
  ['the lowest first digit', (choice) => -Number(/[1-9]/.exec(choice))],
].map(([name, scoreChoice]) => [name, createMaximumStrategy(scoreChoice)]);

describe.each(listTemplateLevels(CHOICE_IDS))('%s at level %i', (templateId, level) => {
  const contents = sampleContents(templateId, level);
  const strategies = [
    ...COMMON_STRATEGIES,
    ...(LARGEST_IDS.includes(templateId) ? LARGEST_STRATEGIES : []),
  ];

  test.each(strategies)('picking %s is no better than guessing', (_name, selectChoice) => {
    expect(computeAdvantage(contents, selectChoice)).toBeLessThan(SAMPLING_TOLERANCE);
  });

  if (EXPONENT_IDS.includes(templateId)) {
    test('no rule on the exponents of the choices is better than guessing', () => {
      // normalForm's choices are measured from the prompt's exponent, which alone decides nothing.
      const getFirstExponent = ({ prompt, answer }) =>
        Math.floor(Math.log10(parseQuantity(answer.choices[0]).valueOf())) -
        (templateId === 'normalForm' ? parseExponents(prompt)[0] : 0);

      expect(computeBestAdvantage(contents, getFirstExponent)).toBeLessThan(SAMPLING_TOLERANCE);
    });
  }

  if (ESTIMATE_IDS.includes(templateId)) {
    test('no rule on the digit count of the claim is better than guessing', () => {
      const countClaimDigits = (content) => parseClaim(content).floor().toString().length;

      expect(computeBestAdvantage(contents, countClaimDigits)).toBeLessThan(SAMPLING_TOLERANCE);
    });
  }
});
