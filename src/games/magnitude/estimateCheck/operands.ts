import type Fraction from 'fraction.js';

import { sampleElement, sampleInteger, type RandomSource } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import { roundToSignificantDigits, shiftPoint } from '../decimals';
import { formatProse } from '../notation';
import { sampleDigit } from '../parameters';

/** A number such as 390, with the one-digit value that a player rounds it to, 400. */
interface Operand {
  exact: Fraction;
  rounded: Fraction;
}

/** Draws 19, 21, 29, … or 91, times 10^`exponent`. */
export function sampleScaledOperand(randomSource: RandomSource, exponent: number): Operand {
  const multipleOfTen = 10 * sampleDigit(randomSource);
  const offset = sampleElement(randomSource, [-1, 1]);
  return {
    exact: shiftPoint(multipleOfTen + offset, exponent),
    rounded: shiftPoint(multipleOfTen, exponent),
  };
}

export function sampleOperand({ randomSource, level }: TemplateContext): Operand {
  return sampleScaledOperand(randomSource, sampleInteger(randomSource, 0, level - 1));
}

/** Gives `600 ÷ 30 = 20`, or `800 ÷ 30 is about 27`. The quotient must be at least 1. */
export function describeQuotient(dividend: Fraction, divisor: Fraction): string {
  const quotient = dividend.div(divisor);
  const roundedQuotient = roundToSignificantDigits(quotient, 2);
  const relation = roundedQuotient.equals(quotient) ? '=' : 'is about';
  return `${formatProse(dividend)} ÷ ${formatProse(divisor)} ${relation} ${formatProse(roundedQuotient)}`;
}
