import type { QuestionTemplate } from '../../templates';
import { computeAmounts, type Unit } from '../amounts';
import { isReversibleIncrease, sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting } from '../settings';
import { solveBaseBeforeIncrease } from '../solutions';
import { buildReversalMistake } from './reversalMistake';

const RATES = [5, 10, 20, 25, 30, 40, 50, 60, 75];

const SETTINGS: readonly (NamedSetting & { unit?: Unit })[] = [
  {
    baseRange: [150, 600, 10],
    rateRange: [5, 25],
    unit: '$',
    names: { base: 'Old rent', part: 'Rise', result: 'New rent' },
    buildPrompt: ({ rate, total }) =>
      `After rising by ${rate}%, the weekly rent is $${total}. What was it before?`,
  },
  {
    baseRange: [200, 900, 20],
    rateRange: [10, 40],
    unit: '$',
    names: { base: 'Old price', part: 'Rise', result: 'New price' },
    buildPrompt: ({ rate, total }) =>
      `Your car insurance goes up by ${rate}% to $${total}. What did it cost before?`,
  },
  {
    baseRange: [40, 600, 10],
    rateRange: [20, 75],
    names: { base: 'Old total', part: 'Rise', result: 'New total' },
    buildPrompt: ({ rate, total }) =>
      `A race has ${total} runners, ${rate}% more than last year. How many did it have last year?`,
  },
];

export const baseBeforeRiseTemplate: QuestionTemplate<RateParameters> = {
  id: 'baseBeforeRise',
  levels: [4],
  lessonId: 'reverseIncreases',
  sampleParameters: (context) =>
    sampleRateParameters(context, SETTINGS, { rates: RATES, isValid: isReversibleIncrease }),
  buildContent(parameters) {
    const { names, unit, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      ...solveBaseBeforeIncrease(amounts, names, unit),
      mistake: buildReversalMistake(amounts, names),
    });
  },
};
