import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting, type PartNames } from '../settings';
import { solveRate } from './rateSolution';

const SETTINGS: readonly NamedSetting<PartNames>[] = [
  {
    baseRange: [20, 400, 4],
    names: { base: 'Whole', part: 'Part' },
    buildPrompt: ({ base, part }) => `What percentage of ${base} is ${part}?`,
  },
  {
    baseRange: [20, 120, 4],
    rateRange: [25, 95],
    names: { base: 'All marks', part: 'Your score' },
    buildPrompt: ({ base, part }) =>
      `A test is marked out of ${base}, and you score ${part}. What percentage is that?`,
  },
  {
    baseRange: [40, 360, 10],
    names: { base: 'Rooms', part: 'Booked' },
    buildPrompt: ({ base, part }) =>
      `A hotel has ${base} rooms, and ${part} are booked. What percentage are booked?`,
  },
  {
    baseRange: [40, 300, 10],
    names: { base: 'Trees', part: 'Oaks' },
    buildPrompt: ({ base, part }) =>
      `Of the ${base} trees in a park, ${part} are oaks. What percentage are oaks?`,
  },
];

export const rateFromPartTemplate: QuestionTemplate<RateParameters> = {
  id: 'rateFromPart',
  levels: [1, 2, 3],
  lessonId: 'rates',
  sampleParameters: (context) => sampleRateParameters(context, SETTINGS),
  buildContent(parameters) {
    const { names, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base, part } = amounts;
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      ...solveRate(rate, base, names),
      mistake: {
        value: base / part,
        message: `That is ${base} ÷ ${part}, which is the wrong way round.`,
      },
    });
  },
};
