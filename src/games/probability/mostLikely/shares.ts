import { countMatches, getElement } from '../../../utils/arrays';
import type { BarFigure } from '../../figures/bar';
import {
  sampleElement,
  sampleElements,
  sampleInteger,
  sampleUntil,
  type RandomSource,
} from '../../random';
import { buildShareSegments } from '../chanceBars';
import { toChance } from '../chances';
import { formatPercentRelation, formatReduction, formatShare } from '../notation';
import type { Share } from '../parameters';
import { buildRankingAnswer, findUniqueMaxIndex } from './ranking';

// Ascending. Each has a percentage that is easy to recall.
const SIMPLE_SHARES = [
  [1, 10],
  [1, 5],
  [1, 4],
  [3, 10],
  [1, 3],
  [2, 5],
  [1, 2],
  [3, 5],
  [2, 3],
  [3, 4],
  [4, 5],
] as const;
const NEIGHBOR_COUNT = 4;
const MAX_TOTAL_COUNT = 30;

function listRatios(shares: readonly Share[]): number[] {
  return shares.map(({ count, totalCount }) => count / totalCount);
}

/** Three close shares. The largest is no more likely to have the largest `count` than another. */
export function sampleCloseShares(randomSource: RandomSource): Share[] {
  const countRank = sampleElement(randomSource, [0, 0, 1, 1, 1, 2, 2, 2]);
  const startIndex = sampleInteger(randomSource, 0, SIMPLE_SHARES.length - NEIGHBOR_COUNT);
  const neighbors = SIMPLE_SHARES.slice(startIndex, startIndex + NEIGHBOR_COUNT);
  return sampleUntil(
    () =>
      sampleElements(randomSource, neighbors, 3).map(([numerator, denominator]) => {
        const factor = sampleInteger(randomSource, 2, Math.floor(MAX_TOTAL_COUNT / denominator));
        return { count: numerator * factor, totalCount: denominator * factor };
      }),
    (shares) => {
      const counts = shares.map(({ count }) => count);
      const bestCount = getElement(counts, findUniqueMaxIndex(listRatios(shares)));
      return (
        new Set(counts).size === 3 &&
        countMatches(counts, (count) => count > bestCount) === countRank
      );
    },
  );
}

/** Gives `6/15 = 2/5 = 40%`. */
export function formatShareEquation(share: Share): string {
  return formatReduction(share.count, share.totalCount) + formatPercentRelation(toChance(share));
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
