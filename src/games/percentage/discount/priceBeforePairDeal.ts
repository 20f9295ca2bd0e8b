import type { QuestionTemplate } from '../../templates';
import { computePart } from '../amounts';
import { createBaseScale } from '../bars/blockScale';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';
import { buildBaseSteps, hasMentalBaseSteps } from '../steps/baseSteps';
import { buildPairFigure, PAIR_PURCHASES } from './pairDeals';

const RATES = [20, 25, 40, 50, 60, 70, 75];

export const priceBeforePairDealTemplate: QuestionTemplate<RateParameters> = {
  id: 'priceBeforePairDeal',
  levels: [4],
  lessonId: 'reverseIncreases',
  sampleParameters: (context) =>
    sampleRateParameters(context, PAIR_PURCHASES, {
      rates: RATES,
      isValid: (rate, base) =>
        computePart(200 - rate, base) % 2 === 0 && hasMentalBaseSteps(200 - rate, base),
    }),
  buildContent(parameters) {
    const { noun } = getSetting(PAIR_PURCHASES, parameters);
    const { rate, base } = parameters;
    const totalRate = 200 - rate;
    const payment = computePart(totalRate, base);
    return createIntegerContent({
      prompt: `Two ${noun}s have the same full price. With ${rate}% off the second, they cost $${payment} in total. What is the full price of one?`,
      answer: base,
      unit: '$',
      explanation: `You pay 100% + ${100 - rate}% of one price, and ${payment} is ${totalRate}% of ${base}.`,
      steps: [
        `The second costs 100% − ${rate}% = ${100 - rate}% of its price.`,
        `You pay 100% + ${100 - rate}% = ${totalRate}% of one price.`,
        ...buildBaseSteps(totalRate, base),
      ],
      figure: buildPairFigure(createBaseScale(rate, base, '$'), 'base'),
      mistake: {
        value: payment / 2,
        message: 'That is half the total, but the second one cost less than the first.',
      },
    });
  },
};
