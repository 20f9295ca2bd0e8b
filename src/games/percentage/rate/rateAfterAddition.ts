import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeAmounts, computePart, computeRate } from '../amounts';
import { createBlock, createPartScale } from '../bars/blockScale';
import { createBarFigure } from '../bars/labels';
import { buildPartFigure } from '../bars/singleBars';
import { sampleRateParameters, type RateParameters } from '../parameters';
import { createIntegerContent } from '../questionContent';
import { getSetting, type NamedSetting, type PartNames } from '../settings';
import { solveRate } from './rateSolution';

const RATES = [40, 45, 55, 60, 65, 70, 75, 80, 85, 90];
const MIN_ADDED_COUNT = 3;
const MAX_ADDED_COUNT = 12;

/** `rate` and `base` include the added attempts, all of which succeed. */
interface AdditionParameters extends RateParameters {
  addedCount: number;
}

const SETTINGS: readonly NamedSetting<
  PartNames,
  Record<'oldPart' | 'oldBase' | 'addedCount', number>
>[] = [
  {
    baseRange: [20, 80, 10],
    names: { base: 'All shots', part: 'Hits' },
    buildPrompt: ({ oldPart, oldBase, addedCount }) =>
      `You hit ${oldPart} of your first ${oldBase} shots, then hit all of the next ${addedCount}. What percentage of your shots did you hit?`,
  },
  {
    baseRange: [20, 60, 10],
    names: { base: 'All games', part: 'Won' },
    buildPrompt: ({ oldPart, oldBase, addedCount }) =>
      `A team wins ${oldPart} of its first ${oldBase} games, then wins the next ${addedCount}. What percentage of its games has it won?`,
  },
  {
    baseRange: [40, 200, 20],
    names: { base: 'All reviews', part: 'Good' },
    buildPrompt: ({ oldPart, oldBase, addedCount }) =>
      `A café has ${oldPart} good reviews out of ${oldBase}, then gets ${addedCount} more, all good. What percentage of its reviews are good now?`,
  },
];

function buildAdditionFigure({ rate, base, addedCount }: AdditionParameters, names: PartNames) {
  const part = computePart(rate, base);
  const { bars, caption } = buildPartFigure(createPartScale(rate, base), names, 'part');
  const additionBar = {
    label: `${names.part}: ${part - addedCount}, then ${addedCount} more`,
    segments: [
      createBlock(part - addedCount, 'tinted'),
      createBlock(addedCount, 'tinted'),
      createBlock(base - part, 'outlined'),
    ],
  };
  return createBarFigure([additionBar, ...bars], caption);
}

export const rateAfterAdditionTemplate: QuestionTemplate<AdditionParameters> = {
  id: 'rateAfterAddition',
  levels: [3],
  lessonId: 'groups',
  sampleParameters(context) {
    const parameters = sampleRateParameters(context, SETTINGS, { rates: RATES });
    const maxCount = Math.min(MAX_ADDED_COUNT, computeAmounts(parameters).part / 2);
    return {
      ...parameters,
      addedCount: sampleInteger(context.randomSource, MIN_ADDED_COUNT, maxCount),
    };
  },
  buildContent(parameters) {
    const { names, buildPrompt } = getSetting(SETTINGS, parameters);
    const { rate, base, addedCount } = parameters;
    const part = computePart(rate, base);
    const oldPart = part - addedCount;
    const oldBase = base - addedCount;
    return createIntegerContent({
      prompt: buildPrompt({ oldPart, oldBase, addedCount }),
      ...solveRate(rate, base, names, [
        `The part grows: ${oldPart} + ${addedCount} = ${part}.`,
        `The whole grows too: ${oldBase} + ${addedCount} = ${base}.`,
      ]),
      figure: buildAdditionFigure(parameters, names),
      mistake: {
        value: computeRate(part, oldBase),
        message: `That compares with the first ${oldBase}, but the whole has grown to ${base}.`,
      },
    });
  },
};
