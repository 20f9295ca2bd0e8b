import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting, type PartNames } from '../settings';
import { solvePart } from '../solutions';

const SETTINGS: readonly NamedSetting<PartNames>[] = [
  {
    baseRange: [20, 400, 4],
    names: { base: 'Whole', part: 'Part' },
    buildPrompt: ({ rate, base }) => `What is ${rate}% of ${base}?`,
  },
  {
    baseRange: [120, 600, 20],
    names: { base: 'Pupils', part: 'Walk' },
    buildPrompt: ({ rate, base }) =>
      `A school has ${base} pupils, and ${rate}% of them walk to school. How many walk?`,
  },
  {
    baseRange: [40, 400, 10],
    names: { base: 'Asked', part: 'Said yes' },
    buildPrompt: ({ rate, base }) =>
      `In a survey of ${base} people, ${rate}% said yes. How many said yes?`,
  },
  {
    baseRange: [20, 160, 2],
    rateRange: [25, 95],
    names: { base: 'Seeds', part: 'Sprout' },
    buildPrompt: ({ rate, base }) =>
      `You sow ${base} seeds, and ${rate}% of them sprout. How many sprout?`,
  },
];

export const partOfBaseTemplate: QuestionTemplate<RateParameters> = {
  id: 'partOfBase',
  levels: [1, 2, 3],
  lessonId: 'parts',
  sampleParameters: (context) => sampleRateParameters(context, SETTINGS),
  buildContent(parameters) {
    const { names, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base } = amounts;
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      ...solvePart(amounts, names),
      mistake: {
        value: base - rate,
        message: `That is ${base} − ${rate}, not ${rate}% of ${base}.`,
      },
    });
  },
};
