import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeBase, computePart } from '../amounts';
import { createBaseScale, createBracket, createSegments } from '../bars/blockScale';
import { createBarFigure, formatRateAmount } from '../bars/labels';
import { sampleTwoRateParameters, type RatePair, type TwoRateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting } from '../settings';
import { buildBaseSteps, describeBase } from '../steps/baseSteps';

// In each pair the rates total at most 100, and their difference equals neither.
const RATE_PAIRS: readonly RatePair[] = [
  [35, 20],
  [35, 25],
  [40, 15],
  [40, 35],
  [45, 15],
  [45, 25],
  [45, 30],
  [55, 15],
  [55, 30],
  [55, 45],
  [60, 25],
  [65, 35],
];

const SETTINGS: readonly NamedSetting<
  readonly [string, string],
  TwoRateParameters & { difference: number }
>[] = [
  {
    baseRange: [120, 800, 20],
    names: ['Winner', 'Rival'],
    buildPrompt: ({ firstRate, secondRate, difference }) =>
      `The winner of an election gets ${firstRate}% of the votes and a rival gets ${secondRate}%. The difference is ${difference} votes. How many votes were cast?`,
  },
  {
    baseRange: [60, 600, 20],
    names: ['Tea', 'Coffee'],
    buildPrompt: ({ firstRate, secondRate, difference }) =>
      `In a survey, ${firstRate}% chose tea and ${secondRate}% chose coffee. Tea was chosen by ${difference} more people than coffee. How many people were asked?`,
  },
  {
    baseRange: [200, 900, 20],
    names: ['Walk', 'Bus'],
    buildPrompt: ({ firstRate, secondRate, difference }) =>
      `At a school, ${firstRate}% of the pupils walk and ${secondRate}% take the bus. That is ${difference} more on foot than by bus. How many pupils are there?`,
  },
];

function buildDifferenceFigure(
  { firstRate, secondRate, base }: TwoRateParameters,
  names: readonly [string, string],
) {
  const scale = createBaseScale(firstRate - secondRate, base);
  const commonSegment = { value: computePart(secondRate, base), variant: 'outlined' } as const;
  return createBarFigure([
    { label: `${names[1]}: ${secondRate}%`, segments: [commonSegment] },
    {
      label: `${names[0]}: ${firstRate}%`,
      segments: [commonSegment, ...createSegments(scale, [0, scale.rate], 'tinted')],
      brackets: [createBracket(scale, 'below', [secondRate, firstRate], 'Difference')],
    },
    {
      label: 'Everyone',
      valueLabel: formatRateAmount(100, base),
      isEmphasized: true,
      segments: createSegments(scale, [0, 100], 'solid'),
    },
  ]);
}

export const baseFromShareGapTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'baseFromShareGap',
  levels: [3],
  lessonId: 'bases',
  sampleParameters: ({ randomSource }) =>
    sampleTwoRateParameters(randomSource, SETTINGS, {
      sampleRates: () => sampleElement(randomSource, RATE_PAIRS),
      isValid: (firstRate, secondRate, base) =>
        Number.isInteger(computeBase(secondRate, computePart(firstRate - secondRate, base))),
    }),
  buildContent(parameters) {
    const { names, buildPrompt } = getSetting(SETTINGS, parameters);
    const { firstRate, secondRate, base } = parameters;
    const differenceRate = firstRate - secondRate;
    const difference = computePart(differenceRate, base);
    return createIntegerContent({
      prompt: buildPrompt({ ...parameters, difference }),
      answer: base,
      explanation: `The difference of ${describeBase(differenceRate, base)}.`,
      steps: [
        `The difference is ${firstRate}% − ${secondRate}% = ${differenceRate}% of everyone.`,
        ...buildBaseSteps(differenceRate, base),
      ],
      figure: buildDifferenceFigure(parameters, names),
      mistake: {
        value: computeBase(secondRate, difference),
        message: `That takes ${difference} as ${secondRate}% of everyone, but it is the ${differenceRate}% difference.`,
      },
    });
  },
};
