import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { createPartScale } from '../bars/blockScale';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { buildPartSteps } from '../steps/partSteps';
import { buildPairFigure, PAIR_PURCHASES } from './pairDeals';

export const secondItemDiscountTemplate: QuestionTemplate<RateParameters> = {
  id: 'secondItemDiscount',
  levels: [2, 3],
  lessonId: 'decreases',
  sampleParameters: (context) => sampleRateParameters(context, PAIR_PURCHASES),
  buildContent(parameters) {
    const { noun } = getSetting(PAIR_PURCHASES, parameters);
    const { rate, base, part, remainder } = computeAmounts(parameters);
    const payment = base + remainder;
    return createIntegerContent({
      prompt: `You buy two ${noun}s priced at $${base} each, and get ${rate}% off the second. What do you pay in total?`,
      answer: payment,
      unit: '$',
      explanation: `The second costs ${base} − ${part} = ${remainder}, and ${base} + ${remainder} = ${payment}.`,
      steps: [
        ...buildPartSteps(rate, base),
        `Take that off the price of two: ${2 * base} − ${part} = ${payment}.`,
      ],
      figure: buildPairFigure(createPartScale(rate, base, '$'), 'total'),
      mistake: {
        value: 2 * remainder,
        message: `That takes ${rate}% off both, not just the second.`,
      },
    });
  },
};
