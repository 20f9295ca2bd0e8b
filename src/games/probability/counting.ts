import Fraction from 'fraction.js';

import { computeProduct, createRange } from '../../utils/arrays';

/** `listFallingFactors(7, 3)` gives 7, 6, 5. */
export function listFallingFactors(itemCount: number, pickCount: number): number[] {
  return createRange(itemCount - pickCount + 1, itemCount).reverse();
}

/** Gives 0 when `pickCount` exceeds `itemCount`. */
export function countPermutations(itemCount: number, pickCount: number): number {
  if (pickCount > itemCount) return 0;
  return computeProduct(listFallingFactors(itemCount, pickCount));
}

export function computeFactorial(value: number): number {
  return countPermutations(value, value);
}

export function countCombinations(itemCount: number, pickCount: number): number {
  return countPermutations(itemCount, pickCount) / computeFactorial(pickCount);
}

/** Counts the multiples of `divisor` from 1 to `maxNumber`. */
export function countMultiples(maxNumber: number, divisor: number): number {
  return Math.floor(maxNumber / divisor);
}

export function computeLeastCommonMultiple(
  first: number | bigint,
  second: number | bigint,
): number {
  return new Fraction(first).lcm(second).valueOf();
}

/** Counts the ordered rolls of two dice that sum to `total`, from 2 to 2 × `sideCount`. */
export function countRollsWithTotal(sideCount: number, total: number): number {
  return sideCount - Math.abs(total - (sideCount + 1));
}

/** Lists `countRollsWithTotal` for each total from `minTotal` to `maxTotal`. */
export function listRollCounts(sideCount: number, minTotal: number, maxTotal: number): number[] {
  return createRange(minTotal, maxTotal).map((total) => countRollsWithTotal(sideCount, total));
}
