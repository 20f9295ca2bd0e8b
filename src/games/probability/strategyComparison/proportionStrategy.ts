import { getElement } from '../../../utils/arrays';
import { sampleInteger, type RandomSource } from '../../random';
import { buildProportionSegments } from '../chanceBars';
import { toChance } from '../chances';
import {
  formatPercent,
  formatPercentRelation,
  formatProportion,
  formatProportionEquation,
} from '../notation';
import { scaleProportion, SIMPLE_PROPORTIONS, type Proportion } from '../parameters';
import type { Strategy } from './strategyContent';
import type { Comparison } from './strategyParameters';

// Scaled tenths would have too many outcomes to draw one block each.
const BASE_PROPORTIONS = SIMPLE_PROPORTIONS.filter(({ totalCount }) => totalCount < 10);

export interface ProportionPair {
  first: Proportion;
  second: Proportion;
}

/** Draws two close proportions that give `comparison`, each a simple one scaled by up to `maxFactor`. */
export function sampleProportionPair(
  randomSource: RandomSource,
  comparison: Comparison,
  maxFactor: number,
): ProportionPair {
  const sampleScaledProportion = (index: number) =>
    scaleProportion(getElement(BASE_PROPORTIONS, index), sampleInteger(randomSource, 1, maxFactor));
  const offset = comparison * sampleInteger(randomSource, 1, 2);
  const firstIndex = sampleInteger(
    randomSource,
    Math.max(0, offset),
    BASE_PROPORTIONS.length - 1 + Math.min(0, offset),
  );
  return {
    first: sampleScaledProportion(firstIndex),
    second: sampleScaledProportion(firstIndex - offset),
  };
}

interface ProportionText {
  description: string;
  /** Says where `proportion` comes from. */
  label: string;
}

export function buildProportionStrategy(
  proportion: Proportion,
  { description, label }: ProportionText,
): Strategy {
  const value = toChance(proportion);
  return {
    description,
    value,
    valueText: formatPercent(value),
    calculation: formatProportion(proportion) + formatPercentRelation(value),
    steps: [`${label}, or ${formatProportionEquation(proportion)}.`],
    bars: [{ label, segments: buildProportionSegments(proportion) }],
  };
}
