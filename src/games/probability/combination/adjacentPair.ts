import { getElement } from '../../../utils/arrays';
import { formatNumber } from '../../../utils/numberFormat';
import { sampleIndex, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { computeFactorial, countPermutations } from '../counting';
import { formatFallingProduct } from '../notation';
import { capitalizeText } from '../wording';
import { buildCountContent, buildPositionFigure, listFallingPositions } from './content';

const SETTINGS = [
  { task: 'people line up for a photo', pair: ['bride', 'groom'] },
  { task: 'books stand on a shelf', pair: ['atlas', 'diary'] },
  { task: 'acts appear in a show', pair: ['singer', 'juggler'] },
] as const;

type Pair = readonly [string, string];

export const adjacentPairTemplate: QuestionTemplate<{
  itemCount: number;
  isAdjacent: boolean;
  presentation: { settingIndex: number };
}> = {
  id: 'adjacentPair',
  levels: [3, 4],
  lessonId: 'togetherOrApart',
  sampleParameters: ({ randomSource, level }) => ({
    itemCount: sampleInteger(randomSource, 4, 7),
    isAdjacent: level === 3,
    presentation: { settingIndex: sampleIndex(randomSource, SETTINGS) },
  }),
  buildContent({ itemCount, isAdjacent, presentation }) {
    const { task, pair } = getElement(SETTINGS, presentation.settingIndex);
    return buildCountContent({
      prompt: `In how many orders can ${itemCount} ${task} if two of them, the ${pair[0]} and the ${pair[1]}, must ${isAdjacent ? '' : 'not '}be next to each other?`,
      ...(isAdjacent ? solveAdjacent(itemCount, pair) : solveSeparated(itemCount, pair)),
    });
  },
};

function solveAdjacent(itemCount: number, [first, second]: Pair) {
  const blockCount = itemCount - 1;
  const orderCount = computeFactorial(blockCount);
  const equation = `${orderCount} × 2 = ${formatNumber(2 * orderCount)}`;
  return {
    count: 2 * orderCount,
    explanation: `Order them with the pair as one, then let the two swap: ${blockCount}! × 2 = ${equation}.`,
    steps: [
      `Treat the pair as one, which leaves ${blockCount} to order.`,
      `Order those: ${formatFallingProduct(blockCount, blockCount)} = ${orderCount}.`,
      `The two can swap: ${equation}.`,
    ],
    figure: buildPositionFigure(
      [...listFallingPositions(blockCount, blockCount - 1), { label: 'Swap', choiceCount: 2 }],
      { caption: `The pair moves as one of ${blockCount}, and can swap.` },
    ),
    supportFormula: `${blockCount}! × 2`,
    mistake: {
      count: orderCount,
      message: `That misses that the ${first} and the ${second} can swap places.`,
    },
  };
}

function solveSeparated(itemCount: number, [first, second]: Pair) {
  const otherCount = itemCount - 2;
  const gapCount = otherCount + 1;
  const orderCount = computeFactorial(otherCount);
  const gapPairCount = countPermutations(gapCount, 2);
  const count = orderCount * gapPairCount;
  const formula = `${otherCount}! × ${formatFallingProduct(gapCount, 2)}`;
  const gapStep = `The other ${otherCount} leave ${gapCount} gaps, counting both ends.`;
  return {
    count,
    explanation: `Order the other ${otherCount}, then put the two in different gaps: ${formula} = ${formatNumber(count)}.`,
    steps: [
      `Order the others: ${formatFallingProduct(otherCount, otherCount)} = ${orderCount}.`,
      gapStep,
      `The two take different gaps: ${formatFallingProduct(gapCount, 2)} = ${gapPairCount}.`,
      `Multiply: ${orderCount} × ${gapPairCount} = ${formatNumber(count)}.`,
    ],
    figure: buildPositionFigure(
      [
        { label: 'Others', choiceCount: orderCount },
        ...listFallingPositions(gapCount, 2, (index) =>
          capitalizeText(index === 0 ? first : second),
        ),
      ],
      { caption: gapStep },
    ),
    supportFormula: formula,
    mistake: {
      count: computeFactorial(itemCount) - computeFactorial(itemCount - 1),
      message: `That still counts the orders with the ${second} just before the ${first}.`,
    },
  };
}
