import { computeComplementProportion, multiplyProportions, reduceProportion } from '../chances';
import { buildMultiplicationSteps, formatProportion, formatProportionProduct } from '../notation';
import type { Proportion } from '../parameters';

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
  factors: readonly Proportion[],
  { productText, complementText, zeroReason }: ProductTexts,
) {
  const product = reduceProportion(multiplyProportions(factors));
  const chance = complementText ? computeComplementProportion(product) : product;
  if (product.count === 0) return { chance, explanation: zeroReason, steps: [zeroReason] };

  const reason = `${productText}: ${formatProportionProduct(factors)}`;
  const steps = buildMultiplicationSteps(productText, factors);
  if (!complementText) return { chance, explanation: `${reason}.`, steps };
  return {
    chance,
    explanation: `${reason}, which leaves ${formatProportion(chance)}.`,
    steps: [
      ...steps,
      `${complementText} is the rest: 1 − ${formatProportion(product)} = ${formatProportion(chance)}.`,
    ],
  };
}
