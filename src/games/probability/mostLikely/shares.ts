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
import { buildShareSegments } from '../chanceBars';
import { toChance } from '../chances';
import { formatPercentRelation, formatShare } from '../notation';
import { scaleShare, SIMPLE_SHARES, type Share } from '../parameters';
import { buildRankingAnswer, findUniqueMaxIndex } from './ranking';

const NEIGHBOR_COUNT = 4;
// Each range holds a multiple of every denominator.
const TOTAL_RANGES = [
  { min: 4, max: 10 },
  { min: 12, max: 20 },
  { min: 24, max: 30 },
];

function listRatios(shares: readonly Share[]): number[] {
  return shares.map(({ count, totalCount }) => count / totalCount);
}

function isAscending(values: readonly number[]): boolean {
  return values.slice(1).every((value, index) => value > getElement(values, index));
}

/**
 * Three close shares. A larger total always has more successes and more failures, so neither count
 * alone reveals the largest share.
 */
export function sampleCloseShares(randomSource: RandomSource): Share[] {
  const bestIndex = sampleElement(randomSource, [0, 0, 0, 1, 1, 1, 1, 2, 2, 2]);
  const startIndex = sampleInteger(randomSource, 0, SIMPLE_SHARES.length - NEIGHBOR_COUNT);
  const neighbors = SIMPLE_SHARES.slice(startIndex, startIndex + NEIGHBOR_COUNT);
  const ascendingShares = sampleUntil(
    () =>
      sampleElements(randomSource, neighbors, 3).map((share, index) => {
        const { min, max } = getElement(TOTAL_RANGES, index);
        const factor = sampleInteger(
          randomSource,
          Math.ceil(min / share.totalCount),
          Math.floor(max / share.totalCount),
        );
        return scaleShare(share, factor);
      }),
    (shares) =>
      findUniqueMaxIndex(listRatios(shares)) === bestIndex &&
      isAscending(shares.map(({ count }) => count)) &&
      isAscending(shares.map(({ count, totalCount }) => totalCount - count)),
  );
  return shuffleElements(randomSource, ascendingShares);
}

/** The parts of a question that asks which of `shares`, named by `choices`, is the largest. */
export function buildShareRanking(choices: readonly string[], shares: readonly Share[]) {
  const ratios = listRatios(shares);
  const answer = buildRankingAnswer(choices, ratios);
  const bestShare = getElement(shares, findUniqueMaxIndex(ratios));
  const figure: BarFigure = {
    kind: 'bar',
    description: `Of three bars of equal length, the one for ${answer.value} is filled furthest.`,
    bars: shares.map((share, index) => ({
      label: getElement(choices, index),
      valueLabel: formatShare(share) + formatPercentRelation(toChance(share)),
      isEmphasized: share === bestShare,
      segments: buildShareSegments(share, share === bestShare ? 'solid' : 'tinted'),
    })),
  };
  const largestCountChoice = getElement(
    choices,
    findUniqueMaxIndex(shares.map(({ count }) => count)),
  );
  return { answer, figure, bestShare, largestCountChoice };
}
