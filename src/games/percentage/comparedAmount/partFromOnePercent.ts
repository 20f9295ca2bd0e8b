import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computePart, type Unit } from '../amounts';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting, type PartNames } from '../settings';
import { solvePart } from '../solutions';

const SINGLE_DIGIT_RATES = [2, 3, 4, 6, 7, 8];
const NEAR_ROUND_RATES = [11, 12, 19, 21, 49, 51, 98, 99];

const SETTINGS: readonly (NamedSetting<PartNames> & { unit?: Unit })[] = [
  {
    baseRange: [200, 1200, 100],
    names: { base: 'Whole', part: 'Part' },
    buildPrompt: ({ rate, base }) => `What is ${rate}% of ${base}?`,
  },
  {
    baseRange: [200, 1500, 100],
    rateRange: [2, 12],
    unit: '$',
    names: { base: 'Booking', part: 'Fee' },
    buildPrompt: ({ rate, base }) =>
      `A website charges a fee of ${rate}% on a booking of $${base}. How much is the fee?`,
  },
  {
    baseRange: [200, 1200, 100],
    rateRange: [2, 21],
    names: { base: 'Parcels', part: 'Late' },
    buildPrompt: ({ rate, base }) => `Of ${base} parcels, ${rate}% arrive late. How many are late?`,
  },
  {
    baseRange: [200, 1200, 100],
    rateRange: [11, 51],
    names: { base: 'All votes', part: 'Won' },
    buildPrompt: ({ rate, base }) =>
      `A candidate wins ${rate}% of ${base} votes. How many votes is that?`,
  },
  {
    baseRange: [200, 1200, 100],
    rateRange: [98, 99],
    names: { base: 'Bulbs', part: 'Pass' },
    buildPrompt: ({ rate, base }) =>
      `A factory tests ${base} bulbs, and ${rate}% pass. How many pass?`,
  },
];

export const partFromOnePercentTemplate: QuestionTemplate<RateParameters> = {
  id: 'partFromOnePercent',
  levels: [2, 3],
  lessonId: 'onePercent',
  sampleParameters: (context) =>
    sampleRateParameters(context, SETTINGS, {
      rates: context.level === 2 ? SINGLE_DIGIT_RATES : NEAR_ROUND_RATES,
    }),
  buildContent(parameters) {
    const { names, unit, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base } = amounts;
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      ...solvePart(amounts, names, unit),
      mistake: {
        value: computePart(1, base),
        message: `That is only 1% of ${base}, not ${rate}%.`,
      },
    });
  },
};
