import Fraction from 'fraction.js';

import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computeRate } from '../amounts';
import { createBaseScale } from '../bars/blockScale';
import { buildDecreaseFigure } from '../bars/singleBars';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { MARGIN_NAMES, RESALE_GOODS } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting } from '../settings';

// Each gives a margin that is a multiple of 5.
const MARKUP_RATES = [25, 100, 150, 300];

export const marginFromMarkupTemplate: QuestionTemplate<RateParameters> = {
  id: 'marginFromMarkup',
  levels: [3],
  lessonId: 'margins',
  sampleParameters: (context) =>
    sampleRateParameters(context, RESALE_GOODS, { rates: MARKUP_RATES }),
  buildContent(parameters) {
    const { seller, noun } = getSetting(RESALE_GOODS, parameters);
    const { rate, base: cost, part: profit, total: price } = computeAmounts(parameters);
    const marginRate = computeRate(profit, price);
    return createIntegerContent({
      prompt: `${seller} buys a ${noun} for $${cost} and marks it up by ${rate}%. What is the profit margin, as a percentage of the selling price?`,
      answer: marginRate,
      unit: '%',
      explanation: `It sells for $${price} with $${profit} profit, and ${profit} is ${marginRate}% of ${price}.`,
      steps: [
        `The profit is ${rate}% of ${cost} = ${profit}.`,
        `The selling price is ${cost} + ${profit} = ${price}.`,
        `The margin is ${profit}/${price} = ${new Fraction(profit, price).toFraction()} = ${marginRate}%.`,
      ],
      figure: buildDecreaseFigure(createBaseScale(marginRate, price, '$'), MARGIN_NAMES, 'part'),
      mistake: {
        value: rate,
        message: `That is the mark-up on the cost. A margin compares the profit with the $${price} price.`,
      },
    });
  },
};
