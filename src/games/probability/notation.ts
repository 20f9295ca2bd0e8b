import Fraction from 'fraction.js';

import { computeSum } from '../../utils/arrays';
import { formatPower } from '../../utils/numberFormat';
import { roundToPercent } from '../grading';
import { listFallingFactors } from './counting';
import type { Share } from './parameters';

/** Joins `terms` with equals signs, omitting a term that repeats an earlier one. */
export function formatEquation(...terms: string[]): string {
  return [...new Set(terms)].join(' = ');
}

/** Gives `2/6 = 1/3`, or `3/8` when the fraction is already reduced. */
export function formatReduction(numerator: number, denominator: number): string {
  return formatEquation(
    `${numerator}/${denominator}`,
    new Fraction(numerator, denominator).toFraction(),
  );
}

/** Gives `3 + 2 + 1 = 6`, or `3` for a single term. */
export function formatSum(terms: readonly number[]): string {
  return formatEquation(terms.join(' + '), String(computeSum(terms)));
}

/** `formatFallingProduct(7, 3)` gives `7 × 6 × 5`. */
export function formatFallingProduct(itemCount: number, pickCount: number): string {
  return listFallingFactors(itemCount, pickCount).join(' × ');
}

/** Gives `(2/3)²`, or `2/3` when `exponent` is 1. */
export function formatFractionPower(base: Fraction, exponent: number): string {
  return exponent === 1 ? base.toFraction() : formatPower(`(${base.toFraction()})`, exponent);
}

export function formatShare({ count, totalCount }: Share): string {
  return `${count}/${totalCount}`;
}

/** Rounds to one decimal place. */
export function formatPercent(chance: Fraction): string {
  return `${roundToPercent(chance).toString()}%`;
}

function isExactPercent(chance: Fraction): boolean {
  return 1000 % Number(chance.d) === 0;
}

/** Gives ` = 37.5%` or ` ≈ 33.3%`. */
export function formatPercentRelation(chance: Fraction): string {
  return ` ${isExactPercent(chance) ? '=' : '≈'} ${formatPercent(chance)}`;
}

export function formatReducedShare({ count, totalCount }: Share): string {
  return formatReduction(count, totalCount);
}
