import type Fraction from 'fraction.js';

import { computeSum, createRange } from '../../utils/arrays';
import { formatList } from '../../utils/listFormat';
import { formatPower } from '../../utils/numberFormat';
import { roundToPercent } from '../grading';
import { multiplyProportions, reduceProportion, toChance } from './chances';
import { computeFactorial, countCombinations, listFallingFactors } from './counting';
import type { Proportion } from './parameters';

/** Joins `terms` with equals signs, omitting a term that repeats an earlier one. */
function formatEquation(...terms: string[]): string {
  return [...new Set(terms)].join(' = ');
}

/** Gives `3 + 2 + 1 = 6`, or `3` for a single term. */
export function formatSum(terms: readonly number[]): string {
  return formatEquation(terms.join(' + '), String(computeSum(terms)));
}

/** `formatFallingProduct(7, 3)` gives `7 × 6 × 5`. */
export function formatFallingProduct(itemCount: number, pickCount: number): string {
  return listFallingFactors(itemCount, pickCount).join(' × ');
}

/** `formatCombination(7, 3)` gives `7 × 6 × 5 ÷ 6`. */
export function formatCombination(itemCount: number, pickCount: number): string {
  const productText = formatFallingProduct(itemCount, pickCount);
  return pickCount === 1 ? productText : `${productText} ÷ ${computeFactorial(pickCount)}`;
}

/** `formatCombinationEquation(7, 3)` gives `7 × 6 × 5 ÷ 6 = 35`. */
export function formatCombinationEquation(itemCount: number, pickCount: number): string {
  return formatEquation(
    formatCombination(itemCount, pickCount),
    String(countCombinations(itemCount, pickCount)),
  );
}

/** Gives `(2/3)²`. */
export function formatFractionPower(base: Fraction, exponent: number): string {
  return formatPower(`(${base.toFraction()})`, exponent);
}

export function formatProportion({ count, totalCount }: Proportion): string {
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

/** Gives `2/6 = 1/3`, or `3/8` when the fraction is already reduced. */
export function formatReducedProportion(proportion: Proportion): string {
  return formatEquation(formatProportion(proportion), toChance(proportion).toFraction());
}

/** Gives `6/15 = 2/5 = 40%`. */
export function formatProportionEquation(proportion: Proportion): string {
  return formatReducedProportion(proportion) + formatPercentRelation(toChance(proportion));
}

/** Gives `4`, `4 or 5` or `4 to 6`. */
export function formatRange([min, max]: readonly [number, number]): string {
  return max - min > 1 ? `${min} to ${max}` : formatList(createRange(min, max), 'or');
}

/** Gives `7/9 × 6/8 × 5/7 = 210/504 = 5/12`. A tree shows the unreduced product. */
export function formatProportionProduct(factors: readonly Proportion[]): string {
  return `${factors.map(formatProportion).join(' × ')} = ${formatReducedProportion(multiplyProportions(factors))}`;
}

/** Reduces after each factor: `7/9 × 6/8 = 42/72 = 7/12`, then `7/12 × 5/7 = 35/84 = 5/12`. */
export function buildMultiplicationSteps(
  introduction: string,
  factors: readonly Proportion[],
): string[] {
  return factors.slice(1).map((factor, index) => {
    const product = multiplyProportions(factors.slice(0, index + 1));
    const terms = [index === 0 ? product : reduceProportion(product), factor];
    const equation = `${terms.map(formatProportion).join(' × ')} = ${formatReducedProportion(multiplyProportions(terms))}`;
    return `${index === 0 ? introduction : 'Multiply by the next chance'}: ${equation}.`;
  });
}
