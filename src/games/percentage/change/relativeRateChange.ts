import type { QuestionTemplate } from '../../templates';
import { applyIncrease, computeAmounts } from '../amounts';
import { createPartScale } from '../bars/blockScale';
import { formatAmount } from '../bars/labels';
import { buildIncreaseFigure } from '../bars/singleBars';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type Setting } from '../settings';
import { describeRate } from '../steps/rateSteps';

const RATES = [10, 20, 25, 30, 40, 50, 75];
const NAMES = { base: 'Old', part: 'Rise', result: 'New' };

// `base` is the old rate, in percentage points.
const SETTINGS: readonly Setting[] = [
  {
    baseRange: [2, 12, 1],
    buildPrompt: ({ base, total }) =>
      `The interest rate on a loan goes from ${base}% to ${total}%. By what percentage does the yearly interest on the same sum rise?`,
  },
  {
    baseRange: [8, 30, 2],
    buildPrompt: ({ base, total }) =>
      `A party’s share of the vote goes from ${base}% to ${total}%, with the same number of voters. By what percentage do its votes rise?`,
  },
  {
    baseRange: [4, 20, 2],
    rateRange: [10, 50],
    buildPrompt: ({ base, total }) =>
      `Sales tax goes from ${base}% to ${total}%. By what percentage does the tax on the same purchase rise?`,
  },
];

export const relativeRateChangeTemplate: QuestionTemplate<RateParameters> = {
  id: 'relativeRateChange',
  levels: [3],
  lessonId: 'points',
  sampleParameters: (context) =>
    sampleRateParameters(context, SETTINGS, {
      rates: RATES,
      // The answer is neither of the rates in the prompt.
      isValid: (rate, base) => rate !== base && rate !== applyIncrease(rate, base),
    }),
  buildContent(parameters) {
    const amounts = computeAmounts(parameters);
    const { rate, base, part, total } = amounts;
    return createIntegerContent({
      prompt: getSetting(SETTINGS, parameters).buildPrompt(amounts),
      answer: rate,
      unit: '%',
      explanation: `The rise is ${formatAmount(part, 'points')}, and ${part} is ${rate}% of the original ${base}.`,
      steps: [
        `The rise is ${total} − ${base} = ${formatAmount(part, 'points')}.`,
        `Compare it with the old rate: ${describeRate(rate, base)}.`,
      ],
      figure: buildIncreaseFigure(createPartScale(rate, base, 'points'), NAMES, 'part'),
      mistake: {
        value: part,
        message: `That is the rise in percentage points. Compare it with the original ${base}.`,
      },
    });
  },
};
