import Fraction from 'fraction.js';

import { computeComplement } from '../chances';
import { computeProduct } from '../counting';
import { formatShare } from '../notation';
import { scaleShare, type Share } from '../parameters';

interface ProductTexts {
  /** Introduces the multiplication. */
  productText: string;
  /** If set, the question asks for the complement of the product, which this names. */
  complementText?: string;
  /** Replaces the arithmetic when the product is 0. */
  zeroReason: string;
}

/** The chance, reason and steps of a question about the product of `factors`, or its complement. */
export function solveProduct(
  factors: readonly Share[],
  { productText, complementText, zeroReason }: ProductTexts,
) {
  const product = new Fraction(
    computeProduct(factors.map(({ count }) => count)),
    computeProduct(factors.map(({ totalCount }) => totalCount)),
  );
  const chance = scaleShare(complementText ? computeComplement(product) : product, 1);
  if (product.equals(0)) return { chance, explanation: zeroReason, steps: [zeroReason] };

  const productStep = `${productText}: ${factors.map(formatShare).join(' × ')} = ${product.toFraction()}`;
  if (!complementText)
    return { chance, explanation: `${productStep}.`, steps: [`${productStep}.`] };
  return {
    chance,
    explanation: `${productStep}, which leaves ${formatShare(chance)}.`,
    steps: [
      `${productStep}.`,
      `${complementText} is the rest: 1 − ${product.toFraction()} = ${formatShare(chance)}.`,
    ],
  };
}
