import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { applyDecrease, applyIncrease, computeBase } from '../amounts';
import { createBarFigure } from '../bars/labels';
import { sampleTwoRateParameters, type RatePair, type TwoRateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { buildBaseSteps, describeTwoReversals, hasMentalBaseSteps } from '../steps/baseSteps';
import { buildRiseAndFallBars, VOLATILE_PRICES } from './riseAndFall';

// No pair cancels out, and each has many bases at which netting the rates also gives an integer.
const RATE_PAIRS: readonly RatePair[] = [
  [10, 10],
  [10, 30],
  [20, 20],
  [20, 40],
  [25, 25],
  [25, 50],
  [30, 10],
  [40, 20],
  [50, 25],
  [50, 30],
  [50, 50],
];

function computeMistake(riseRate: number, fallRate: number, base: number): number {
  const result = applyDecrease(fallRate, applyIncrease(riseRate, base));
  return computeBase(100 + riseRate - fallRate, result);
}

export const baseBeforeRiseAndFallTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'baseBeforeRiseAndFall',
  levels: [4],
  lessonId: 'reverseSequences',
  sampleParameters: ({ randomSource }) =>
    sampleTwoRateParameters(randomSource, VOLATILE_PRICES, {
      sampleRates: () => sampleElement(randomSource, RATE_PAIRS),
      isValid: (riseRate, fallRate, base) =>
        Number.isInteger(computeMistake(riseRate, fallRate, base)) &&
        hasMentalBaseSteps(100 + riseRate, base) &&
        hasMentalBaseSteps(100 - fallRate, applyIncrease(riseRate, base)),
    }),
  buildContent(parameters) {
    const { subject, noun } = getSetting(VOLATILE_PRICES, parameters);
    const { firstRate: riseRate, secondRate: fallRate, base } = parameters;
    const peak = applyIncrease(riseRate, base);
    return createIntegerContent({
      prompt: `${subject} rises by ${riseRate}%, then the new ${noun} falls by ${fallRate}% to $${applyDecrease(fallRate, peak)}. What was it at first?`,
      answer: base,
      unit: '$',
      explanation: describeTwoReversals([100 + riseRate, 100 - fallRate], base),
      steps: [
        ...buildBaseSteps(100 - fallRate, peak, `Undo the fall, which left ${100 - fallRate}%.`),
        ...buildBaseSteps(100 + riseRate, base, `Undo the rise, which made ${100 + riseRate}%.`),
      ],
      figure: createBarFigure(buildRiseAndFallBars(riseRate, fallRate, base, 'base')),
      mistake: {
        value: computeMistake(riseRate, fallRate, base),
        message: `That takes both rates from the original ${noun}, but the fall was ${fallRate}% of the higher one.`,
      },
    });
  },
};
