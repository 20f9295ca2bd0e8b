import type { QuestionTemplate } from '../../templates';
import { applyIncrease, computeAmounts } from '../amounts';
import { formatAmount } from '../bars/labels';
import { buildStageFigure } from '../bars/stageBars';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { describePart, hasIntegerPartSteps } from '../steps/partSteps';

const RATES = [2, 3, 4, 5, 10, 20];

const SETTINGS: readonly Setting[] = [
  {
    baseRange: [2000, 20000, 1000],
    rateRange: [2, 5],
    buildPrompt: ({ rate, base }) =>
      `You save $${base} at ${rate}% a year. Each year’s interest is added and earns interest too. What do you have after two years?`,
  },
  {
    baseRange: [200, 3000, 100],
    rateRange: [10, 20],
    buildPrompt: ({ rate, base }) =>
      `You owe $${base}. Each year, ${rate}% of what you then owe is added as interest. If you repay nothing, what do you owe after two years?`,
  },
  {
    baseRange: [400, 6000, 200],
    rateRange: [5, 10],
    buildPrompt: ({ rate, base }) =>
      `An investment of $${base} earns ${rate}% compound interest, added once a year. What is it worth after two years?`,
  },
];

export const twoYearInterestTemplate: QuestionTemplate<RateParameters> = {
  id: 'twoYearInterest',
  levels: [3],
  lessonId: 'interest',
  sampleParameters: (context) =>
    sampleRateParameters(context, SETTINGS, {
      rates: RATES,
      isValid: (rate, base) => hasIntegerPartSteps(rate, applyIncrease(rate, base)),
    }),
  buildContent(parameters) {
    const { rate, base } = parameters;
    const firstYear = computeAmounts(parameters);
    const secondYear = computeAmounts({ rate, base: firstYear.total });
    return createIntegerContent({
      prompt: getSetting(SETTINGS, parameters).buildPrompt(firstYear),
      answer: secondYear.total,
      unit: '$',
      explanation: `The second year adds ${rate}% of ${firstYear.total}: ${base} + ${firstYear.part} + ${secondYear.part} = ${secondYear.total}.`,
      steps: [
        describePart(rate, base),
        `After one year: ${base} + ${firstYear.part} = ${firstYear.total}.`,
        describePart(rate, firstYear.total),
        `After two years: ${firstYear.total} + ${secondYear.part} = ${secondYear.total}.`,
      ],
      figure: buildStageFigure({
        base,
        unit: '$',
        resultRates: [100 + rate, 100 + rate],
        labels: [
          'At the start',
          `Year one adds ${formatAmount(firstYear.part, '$')}`,
          `Year two adds ${formatAmount(secondYear.part, '$')}`,
        ],
        target: 'result',
      }),
      mistake: {
        value: applyIncrease(2 * rate, base),
        message: `That is simple interest. The second year’s ${rate}% is of $${firstYear.total}, not $${base}.`,
      },
    });
  },
};
