import Fraction from 'fraction.js';

import type { Share } from './parameters';

export function computeComplement(chance: Fraction): Fraction {
  return chance.neg().add(1);
}

export function toChance({ count, totalCount }: Share): Fraction {
  return new Fraction(count, totalCount);
}

export function computeComplementShare({ count, totalCount }: Share): Share {
  return { count: totalCount - count, totalCount };
}
