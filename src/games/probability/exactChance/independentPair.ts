import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate } from '../../templates';
import { formatReducedProportion } from '../notation';
import { DRAW_SETTINGS } from '../settings';
import { describeCollection, describePicks } from '../wording';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';
import { buildPairTree, samplePairCounts, type KindCounts } from './pairDraws';

function computeChances({ targetCount, otherCount }: KindCounts): Chances {
  const itemCount = targetCount + otherCount;
  return {
    correct: { count: targetCount ** 2, totalCount: itemCount ** 2 },
    mistaken: { count: 2 * targetCount, totalCount: itemCount },
  };
}

export const independentPairTemplate: QuestionTemplate<ChanceParameters<KindCounts>> = {
  id: 'independentPair',
  levels: [2],
  lessonId: 'multiplyingChances',
  sampleParameters: (context) =>
    sampleChanceParameters(context, DRAW_SETTINGS, computeChances, () =>
      samplePairCounts(context.randomSource, 1),
    ),
  buildContent({ presentation, ...numbers }) {
    const { targetCount, otherCount } = numbers;
    const setting = getElement(DRAW_SETTINGS, presentation.settingIndex);
    const [kind] = setting.kinds;
    const chances = computeChances(numbers);
    const chanceText = `${targetCount}/${targetCount + otherCount}`;
    const product = `${chanceText} × ${chanceText} = ${formatReducedProportion(chances.correct)}`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${describeCollection(setting, [targetCount, otherCount])} ${describePicks(setting, 2, { isReplaced: true })} What is the chance both are ${kind}?`,
      explanation: `The chance of ${kind} is the same both times, so multiply: ${product}.`,
      steps: [
        `The first ${setting.noun} is ${kind} with chance ${chanceText}.`,
        `Nothing has changed for the second ${setting.noun}: ${chanceText} again.`,
        `Multiply along the path: ${product}.`,
      ],
      figure: {
        ...buildPairTree(setting, numbers, { markedTargetCount: 2, isReplaced: true }),
        description: `A tree of two picks, with the path of ${kind} at ${chanceText}, then ${kind} at ${chanceText}, marked.`,
      },
      mistakeMessage: 'That adds the two chances instead of multiplying them.',
    });
  },
};
