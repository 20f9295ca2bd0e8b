import { computeComplementShare, multiplyShares, reduceShare } from '../chances';
import { buildMultiplicationSteps, formatShare, formatShareProduct } from '../notation';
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
  const product = reduceShare(multiplyShares(factors));
  const chance = complementText ? computeComplementShare(product) : product;
  if (product.count === 0) return { chance, explanation: zeroReason, steps: [zeroReason] };

  const reason = `${productText}: ${formatShareProduct(factors)}`;
  const steps = buildMultiplicationSteps(productText, factors);
  if (!complementText) return { chance, explanation: `${reason}.`, steps };
  return {
    chance,
    explanation: `${reason}, which leaves ${formatShare(chance)}.`,
    steps: [
      ...steps,
      `${complementText} is the rest: 1 − ${formatShare(product)} = ${formatShare(chance)}.`,
    ],
  };
}
