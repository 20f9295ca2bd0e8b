import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computeNaiveReversal, type Unit } from '../amounts';
import { isReversibleDecrease, sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting } from '../settings';
import { solveBaseBeforeDecrease } from '../solutions';

const SETTINGS: readonly (NamedSetting & { unit?: Unit })[] = [
  {
    baseRange: [120, 800, 10],
    names: { base: 'Book', part: 'Read', result: 'Left' },
    buildPrompt: ({ rate, remainder }) =>
      `You have read ${rate}% of a book and have ${remainder} pages left. How many pages does the book have?`,
  },
  {
    baseRange: [200, 2400, 50],
    names: { base: 'Tickets', part: 'Sold', result: 'Left' },
    buildPrompt: ({ rate, remainder }) =>
      `A box office has sold ${rate}% of its tickets and has ${remainder} left. How many tickets did it start with?`,
  },
  {
    baseRange: [200, 4000, 100],
    unit: '$',
    names: { base: 'Loan', part: 'Repaid', result: 'Owed' },
    buildPrompt: ({ rate, remainder }) =>
      `You have repaid ${rate}% of an interest-free loan and still owe $${remainder}. How much did you borrow?`,
  },
];

export const baseFromRemainderTemplate: QuestionTemplate<RateParameters> = {
  id: 'baseFromRemainder',
  levels: [2, 3],
  lessonId: 'reverseDecreases',
  sampleParameters: (context) =>
    sampleRateParameters(context, SETTINGS, { isValid: isReversibleDecrease }),
  buildContent(parameters) {
    const { names, unit, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base } = amounts;
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      ...solveBaseBeforeDecrease(amounts, names, unit),
      mistake: {
        value: computeNaiveReversal(rate, base),
        message: `That adds ${rate}% of what is left, but it was ${rate}% of the whole.`,
      },
    });
  },
};
