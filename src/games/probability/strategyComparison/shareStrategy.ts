import { getElement } from '../../../utils/arrays';
import { sampleInteger, type RandomSource } from '../../random';
import { buildShareSegments } from '../chanceBars';
import { toChance } from '../chances';
import { formatPercent, formatPercentRelation, formatReducedShare, formatShare } from '../notation';
import type { Share } from '../parameters';
import type { Strategy } from './strategyContent';
import type { Comparison } from './strategyParameters';

// In ascending order, so that neighbours are close.
const SIMPLE_SHARES = [
  [1, 5],
  [1, 4],
  [1, 3],
  [2, 5],
  [1, 2],
  [3, 5],
  [2, 3],
  [3, 4],
] as const;

export interface SharePair {
  first: Share;
  second: Share;
}

/** Draws two close shares that give `comparison`, each a simple one scaled by up to `maxFactor`. */
export function sampleSharePair(
  randomSource: RandomSource,
  comparison: Comparison,
  maxFactor: number,
): SharePair {
  function sampleScaledShare(index: number): Share {
    const [count, totalCount] = getElement(SIMPLE_SHARES, index);
    const factor = sampleInteger(randomSource, 1, maxFactor);
    return { count: count * factor, totalCount: totalCount * factor };
  }

  const offset = comparison * sampleInteger(randomSource, 1, 2);
  const firstIndex = sampleInteger(
    randomSource,
    Math.max(0, offset),
    SIMPLE_SHARES.length - 1 + Math.min(0, offset),
  );
  return { first: sampleScaledShare(firstIndex), second: sampleScaledShare(firstIndex - offset) };
}

interface ShareText {
  description: string;
  /** Says where `share` comes from. */
  label: string;
}

export function buildShareStrategy(share: Share, { description, label }: ShareText): Strategy {
  const value = toChance(share);
  const relation = formatPercentRelation(value);
  return {
    description,
    value,
    valueText: formatPercent(value),
    calculation: `${formatShare(share)}${relation}`,
    steps: [`${label}, or ${formatReducedShare(share)}${relation}.`],
    bars: [{ label, segments: buildShareSegments(share) }],
  };
}
