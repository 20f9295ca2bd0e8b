import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { applyDecrease, computeBase, type Unit } from '../amounts';
import { buildStageFigure } from '../bars/stageBars';
import { sampleTwoRateParameters, type RatePair, type TwoRateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { buildBaseSteps, describeTwoReversals, hasMentalBaseSteps } from '../steps/baseSteps';

// Each pair has many bases at which adding the two rates also gives an integer.
const RATE_PAIRS: readonly RatePair[] = [
  [10, 40],
  [10, 50],
  [20, 20],
  [20, 30],
  [20, 40],
  [25, 25],
  [25, 50],
  [30, 20],
  [40, 10],
  [40, 20],
  [50, 25],
  [50, 30],
  [60, 20],
];

const SETTINGS: readonly (Setting<TwoRateParameters & { result: number }> & { unit?: Unit })[] = [
  {
    baseRange: [40, 600, 10],
    unit: '$',
    buildPrompt: ({ firstRate, secondRate, result }) =>
      `You spend ${firstRate}% of your cash, then ${secondRate}% of the rest, leaving $${result}. How much did you start with?`,
  },
  {
    baseRange: [80, 400, 10],
    buildPrompt: ({ firstRate, secondRate, result }) =>
      `A bakery sells ${firstRate}% of its rolls in the morning and ${secondRate}% of the rest at lunch, leaving ${result}. How many did it start with?`,
  },
  {
    baseRange: [200, 1200, 20],
    buildPrompt: ({ firstRate, secondRate, result }) =>
      `A contest drops ${firstRate}% of its entrants, then ${secondRate}% of the rest, leaving ${result}. How many entrants did it start with?`,
  },
];

function computeMistake(firstRate: number, secondRate: number, base: number): number {
  const result = applyDecrease(secondRate, applyDecrease(firstRate, base));
  return computeBase(100 - firstRate - secondRate, result);
}

export const baseBeforeTwoCutsTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'baseBeforeTwoCuts',
  levels: [4],
  lessonId: 'reverseSequences',
  sampleParameters: ({ randomSource }) =>
    sampleTwoRateParameters(randomSource, SETTINGS, {
      sampleRates: () => sampleElement(randomSource, RATE_PAIRS),
      isValid: (firstRate, secondRate, base) =>
        hasMentalBaseSteps(100 - secondRate, applyDecrease(firstRate, base)) &&
        Number.isInteger(computeMistake(firstRate, secondRate, base)),
    }),
  buildContent(parameters) {
    const { unit, buildPrompt } = getSetting(SETTINGS, parameters);
    const { firstRate, secondRate, base } = parameters;
    const intermediate = applyDecrease(firstRate, base);
    const result = applyDecrease(secondRate, intermediate);
    const resultRates = [100 - firstRate, 100 - secondRate] as const;
    return createIntegerContent({
      prompt: buildPrompt({ ...parameters, result }),
      answer: base,
      unit,
      explanation: describeTwoReversals(resultRates, base),
      steps: [
        ...buildBaseSteps(
          100 - secondRate,
          intermediate,
          `Undo the last ${secondRate}%, which left ${100 - secondRate}%.`,
        ),
        ...buildBaseSteps(
          100 - firstRate,
          base,
          `Undo the first ${firstRate}%, which left ${100 - firstRate}%.`,
        ),
      ],
      figure: buildStageFigure({
        base,
        unit,
        resultRates,
        labels: ['At the start', `Less ${firstRate}%`, `Less ${secondRate}% of the rest`],
        target: 'base',
      }),
      mistake: {
        value: computeMistake(firstRate, secondRate, base),
        message: 'That adds the two rates, but the second applies only to the rest.',
      },
    });
  },
};
