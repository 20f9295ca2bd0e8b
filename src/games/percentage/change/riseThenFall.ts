import type { QuestionTemplate } from '../../templates';
import { applyDecrease, applyIncrease } from '../amounts';
import { createBarFigure } from '../bars/labels';
import { sampleRatePair, sampleTwoRateParameters, type TwoRateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { describePart, hasIntegerPartSteps } from '../steps/partSteps';
import { buildRiseAndFallBars, VOLATILE_PRICES } from './riseAndFall';

const RATES = [10, 20, 25, 30, 40, 50];

export const riseThenFallTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'riseThenFall',
  levels: [3],
  lessonId: 'successiveChanges',
  sampleParameters: ({ randomSource }) =>
    sampleTwoRateParameters(randomSource, VOLATILE_PRICES, {
      sampleRates: () => sampleRatePair(randomSource, RATES),
      isValid: (riseRate, fallRate, base) =>
        hasIntegerPartSteps(fallRate, applyIncrease(riseRate, base)),
    }),
  buildContent(parameters) {
    const { subject, noun } = getSetting(VOLATILE_PRICES, parameters);
    const { firstRate: riseRate, secondRate: fallRate, base } = parameters;
    const peak = applyIncrease(riseRate, base);
    const result = applyDecrease(fallRate, peak);
    return createIntegerContent({
      prompt: `${subject} is $${base}. It rises by ${riseRate}%, then the new ${noun} falls by ${fallRate}%. What is it now?`,
      answer: result,
      unit: '$',
      explanation: `It rises to $${peak}, and ${fallRate}% off that leaves $${result}.`,
      steps: [
        describePart(riseRate, base),
        `It rises to ${base} + ${peak - base} = ${peak}.`,
        describePart(fallRate, peak),
        `It falls to ${peak} − ${peak - result} = ${result}.`,
      ],
      figure: createBarFigure(buildRiseAndFallBars(riseRate, fallRate, base, 'result')),
      mistake: {
        value: applyIncrease(riseRate - fallRate, base),
        message: `That takes both rates from $${base}, but the fall is ${fallRate}% of $${peak}.`,
      },
    });
  },
};
