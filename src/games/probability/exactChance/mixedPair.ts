import { getElement } from '../../../utils/arrays';
import type { QuestionTemplate } from '../../templates';
import { formatReducedProportion, formatProportion } from '../notation';
import { DRAW_SETTINGS } from '../settings';
import { capitalizeText, describeCollection, describePicks } from '../wording';
import {
  buildChanceContent,
  sampleChanceParameters,
  type ChanceParameters,
  type Chances,
} from './chanceContent';
import { buildPairTree, samplePairCounts, type KindCounts } from './pairDraws';

function computeChances({ targetCount, otherCount }: KindCounts): Chances {
  const itemCount = targetCount + otherCount;
  const totalCount = itemCount * (itemCount - 1);
  return {
    correct: { count: 2 * targetCount * otherCount, totalCount },
    mistaken: { count: targetCount * otherCount, totalCount },
  };
}

export const mixedPairTemplate: QuestionTemplate<ChanceParameters<KindCounts>> = {
  id: 'mixedPair',
  levels: [4],
  lessonId: 'withoutReplacement',
  sampleParameters: (context) =>
    sampleChanceParameters(context, DRAW_SETTINGS, computeChances, () =>
      samplePairCounts(context.randomSource, 2),
    ),
  buildContent({ presentation, ...numbers }) {
    const { targetCount, otherCount } = numbers;
    const itemCount = targetCount + otherCount;
    const setting = getElement(DRAW_SETTINGS, presentation.settingIndex);
    const [kind, otherKind] = setting.kinds;
    const chances = computeChances(numbers);
    const pathChanceText = formatProportion(chances.mistaken);
    const sum = `${pathChanceText} + ${pathChanceText} = ${formatReducedProportion(chances.correct)}`;
    return buildChanceContent(chances, presentation.format, {
      prompt: `${describeCollection(setting, [targetCount, otherCount])} ${describePicks(setting, 2)} What is the chance of one of each?`,
      explanation: `Either kind can come first, so add both paths: ${sum}.`,
      steps: [
        `${capitalizeText(kind)}, then ${otherKind}: ${targetCount}/${itemCount} × ${otherCount}/${itemCount - 1} = ${pathChanceText}.`,
        `${capitalizeText(otherKind)}, then ${kind}: ${otherCount}/${itemCount} × ${targetCount}/${itemCount - 1} = ${pathChanceText}.`,
        `Add the two paths: ${sum}.`,
      ],
      figure: {
        ...buildPairTree(setting, numbers, { markedTargetCount: 1, isReplaced: false }),
        description: `A tree of two picks, with the two mixed paths marked, each with chance ${pathChanceText}.`,
      },
      mistakeMessage: `That counts one order only. Either ${kind} or ${otherKind} can come first.`,
    });
  },
};
