import type Fraction from 'fraction.js';

import { formatCount } from '../../../utils/numberFormat';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { createDecimalAnswer, createMistake } from '../answers';
import { countTrailingZeros, isInteger, isWithinLimits, shiftPoint } from '../decimals';
import { describeShift, formatFactor, formatShiftEquation, formatValue } from '../notation';
import { sampleDigit, sampleExponent, sampleExponentPair, sampleMantissa } from '../parameters';

function explainShift(value: Fraction, exponent: number): string {
  const zeroCount = Math.abs(exponent);
  return `${formatFactor(zeroCount)} has ${formatCount(zeroCount, 'zero')}, so the point moves ${describeShift(exponent)}: ${formatShiftEquation(value, exponent)}.`;
}

export function generateMultiplyByPowerQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const exponent = sampleExponent(context);
  const product = shiftPoint(mantissa, exponent);
  return {
    prompt: `What is ${formatValue(mantissa)} × ${formatFactor(exponent)}?`,
    answer: createDecimalAnswer(product),
    explanation: explainShift(mantissa, exponent),
    mistake: isInteger(mantissa)
      ? undefined
      : createMistake(
          product.mul(10),
          'That has one zero too many. The digit after the point takes up one place.',
        ),
  };
}

export function generateDivideByPowerQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  // Level 1 has no decimals.
  const isValidQuotient = context.level === 1 ? isInteger : isWithinLimits;
  const [dividendExponent, divisorExponent] = sampleExponentPair(context, (first, second) =>
    isValidQuotient(shiftPoint(mantissa, first - second)),
  );
  const dividend = shiftPoint(mantissa, dividendExponent);
  return {
    prompt: `What is ${formatValue(dividend)} ÷ ${formatFactor(divisorExponent)}?`,
    answer: createDecimalAnswer(shiftPoint(dividend, -divisorExponent)),
    explanation: explainShift(dividend, -divisorExponent),
    mistake: createMistake(
      shiftPoint(dividend, -countTrailingZeros(dividend)),
      `That just drops the zeros of ${formatValue(dividend)}. Count the zeros of ${formatFactor(divisorExponent)} instead.`,
    ),
  };
}

export function generateMissingFactorQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const exponent = sampleExponent(context);
  const product = shiftPoint(mantissa, exponent);
  return {
    prompt: `${formatValue(mantissa)} times what is ${formatValue(product)}?`,
    answer: createDecimalAnswer(shiftPoint(1, exponent)),
    explanation: `From ${formatValue(mantissa)} to ${formatValue(product)} the point moves ${describeShift(exponent)}, so multiply by ${formatFactor(exponent)}.`,
    mistake: createMistake(
      shiftPoint(1, countTrailingZeros(product)),
      `That counts the zeros of ${formatValue(product)}, not the places the point moves.`,
    ),
  };
}

export function generateRoundProductQuestion(context: TemplateContext): QuestionContent {
  const firstDigit = sampleDigit(context.randomSource);
  const secondDigit = sampleDigit(context.randomSource);
  const firstExponent = sampleExponent(context);
  const secondExponent = sampleExponent(context);
  const digitProduct = firstDigit * secondDigit;
  const zeroCount = firstExponent + secondExponent;
  const product = shiftPoint(digitProduct, zeroCount);
  return {
    prompt: `What is ${formatValue(shiftPoint(firstDigit, firstExponent))} × ${formatValue(shiftPoint(secondDigit, secondExponent))}?`,
    answer: createDecimalAnswer(product),
    explanation: `${firstDigit} × ${secondDigit} = ${digitProduct}, followed by ${firstExponent} + ${secondExponent} = ${zeroCount} zeros: ${formatValue(product)}.`,
    mistake:
      digitProduct % 10 === 0
        ? createMistake(
            product.div(10),
            `That is one zero short. The 0 of ${digitProduct} is extra.`,
          )
        : undefined,
  };
}
