import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { isReversibleIncrease, sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting } from '../settings';
import { solveBaseBeforeIncrease } from '../solutions';
import { buildReversalMistake } from './reversalMistake';

const RATES = [2, 4, 5, 6, 8, 10, 20];

const SETTINGS: readonly NamedSetting[] = [
  {
    baseRange: [400, 10000, 200],
    rateRange: [2, 5],
    names: { base: 'Deposit', part: 'Interest', result: 'Balance' },
    buildPrompt: ({ rate, total }) =>
      `After one year at ${rate}% interest, a deposit has grown to $${total}. How much was deposited?`,
  },
  {
    baseRange: [200, 5000, 100],
    rateRange: [5, 20],
    names: { base: 'Loan', part: 'Interest', result: 'Repayment' },
    buildPrompt: ({ rate, total }) =>
      `You repay a loan plus ${rate}% interest with one payment of $${total}. How much did you borrow?`,
  },
  {
    baseRange: [500, 10000, 500],
    rateRange: [2, 10],
    names: { base: 'Cost', part: 'Interest', result: 'Payout' },
    buildPrompt: ({ rate, total }) =>
      `A one-year bond pays back its cost plus ${rate}% interest, $${total} in all. What did it cost?`,
  },
];

export const sumBeforeInterestTemplate: QuestionTemplate<RateParameters> = {
  id: 'sumBeforeInterest',
  levels: [4],
  lessonId: 'reverseIncreases',
  sampleParameters: (context) =>
    sampleRateParameters(context, SETTINGS, { rates: RATES, isValid: isReversibleIncrease }),
  buildContent(parameters) {
    const { names, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      ...solveBaseBeforeIncrease(amounts, names, '$'),
      mistake: buildReversalMistake(amounts, names),
    });
  },
};
