import { sampleElement } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computeRate, type Amounts, type Unit } from '../amounts';
import { formatAmount } from '../bars/labels';
import { solveDecreaseRate, solveIncreaseRate } from '../changeRateSolutions';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type SettingRanges } from '../settings';

const RISE_NAMES = { base: 'Before', part: 'Rise', result: 'After' };
const FALL_NAMES = { base: 'Before', part: 'Fall', result: 'After' };

const SETTINGS: readonly (SettingRanges & { subject: string; unit?: Unit })[] = [
  { subject: 'A club’s membership', baseRange: [40, 400, 10] },
  { subject: 'A monthly energy bill', baseRange: [60, 240, 4], rateRange: [5, 45], unit: '$' },
  { subject: 'Attendance at a weekly quiz', baseRange: [40, 300, 4] },
];

interface ChangeParameters extends RateParameters {
  isRise: boolean;
}

/** Dividing by `newAmount` is the classic mistake, but it can be typed only if it is an integer. */
function selectMistake({ base, part }: Amounts, newAmount: number) {
  const value = computeRate(part, newAmount);
  return Number.isInteger(value)
    ? {
        value,
        message: `That compares the change with the new ${newAmount}, not the original ${base}.`,
      }
    : { value: part, message: `That is the change itself. Compare it with the original ${base}.` };
}

export const changeRateTemplate: QuestionTemplate<ChangeParameters> = {
  id: 'changeRate',
  levels: [1, 2, 3],
  lessonId: 'changeRates',
  sampleParameters: (context) => ({
    isRise: sampleElement(context.randomSource, [true, false]),
    ...sampleRateParameters(context, SETTINGS),
  }),
  buildContent(parameters) {
    const { subject, unit } = getSetting(SETTINGS, parameters);
    const { isRise, base } = parameters;
    const amounts = computeAmounts(parameters);
    const newAmount = isRise ? amounts.total : amounts.remainder;
    const verb = isRise ? 'rise' : 'fall';
    return createIntegerContent({
      prompt: `${subject} ${verb}s from ${formatAmount(base, unit)} to ${formatAmount(newAmount, unit)}. By what percentage does it ${verb}?`,
      ...(isRise
        ? solveIncreaseRate(amounts, RISE_NAMES, unit)
        : solveDecreaseRate(amounts, FALL_NAMES, unit)),
      mistake: selectMistake(amounts, newAmount),
    });
  },
};
