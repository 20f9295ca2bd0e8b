import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createMistake } from '../answers';
import { getLeadingExponent, getNormalMantissa, shiftDigits } from '../decimals';
import { sampleDigit } from '../parameters';
import { buildScientificContent, type ScientificOperands } from './scientificOperands';

const DECIMAL_MANTISSAS = [1.2, 1.5, 2.5, 3.5, 4.5];

export const scientificProductTemplate: QuestionTemplate<ScientificOperands> = {
  id: 'scientificProduct',
  levels: [3, 4],
  lessonId: 'multiplyingPowers',
  sampleParameters({ randomSource, level }) {
    if (level === 3) {
      return {
        first: shiftDigits(sampleDigit(randomSource), sampleInteger(randomSource, 3, 6)),
        second: shiftDigits(sampleDigit(randomSource), sampleInteger(randomSource, 2, 5)),
      };
    }
    const secondExponent = sampleInteger(randomSource, -7, -5);
    const productExponent = sampleElement(randomSource, [-3, -2, -1, 2, 3, 4]);
    return {
      first: shiftDigits(
        sampleElement(randomSource, DECIMAL_MANTISSAS),
        productExponent - secondExponent,
      ),
      second: shiftDigits(sampleDigit(randomSource), secondExponent),
    };
  },
  buildContent({ first, second }) {
    const firstExponent = getLeadingExponent(first);
    const secondExponent = getLeadingExponent(second);
    const mantissa = getNormalMantissa(first) * getNormalMantissa(second);
    return {
      ...buildScientificContent({ first, second }, '×'),
      mistake:
        secondExponent < 0
          ? createMistake(
              shiftDigits(mantissa, firstExponent - secondExponent),
              'That ignores the minus sign of the second exponent.',
            )
          : createMistake(
              shiftDigits(mantissa, firstExponent * secondExponent),
              'That multiplies the exponents. Add them instead.',
            ),
    };
  },
};
