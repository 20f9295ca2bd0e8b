import type { QuestionTemplate } from '../../templates';
import { computeAmounts } from '../amounts';
import { createPartScale } from '../bars/blockScale';
import { buildDecreaseFigure } from '../bars/singleBars';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting } from '../settings';
import { describeRate } from '../steps/rateSteps';

const SETTINGS: readonly NamedSetting[] = [
  {
    baseRange: [40, 200, 10],
    names: { base: 'Guests', part: 'Went home', result: 'Stayed' },
    buildPrompt: ({ base, part }) =>
      `Of ${base} guests, ${part} went home. What percentage stayed?`,
  },
  {
    baseRange: [40, 400, 10],
    rateRange: [5, 40],
    names: { base: 'Trains', part: 'Ran late', result: 'Ran on time' },
    buildPrompt: ({ base, part }) =>
      `Of ${base} trains, ${part} ran late and the rest ran on time. What percentage ran on time?`,
  },
  {
    baseRange: [40, 300, 10],
    rateRange: [5, 70],
    names: { base: 'Learners', part: 'Failed', result: 'Passed' },
    buildPrompt: ({ base, part }) =>
      `Of ${base} learners who took a driving test, ${part} failed. What percentage passed?`,
  },
];

export const complementRateTemplate: QuestionTemplate<RateParameters> = {
  id: 'complementRate',
  levels: [2],
  lessonId: 'rates',
  sampleParameters: (context) => sampleRateParameters(context, SETTINGS),
  buildContent(parameters) {
    const { names, buildPrompt } = getSetting(SETTINGS, parameters);
    const amounts = computeAmounts(parameters);
    const { rate, base, part } = amounts;
    const subtraction = `100% − ${rate}% = ${100 - rate}%`;
    const resultVerb = names.result.toLowerCase();
    return createIntegerContent({
      prompt: buildPrompt(amounts),
      answer: 100 - rate,
      unit: '%',
      explanation: `${part} is ${rate}% of ${base}, so ${subtraction} ${resultVerb}.`,
      steps: [`${describeRate(rate, base)}.`, `The rest ${resultVerb}: ${subtraction}.`],
      figure: buildDecreaseFigure(createPartScale(rate, base), names, 'result'),
      mistake: {
        value: rate,
        message: `That is the share that ${names.part.toLowerCase()}, not the share that ${resultVerb}.`,
      },
    });
  },
};
