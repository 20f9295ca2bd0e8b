import Fraction from 'fraction.js';

import { roundToPercent } from '../../grading';
import { formatPercent, formatPercentRelation } from '../notation';
import type { Proportion } from '../parameters';

// A reduced denominator that divides one of these is at most 12, or gives a short decimal.
const FRIENDLY_DENOMINATORS = [7, 9, 11, 12, 16, 1000];

/** True if `proportion` can be turned into a percentage mentally. */
export function hasMentalPercent({ count, totalCount }: Proportion): boolean {
  return FRIENDLY_DENOMINATORS.some((denominator) => (count * denominator) % totalCount === 0);
}

/** 100 / `denominator`, to the fewest decimal places that keep its multiple correctly rounded. */
function computeUnitPercent(numerator: number, denominator: number, decimalPlaces = 2): Fraction {
  const unitPercent = new Fraction(100, denominator).round(decimalPlaces);
  const estimate = roundToPercent(unitPercent.mul(numerator, 100));
  return estimate.equals(roundToPercent(new Fraction(numerator, denominator)))
    ? unitPercent
    : computeUnitPercent(numerator, denominator, decimalPlaces + 1);
}

/** The quickest way to turn `chance` into a percentage. It states both forms. */
export function buildPercentStep(chance: Fraction): string {
  const numerator = Number(chance.n);
  const denominator = Number(chance.d);
  const fraction = chance.toFraction();
  const relation = formatPercentRelation(chance);

  if (denominator === 100) return `A percentage is out of 100, so ${fraction}${relation}.`;
  if (numerator === 1) return `As a percentage, ${fraction} is 100% ÷ ${denominator}${relation}.`;
  if (100 % denominator === 0) {
    const factor = 100 / denominator;
    return `Multiply top and bottom by ${factor}: ${fraction} = ${numerator * factor}/100 = ${formatPercent(chance)}.`;
  }
  if (!hasMentalPercent({ count: numerator, totalCount: denominator })) {
    return `${fraction} is easiest to leave as a fraction. It is about ${formatPercent(chance)}.`;
  }
  const isOnePartShort = numerator === denominator - 1;
  const unitPercent = computeUnitPercent(isOnePartShort ? 1 : numerator, denominator);
  const unitText = `${unitPercent.toString()}%`;
  const unitRelation = unitPercent.mul(denominator).equals(100) ? 'is' : 'is about';
  const operation = isOnePartShort ? `100% − ${unitText}` : `${numerator} × ${unitText}`;
  return `1/${denominator} ${unitRelation} ${unitText}, so ${fraction} is ${operation}${relation}.`;
}
