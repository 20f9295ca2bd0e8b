import { getElement } from '../../../utils/arrays';
import { sampleInteger, type RandomSource } from '../../random';
import { buildShareSegments } from '../chanceBars';
import { toChance } from '../chances';
import {
  formatPercent,
  formatPercentRelation,
  formatShare,
  formatShareEquation,
} from '../notation';
import { scaleShare, SIMPLE_SHARES, type Share } from '../parameters';
import type { Strategy } from './strategyContent';
import type { Comparison } from './strategyParameters';

// Scaled tenths would have too many outcomes to draw one block each.
const BASE_SHARES = SIMPLE_SHARES.filter(({ totalCount }) => totalCount < 10);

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
  const sampleScaledShare = (index: number) =>
    scaleShare(getElement(BASE_SHARES, index), sampleInteger(randomSource, 1, maxFactor));
  const offset = comparison * sampleInteger(randomSource, 1, 2);
  const firstIndex = sampleInteger(
    randomSource,
    Math.max(0, offset),
    BASE_SHARES.length - 1 + Math.min(0, offset),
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
  return {
    description,
    value,
    valueText: formatPercent(value),
    calculation: formatShare(share) + formatPercentRelation(value),
    steps: [`${label}, or ${formatShareEquation(share)}.`],
    bars: [{ label, segments: buildShareSegments(share) }],
  };
}
