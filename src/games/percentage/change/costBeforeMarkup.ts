import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { isReversibleIncrease, sampleRateParameters, type RateParameters } from '../parameters';
import { MARKUP_NAMES, RESALE_GOODS } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { solveBaseBeforeIncrease } from '../solutions';
import { buildReversalMistake } from './reversalMistake';

const RATES = [20, 25, 30, 40, 50, 60, 75, 80];

export const costBeforeMarkupTemplate: QuestionTemplate<RateParameters> = {
  id: 'costBeforeMarkup',
  levels: [4],
  lessonId: 'reverseIncreases',
  sampleParameters: (context) =>
    sampleRateParameters(context, RESALE_GOODS, { rates: RATES, isValid: isReversibleIncrease }),
  buildContent(parameters) {
    const { seller, noun } = getSetting(RESALE_GOODS, parameters);
    const amounts = computeAmounts(parameters);
    return createIntegerContent({
      prompt: `${seller} sells a ${noun} for $${amounts.total}, after a mark-up of ${amounts.rate}% on its cost. What was the cost?`,
      ...solveBaseBeforeIncrease(amounts, MARKUP_NAMES, '$'),
      mistake: buildReversalMistake(amounts, MARKUP_NAMES),
    });
  },
};
