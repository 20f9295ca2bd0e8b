import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computeNaiveReversal } from '../amounts';
import { isReversibleDecrease, sampleRateParameters, type RateParameters } from '../parameters';
import { DISCOUNT_NAMES, PURCHASES } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { solveBaseBeforeDecrease } from '../solutions';

export const priceBeforeDiscountTemplate: QuestionTemplate<RateParameters> = {
  id: 'priceBeforeDiscount',
  levels: [4],
  lessonId: 'reverseDecreases',
  sampleParameters: (context) =>
    sampleRateParameters(context, PURCHASES, { isValid: isReversibleDecrease }),
  buildContent(parameters) {
    const { noun } = getSetting(PURCHASES, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base, remainder } = amounts;
    return createIntegerContent({
      prompt: `After ${rate}% off, a ${noun} costs $${remainder}. What was the full price?`,
      ...solveBaseBeforeDecrease(amounts, DISCOUNT_NAMES, '$'),
      mistake: {
        value: computeNaiveReversal(rate, base),
        message: `That adds ${rate}% of the sale price, but the discount was ${rate}% of the full price.`,
      },
    });
  },
};
