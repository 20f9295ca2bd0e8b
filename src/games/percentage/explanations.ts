import Fraction from 'fraction.js';

import { computePart } from './parameters';

export const ADDED_NESTED_RATES_MESSAGE = 'That adds the two rates, but “of” means multiply.';

/** A familiar percentage that divides both `rate` and 100. */
function selectUnitRate(rate: number): number {
  if (100 % rate === 0) return rate;
  return [50, 25, 10].find((unitRate) => rate % unitRate === 0) ?? 5;
}

/** The calculation from a base to its part: `10% of 80 is 8, so 30% is 8 × 3 = 24`. */
export function describePart(rate: number, base: number): string {
  const unitRate = selectUnitRate(rate);
  const unitPart = computePart(unitRate, base);
  if (unitRate === rate) return `${rate}% of ${base} is ${base} ÷ ${100 / rate} = ${unitPart}`;
  return `${unitRate}% of ${base} is ${unitPart}, so ${rate}% is ${unitPart} × ${rate / unitRate} = ${computePart(rate, base)}`;
}

/** The calculation from a part to its base: `30% is 24, so 10% is 24 ÷ 3 = 8 and 100% is 8 × 10 = 80`. */
export function describeBase(rate: number, base: number): string {
  const part = computePart(rate, base);
  const unitRate = selectUnitRate(rate);
  const unitPart = computePart(unitRate, base);
  const unitStep =
    unitRate === rate ? '' : `${unitRate}% is ${part} ÷ ${rate / unitRate} = ${unitPart} and `;
  return `${rate}% is ${part}, so ${unitStep}100% is ${unitPart} × ${100 / unitRate} = ${base}`;
}

/** The calculation from a part and its base to the rate: `24 ÷ 80 = 3/10 = 30%`. */
export function describeRate(rate: number, base: number): string {
  return `${computePart(rate, base)} ÷ ${base} = ${new Fraction(rate, 100).toFraction()} = ${rate}%`;
}
