import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computeNaiveReversal } from '../amounts';
import { isReversibleDecrease, sampleRateParameters, type RateParameters } from '../parameters';
import { MARGIN_NAMES, RESALE_GOODS } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { solveBaseBeforeDecrease } from '../solutions';
import { buildBaseSteps } from '../steps/baseSteps';

const RATES = [10, 20, 25, 30, 40, 60];

export const priceFromMarginTemplate: QuestionTemplate<RateParameters> = {
  id: 'priceFromMargin',
  levels: [4],
  lessonId: 'margins',
  sampleParameters: (context) =>
    sampleRateParameters(context, RESALE_GOODS, { rates: RATES, isValid: isReversibleDecrease }),
  buildContent(parameters) {
    const { seller, noun } = getSetting(RESALE_GOODS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base, remainder } = amounts;
    return createIntegerContent({
      prompt: `${seller} pays $${remainder} for a ${noun} and wants a profit margin of ${rate}% of the selling price. What must the selling price be?`,
      ...solveBaseBeforeDecrease(amounts, MARGIN_NAMES, '$'),
      explanation: `The cost is the other ${100 - rate}% of the price, and ${remainder} is ${100 - rate}% of ${base}.`,
      steps: [
        `The cost is 100% − ${rate}% = ${100 - rate}% of the selling price.`,
        ...buildBaseSteps(100 - rate, base),
      ],
      mistake: {
        value: computeNaiveReversal(rate, base),
        message: `That adds ${rate}% of the cost, which is a mark-up. A margin is part of the selling price.`,
      },
    });
  },
};
