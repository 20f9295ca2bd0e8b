import { createRange, getElement } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleElements, sampleInteger } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { createDecimalAnswer, createMistake } from '../answers';
import { countTrailingZeros, shiftPoint } from '../decimals';
import { describeShift, formatScaled, formatShiftEquation, formatValue } from '../notation';
import { sampleDigit, sampleExponent, sampleMantissa } from '../parameters';
import { SCALE_EXPONENT_STEP, sampleScale, sampleScalePair } from '../scales';

export function generateWordsToDigitsQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const scale = sampleScale(context);
  const value = shiftPoint(mantissa, scale.exponent);
  return {
    prompt: `Write ${formatScaled(mantissa, scale)} as a number.`,
    answer: createDecimalAnswer(value),
    explanation: `A ${scale.word} has ${scale.exponent} zeros, so ${formatShiftEquation(mantissa, scale.exponent)}.`,
    mistake: createMistake(
      shiftPoint(value, -SCALE_EXPONENT_STEP),
      'That is 1,000 times too small: one group of three digits short.',
    ),
  };
}

export function generateDigitsToScaleQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const scale = sampleScale(context);
  const targetScale = sampleScale(context, ({ exponent }) => exponent <= scale.exponent);
  const value = shiftPoint(mantissa, scale.exponent);
  return {
    prompt: `${formatValue(value)} is exactly how many ${targetScale.word}s?`,
    answer: createDecimalAnswer(shiftPoint(value, -targetScale.exponent)),
    unit: targetScale.word,
    explanation: `Divide by a ${targetScale.word}: ${formatShiftEquation(value, -targetScale.exponent)}.`,
    mistake:
      scale === targetScale
        ? undefined
        : createMistake(mantissa, `That counts ${scale.word}s, not ${targetScale.word}s.`),
  };
}

export function generateDigitValueQuestion(context: TemplateContext): QuestionContent {
  // Distinct digits make the one in the prompt unambiguous.
  const digits = sampleElements(context.randomSource, createRange(1, 9), 3);
  const zeroCount = sampleExponent(context);
  const digitIndex = sampleInteger(context.randomSource, 0, digits.length - 1);
  const digit = getElement(digits, digitIndex);
  const exponent = zeroCount + digits.length - 1 - digitIndex;
  const fullValue = shiftPoint(Number(digits.join('')), zeroCount);
  const digitValue = shiftPoint(digit, exponent);
  return {
    prompt: `What is the ${digit} worth in ${formatValue(fullValue)}?`,
    answer: createDecimalAnswer(digitValue),
    explanation: `The ${digit} has ${formatCount(exponent, 'digit')} after it, so it is worth ${formatValue(digitValue)}.`,
    mistake: createMistake(shiftPoint(digitValue, -1), 'That is one column too far to the right.'),
  };
}

export function generateFindExponentQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const exponent = sampleExponent(context);
  const value = shiftPoint(mantissa, exponent);
  return {
    prompt: `${formatValue(value)} is ${formatValue(mantissa)} times 10 to what power?`,
    answer: createDecimalAnswer(exponent),
    explanation: `From ${formatValue(mantissa)} to ${formatValue(value)} the point moves ${describeShift(exponent)}, so the power is ${exponent}.`,
    mistake: createMistake(
      countTrailingZeros(value),
      'That counts the zeros at the end, not the places the point moves.',
    ),
  };
}

export function generateComposeScalesQuestion(context: TemplateContext): QuestionContent {
  const { higherScale, lowerScale } = sampleScalePair(context, 2 * SCALE_EXPONENT_STEP);
  const higherCount = sampleDigit(context.randomSource);
  const lowerCount = sampleInteger(context.randomSource, 1, 99);
  const higherValue = shiftPoint(higherCount, higherScale.exponent);
  const lowerValue = shiftPoint(lowerCount, lowerScale.exponent);
  const sum = higherValue.add(lowerValue);
  const paddedGroup = String(lowerCount).padStart(SCALE_EXPONENT_STEP, '0');
  return {
    prompt: `Write ${formatScaled(higherCount, higherScale)} ${formatScaled(lowerCount, lowerScale)} as a number.`,
    answer: createDecimalAnswer(sum),
    explanation: `Add the two parts: ${formatValue(higherValue)} + ${formatValue(lowerValue)} = ${formatValue(sum)}.`,
    mistake: createMistake(
      higherValue.add(lowerValue.mul(10)),
      `That has ${formatScaled(10 * lowerCount, lowerScale)}. The ${lowerScale.word}s group should read ${paddedGroup}.`,
    ),
  };
}
