import Fraction from 'fraction.js';

import { computeProduct } from './counting';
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

export function reduceShare(share: Share): Share {
  const { n, d } = toChance(share);
  return { count: Number(n), totalCount: Number(d) };
}

/** The product is not reduced. */
export function multiplyShares(factors: readonly Share[]): Share {
  return {
    count: computeProduct(factors.map(({ count }) => count)),
    totalCount: computeProduct(factors.map(({ totalCount }) => totalCount)),
  };
}
