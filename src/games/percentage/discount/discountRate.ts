import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { solveDecreaseRate } from '../changeRateSolutions';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { DISCOUNT_NAMES, PURCHASES } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { hasMentalRateSteps } from '../steps/rateSteps';

export const discountRateTemplate: QuestionTemplate<RateParameters> = {
  id: 'discountRate',
  levels: [1, 2, 3],
  lessonId: 'changeRates',
  sampleParameters: (context) =>
    sampleRateParameters(context, PURCHASES, { isValid: hasMentalRateSteps }),
  buildContent(parameters) {
    const { noun } = getSetting(PURCHASES, parameters);
    const amounts = computeAmounts(parameters);
    return createIntegerContent({
      prompt: `A ${noun} is reduced from $${amounts.base} to $${amounts.remainder}. What is the percentage discount?`,
      ...solveDecreaseRate(amounts, DISCOUNT_NAMES, '$'),
      mistake: {
        value: amounts.part,
        message: 'That is the saving in dollars, not as a percentage.',
      },
    });
  },
};
