import { formatPower } from '../../../utils/numberFormat';
import { sampleInteger } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';
import { createDecimalAnswer, createMistake } from '../answers';
import { isWithinLimits, shiftPoint } from '../decimals';
import {
  describeShift,
  formatFactor,
  formatScientific,
  formatShiftEquation,
  formatValue,
} from '../notation';
import { sampleDigit, sampleExponent, sampleExponentPair, sampleMantissa } from '../parameters';

const ADDED_EXPONENTS_MESSAGE = 'That adds the exponents. Dividing subtracts them.';

export function generateChainedShiftQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const [factorExponent, divisorExponent] = sampleExponentPair(
    context,
    (first, second) => first !== second && isWithinLimits(shiftPoint(mantissa, first - second)),
  );
  const netExponent = factorExponent - divisorExponent;
  return {
    prompt: `What is ${formatScientific(mantissa, factorExponent)} ÷ ${formatPower(10, divisorExponent)}?`,
    answer: createDecimalAnswer(shiftPoint(mantissa, netExponent)),
    explanation: `The point moves ${factorExponent} right and ${divisorExponent} left, so ${describeShift(netExponent)} in all: ${formatShiftEquation(mantissa, netExponent)}.`,
    mistake: createMistake(
      shiftPoint(mantissa, factorExponent + divisorExponent),
      ADDED_EXPONENTS_MESSAGE,
    ),
  };
}

export function generateDivideByDecimalQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const decimalPlaces = sampleInteger(context.randomSource, 1, 3);
  const divisorText = formatFactor(-decimalPlaces);
  return {
    prompt: `What is ${formatValue(mantissa)} ÷ ${divisorText}?`,
    answer: createDecimalAnswer(shiftPoint(mantissa, decimalPlaces)),
    explanation: `Dividing by ${divisorText} is multiplying by ${formatFactor(decimalPlaces)}: ${formatShiftEquation(mantissa, decimalPlaces)}.`,
    mistake: createMistake(
      shiftPoint(mantissa, -decimalPlaces),
      `That multiplies by ${divisorText}. Dividing by it makes the number larger.`,
    ),
  };
}

export function generateScientificProductQuestion(context: TemplateContext): QuestionContent {
  const firstDigit = sampleDigit(context.randomSource);
  const secondDigit = sampleDigit(context.randomSource);
  const digitProduct = firstDigit * secondDigit;
  const [firstExponent, secondExponent] = sampleExponentPair(context, (first, second) =>
    isWithinLimits(shiftPoint(digitProduct, first + second)),
  );
  const exponent = firstExponent + secondExponent;
  return {
    prompt: `What is (${formatScientific(firstDigit, firstExponent)}) × (${formatScientific(secondDigit, secondExponent)})?`,
    answer: createDecimalAnswer(shiftPoint(digitProduct, exponent)),
    explanation: `${firstDigit} × ${secondDigit} = ${digitProduct}, and the exponents add: ${firstExponent} + ${secondExponent} = ${exponent}. That gives ${formatScientific(digitProduct, exponent)}.`,
    mistake: createMistake(
      shiftPoint(digitProduct, firstExponent * secondExponent),
      'That multiplies the exponents. Add them instead.',
    ),
  };
}

export function generateScientificQuotientQuestion(context: TemplateContext): QuestionContent {
  const divisorDigit = sampleDigit(context.randomSource);
  const quotientMantissa = shiftPoint(sampleDigit(context.randomSource), -1);
  const dividendMantissa = quotientMantissa.mul(divisorDigit);
  const [dividendExponent, divisorExponent] = sampleExponentPair(
    context,
    (first, second) => first > second,
  );
  const exponent = dividendExponent - divisorExponent;
  const exponentRatio = dividendExponent / divisorExponent;
  return {
    prompt: `What is (${formatScientific(dividendMantissa, dividendExponent)}) ÷ (${formatScientific(divisorDigit, divisorExponent)})?`,
    answer: createDecimalAnswer(shiftPoint(quotientMantissa, exponent)),
    explanation: `${formatValue(dividendMantissa)} ÷ ${divisorDigit} = ${formatValue(quotientMantissa)}, and the exponents subtract: ${dividendExponent} − ${divisorExponent} = ${exponent}. That gives ${formatScientific(quotientMantissa, exponent)}.`,
    mistake: Number.isInteger(exponentRatio)
      ? createMistake(
          shiftPoint(quotientMantissa, exponentRatio),
          'That divides the exponents. Subtract them instead.',
        )
      : createMistake(
          shiftPoint(quotientMantissa, dividendExponent + divisorExponent),
          ADDED_EXPONENTS_MESSAGE,
        ),
  };
}

export function generateScientificSumQuestion(context: TemplateContext): QuestionContent {
  const mantissa = sampleMantissa(context);
  const exponent = sampleExponent(context);
  const addendDigit = sampleDigit(context.randomSource);
  const exponentGap = sampleInteger(context.randomSource, 1, 2);
  const addendText = formatScientific(addendDigit, exponent - exponentGap);
  const alignedAddend = shiftPoint(addendDigit, -exponentGap);
  const sumMantissa = mantissa.add(alignedAddend);
  return {
    prompt: `What is (${formatScientific(mantissa, exponent)}) + (${addendText})?`,
    answer: createDecimalAnswer(shiftPoint(sumMantissa, exponent)),
    explanation: `${addendText} = ${formatScientific(alignedAddend, exponent)}, and ${formatValue(mantissa)} + ${formatValue(alignedAddend)} = ${formatValue(sumMantissa)}. That gives ${formatScientific(sumMantissa, exponent)}.`,
    mistake: createMistake(
      shiftPoint(mantissa.add(addendDigit), exponent),
      'That adds the numbers in front before the exponents match.',
    ),
  };
}
