import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { solveIncreaseRate } from '../changeRateSolutions';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { MARKUP_NAMES, RESALE_GOODS } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { hasMentalRateSteps } from '../steps/rateSteps';

export const markupRateTemplate: QuestionTemplate<RateParameters> = {
  id: 'markupRate',
  levels: [2],
  lessonId: 'margins',
  sampleParameters: (context) =>
    sampleRateParameters(context, RESALE_GOODS, { isValid: hasMentalRateSteps }),
  buildContent(parameters) {
    const { seller, noun } = getSetting(RESALE_GOODS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base, total } = amounts;
    return createIntegerContent({
      prompt: `${seller} buys a ${noun} for $${base} and sells it for $${total}. What is the mark-up, as a percentage of the cost?`,
      ...solveIncreaseRate(amounts, MARKUP_NAMES, '$'),
      mistake: {
        value: 100 + rate,
        message: 'That is the whole selling price. The mark-up is only what is added to the cost.',
      },
    });
  },
};
