import { getElement } from '../../../utils/arrays';
import type { BarFigure } from '../../figures/bar';
import {
  sampleElement,
  sampleElements,
  sampleInteger,
  sampleUntil,
  shuffleElements,
  type RandomSource,
} from '../../random';
import { buildProportionSegments } from '../chanceBars';
import { toChance } from '../chances';
import { formatPercentRelation, formatProportion } from '../notation';
import { scaleProportion, SIMPLE_PROPORTIONS, type Proportion } from '../parameters';
import { buildRankingAnswer, findUniqueMaxIndex } from './ranking';

const NEIGHBOR_COUNT = 4;
// Each range holds a multiple of every denominator.
const TOTAL_RANGES = [
  { min: 4, max: 10 },
  { min: 12, max: 20 },
  { min: 24, max: 30 },
];

function listRatios(proportions: readonly Proportion[]): number[] {
  return proportions.map(({ count, totalCount }) => count / totalCount);
}

function isAscending(values: readonly number[]): boolean {
  return values.slice(1).every((value, index) => value > getElement(values, index));
}

/**
 * Three close proportions. A larger total always has more successes and more failures, so neither count
 * alone reveals the largest proportion.
 */
export function sampleCloseProportions(randomSource: RandomSource): Proportion[] {
  const bestIndex = sampleElement(randomSource, [0, 0, 0, 1, 1, 1, 1, 2, 2, 2]);
  const startIndex = sampleInteger(randomSource, 0, SIMPLE_PROPORTIONS.length - NEIGHBOR_COUNT);
  const neighbors = SIMPLE_PROPORTIONS.slice(startIndex, startIndex + NEIGHBOR_COUNT);
  const ascendingProportions = sampleUntil(
    () =>
      sampleElements(randomSource, neighbors, 3).map((proportion, index) => {
        const { min, max } = getElement(TOTAL_RANGES, index);
        const factor = sampleInteger(
          randomSource,
          Math.ceil(min / proportion.totalCount),
          Math.floor(max / proportion.totalCount),
        );
        return scaleProportion(proportion, factor);
      }),
    (proportions) =>
      findUniqueMaxIndex(listRatios(proportions)) === bestIndex &&
      isAscending(proportions.map(({ count }) => count)) &&
      isAscending(proportions.map(({ count, totalCount }) => totalCount - count)),
  );
  return shuffleElements(randomSource, ascendingProportions);
}

/** The parts of a question that asks which of `proportions`, named by `choices`, is the largest. */
export function buildProportionRanking(
  choices: readonly string[],
  proportions: readonly Proportion[],
) {
  const ratios = listRatios(proportions);
  const answer = buildRankingAnswer(choices, ratios);
  const bestProportion = getElement(proportions, findUniqueMaxIndex(ratios));
  const figure: BarFigure = {
    kind: 'bar',
    description: `Of three bars of equal length, the one for ${answer.value} is filled furthest.`,
    bars: proportions.map((proportion, index) => ({
      label: getElement(choices, index),
      valueLabel: formatProportion(proportion) + formatPercentRelation(toChance(proportion)),
      isEmphasized: proportion === bestProportion,
      segments: buildProportionSegments(
        proportion,
        proportion === bestProportion ? 'solid' : 'tinted',
      ),
    })),
  };
  const largestCountChoice = getElement(
    choices,
    findUniqueMaxIndex(proportions.map(({ count }) => count)),
  );
  return { answer, figure, bestProportion, largestCountChoice };
}
