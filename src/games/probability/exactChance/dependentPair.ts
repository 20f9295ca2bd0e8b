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
    correct: { count: targetCount * (targetCount - 1), totalCount: itemCount * (itemCount - 1) },
    mistaken: { count: targetCount ** 2, totalCount: itemCount ** 2 },
  };
}

export const dependentPairTemplate: QuestionTemplate<ChanceParameters<KindCounts>> = {
  id: 'dependentPair',
  levels: [3],
  lessonId: 'withoutReplacement',
  sampleParameters: (context) =>
    sampleChanceParameters(context, DRAW_SETTINGS, computeChances, () =>
      samplePairCounts(context.randomSource, 2),
    ),
  buildContent({ presentation, ...numbers }) {
    const { targetCount, otherCount } = numbers;
    const itemCount = targetCount + otherCount;
    const setting = getElement(DRAW_SETTINGS, presentation.settingIndex);
    const [kind] = setting.kinds;
    const chances = computeChances(numbers);
    const firstChanceText = `${targetCount}/${itemCount}`;
    const secondChanceText = `${targetCount - 1}/${itemCount - 1}`;
    const product = `${firstChanceText} × ${secondChanceText} = ${formatReducedProportion(chances.correct)}`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${describeCollection(setting, [targetCount, otherCount])} ${describePicks(setting, 2)} What is the chance both are ${kind}?`,
      explanation: `The first ${kind} ${setting.noun} leaves one fewer, so multiply: ${product}.`,
      steps: [
        `The first ${setting.noun} is ${kind} with chance ${firstChanceText}.`,
        `That leaves ${targetCount - 1} ${kind} among ${itemCount - 1}: ${secondChanceText}.`,
        `Multiply along the path: ${product}.`,
      ],
      figure: {
        ...buildPairTree(setting, numbers, { markedTargetCount: 2, isReplaced: false }),
        description: `A tree of two picks, with the path of ${kind} at ${firstChanceText}, then ${kind} at ${secondChanceText}, marked.`,
      },
      mistakeMessage: `That is the chance if the same ${setting.noun} could come up twice.`,
    });
  },
};
