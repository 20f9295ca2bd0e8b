import type { QuestionTemplate } from '../../templates';
import { applyDecrease } from '../amounts';
import { buildStageFigure } from '../bars/stageBars';
import { sampleRatePair, sampleTwoRateParameters, type TwoRateParameters } from '../parameters';
import { PURCHASES } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { describePart, hasIntegerPartSteps } from '../steps/partSteps';

const FIRST_RATES = [20, 25, 30, 40, 50, 60];
const SECOND_RATES = [5, 10, 20, 25];

export const stackedDiscountsTemplate: QuestionTemplate<TwoRateParameters> = {
  id: 'stackedDiscounts',
  levels: [3],
  lessonId: 'successiveChanges',
  sampleParameters: ({ randomSource }) =>
    sampleTwoRateParameters(randomSource, PURCHASES, {
      sampleRates: () => sampleRatePair(randomSource, FIRST_RATES, SECOND_RATES),
      isValid: (firstRate, secondRate, base) =>
        hasIntegerPartSteps(secondRate, applyDecrease(firstRate, base)),
    }),
  buildContent(parameters) {
    const { noun } = getSetting(PURCHASES, parameters);
    const { firstRate, secondRate, base } = parameters;
    const reducedPrice = applyDecrease(firstRate, base);
    const payment = applyDecrease(secondRate, reducedPrice);
    return createIntegerContent({
      prompt: `A ${noun} usually costs $${base}. You get ${firstRate}% off, then ${secondRate}% off the reduced price. What do you pay?`,
      answer: payment,
      unit: '$',
      explanation: `${firstRate}% off leaves $${reducedPrice}, and ${secondRate}% off that leaves $${payment}.`,
      steps: [
        describePart(firstRate, base),
        `The reduced price is ${base} − ${base - reducedPrice} = ${reducedPrice}.`,
        describePart(secondRate, reducedPrice),
        `You pay ${reducedPrice} − ${reducedPrice - payment} = ${payment}.`,
      ],
      figure: buildStageFigure({
        base,
        unit: '$',
        resultRates: [100 - firstRate, 100 - secondRate],
        labels: ['Full price', `${firstRate}% off`, `${secondRate}% off that`],
        target: 'result',
      }),
      mistake: {
        value: applyDecrease(firstRate + secondRate, base),
        message: 'That adds the two rates, but the second applies to the reduced price.',
      },
    });
  },
};
