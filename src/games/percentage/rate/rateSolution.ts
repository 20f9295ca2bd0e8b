import { computePart } from '../amounts';
import { createPartScale } from '../bars/blockScale';
import { buildPartFigure } from '../bars/singleBars';
import type { Solution } from '../questionContent';
import type { PartNames } from '../settings';
import { buildRateSteps, describeRate } from '../steps/rateSteps';

/** `countSteps` find the part and the base, where the prompt does not state them. */
export function solveRate(
  rate: number,
  base: number,
  names: PartNames,
  countSteps: readonly string[] = [],
): Solution {
  const explanation =
    countSteps.length > 0
      ? `The whole is ${base}, and ${computePart(rate, base)} is ${rate}% of ${base}.`
      : `${describeRate(rate, base)}.`;
  return {
    answer: rate,
    unit: '%',
    explanation,
    steps: [...countSteps, ...buildRateSteps(rate, base)],
    figure: buildPartFigure(createPartScale(rate, base), names, 'part'),
  };
}
