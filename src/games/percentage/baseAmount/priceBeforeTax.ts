import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computeNaiveReversal } from '../amounts';
import { isReversibleIncrease, sampleRateParameters, type RateParameters } from '../parameters';
import { TAX_NAMES } from '../purchases';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { solveBaseBeforeIncrease } from '../solutions';

const RATES = [5, 8, 10, 15, 20, 25];

const SETTINGS: readonly Setting[] = [
  {
    baseRange: [300, 1600, 50],
    buildPrompt: ({ rate, total }) =>
      `A laptop costs $${total}, including ${rate}% sales tax. What is the price before tax?`,
  },
  {
    baseRange: [50, 500, 10],
    buildPrompt: ({ rate, total }) =>
      `A plumber’s bill is $${total} after ${rate}% tax is added. What was it before tax?`,
  },
  {
    baseRange: [160, 1200, 20],
    buildPrompt: ({ rate, total }) =>
      `With ${rate}% tax on top, a hotel stay comes to $${total}. What does it cost before tax?`,
  },
];

export const priceBeforeTaxTemplate: QuestionTemplate<RateParameters> = {
  id: 'priceBeforeTax',
  levels: [4],
  lessonId: 'reverseIncreases',
  sampleParameters: (context) =>
    sampleRateParameters(context, SETTINGS, { rates: RATES, isValid: isReversibleIncrease }),
  buildContent(parameters) {
    const amounts = computeAmounts(parameters);
    const { rate, base } = amounts;
    return createIntegerContent({
      prompt: getSetting(SETTINGS, parameters).buildPrompt(amounts),
      ...solveBaseBeforeIncrease(amounts, TAX_NAMES, '$'),
      mistake: {
        value: computeNaiveReversal(rate, base),
        message: `That takes ${rate}% off the total, but the tax is ${rate}% of the price before tax.`,
      },
    });
  },
};
