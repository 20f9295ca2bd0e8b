import { computeNaiveReversal, type Amounts } from '../amounts';
import type { ChangeNames } from '../settings';

/** The mistake of undoing an increase by subtracting its rate from the result. */
export function buildReversalMistake({ rate, base }: Amounts, names: ChangeNames) {
  const clause = `${rate}% off the ${names.result}, but the ${names.part} was ${rate}% of the ${names.base}`;
  return {
    value: computeNaiveReversal(rate, base),
    message: `That takes ${clause.toLowerCase()}.`,
  };
}
