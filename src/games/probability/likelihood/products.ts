import { computeComplementShare } from '../chances';
import { computeProduct } from '../counting';
import { formatShare } from '../notation';
import type { Share } from '../parameters';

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
  // Unreduced, as in the figure: comparing with half needs no reduction.
  const product = {
    count: computeProduct(factors.map(({ count }) => count)),
    totalCount: computeProduct(factors.map(({ totalCount }) => totalCount)),
  };
  const chance = complementText ? computeComplementShare(product) : product;
  if (product.count === 0) return { chance, explanation: zeroReason, steps: [zeroReason] };

  const productStep = `${productText}: ${factors.map(formatShare).join(' × ')} = ${formatShare(product)}`;
  if (!complementText)
    return { chance, explanation: `${productStep}.`, steps: [`${productStep}.`] };
  return {
    chance,
    explanation: `${productStep}, which leaves ${formatShare(chance)}.`,
    steps: [
      `${productStep}.`,
      `${complementText} is the rest: 1 − ${formatShare(product)} = ${formatShare(chance)}.`,
    ],
  };
}
