import Fraction from 'fraction.js';

import { computeProduct } from '../../utils/arrays';
import type { Proportion } from './parameters';

export function computeComplement(chance: Fraction): Fraction {
  return chance.neg().add(1);
}

export function toChance({ count, totalCount }: Proportion): Fraction {
  return new Fraction(count, totalCount);
}

export function computeComplementProportion({ count, totalCount }: Proportion): Proportion {
  return { count: totalCount - count, totalCount };
}

export function reduceProportion(proportion: Proportion): Proportion {
  const { n, d } = toChance(proportion);
  return { count: Number(n), totalCount: Number(d) };
}

/** The product is not reduced. */
export function multiplyProportions(factors: readonly Proportion[]): Proportion {
  return {
    count: computeProduct(factors.map(({ count }) => count)),
    totalCount: computeProduct(factors.map(({ totalCount }) => totalCount)),
  };
}
