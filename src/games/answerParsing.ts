import Fraction from 'fraction.js';

import { formatCount } from '../utils/numberFormat';
import type { ProbabilityFormat, TypedAnswerSpec } from './types';

const MAX_INPUT_LENGTH = 24;
const MAX_EXPONENT = 99;

const INTEGER_PATTERN = /^\d+$/;
const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)(?:e(-?\d+))?$/;
const PERCENT_PATTERN = /^(\d+\.?\d*|\.\d+)(%?)$/;
const FRACTION_PATTERN = /^(\d+)\/(\d+)$/;

const PROBABILITY_FORMAT_MESSAGES: Record<ProbabilityFormat, string> = {
  fraction: 'Enter a fraction of whole numbers, such as 3/8.',
  percent: 'Enter a percentage, such as 37.5.',
  either: 'Enter a fraction such as 3/8, or a percentage such as 37.5.',
};

/** With `isPercent`, `value` is in percentage points. `message` is shown to the player. */
type ParsedAnswer =
  { isValid: true; value: Fraction; isPercent?: boolean } | { isValid: false; message: string };

export function getMaxInputLength(expected: TypedAnswerSpec): number {
  return expected.kind === 'digits' ? expected.value.length : MAX_INPUT_LENGTH;
}

export function describeInputLimit(expected: TypedAnswerSpec): string {
  const noun = expected.kind === 'digits' ? 'digit' : 'character';
  return `Enter at most ${formatCount(getMaxInputLength(expected), noun)}.`;
}

/** Parses `5`, `5.`, `.5` or `5.25` exactly. */
export function parsePlainDecimal(text: string): Fraction {
  const [integerDigits = '', decimalDigits = ''] = text.split('.');
  return new Fraction(BigInt(integerDigits + decimalDigits)).div(
    new Fraction(10).pow(decimalDigits.length),
  );
}

function parseInteger(input: string): ParsedAnswer {
  if (!INTEGER_PATTERN.test(input)) return { isValid: false, message: 'Enter digits only.' };
  return { isValid: true, value: parsePlainDecimal(input) };
}

function parseDecimal(input: string): ParsedAnswer {
  const [, mantissa, exponentText = '0'] = DECIMAL_PATTERN.exec(input) ?? [];
  if (mantissa === undefined) {
    return { isValid: false, message: 'Enter a number such as 3200000 or 3.2e6.' };
  }
  const exponent = Number(exponentText);
  if (Math.abs(exponent) > MAX_EXPONENT) {
    return { isValid: false, message: `After e, enter −${MAX_EXPONENT} to ${MAX_EXPONENT}.` };
  }
  return { isValid: true, value: parsePlainDecimal(mantissa).mul(new Fraction(10).pow(exponent)) };
}

function parseFraction(input: string): ParsedAnswer {
  const [, numerator, denominator] = FRACTION_PATTERN.exec(input) ?? [];
  if (numerator === undefined || denominator === undefined) {
    return { isValid: false, message: PROBABILITY_FORMAT_MESSAGES.fraction };
  }
  if (Number(denominator) === 0) {
    return { isValid: false, message: 'The bottom of a fraction cannot be 0.' };
  }
  return { isValid: true, value: new Fraction(BigInt(numerator), BigInt(denominator)) };
}

function parsePercent(input: string, format: ProbabilityFormat): ParsedAnswer {
  const [, numberText, percentSign] = PERCENT_PATTERN.exec(input) ?? [];
  if (numberText === undefined) {
    return { isValid: false, message: PROBABILITY_FORMAT_MESSAGES[format] };
  }
  const value = parsePlainDecimal(numberText);
  // Without a percent sign, 0.25 is ambiguous between 25% and 0.25%.
  if (!percentSign && value.gt(0) && value.lt(1)) {
    const scaledText = value.mul(100).toString(MAX_INPUT_LENGTH);
    const literalText = value.toString(MAX_INPUT_LENGTH);
    return {
      isValid: false,
      message: `Enter ${scaledText} for ${scaledText}%, or tap % for ${literalText}%`,
    };
  }
  return { isValid: true, value, isPercent: true };
}

function parseProbability(input: string, format: ProbabilityFormat): ParsedAnswer {
  const isFraction = format === 'fraction' || (format === 'either' && input.includes('/'));
  return isFraction ? parseFraction(input) : parsePercent(input, format);
}

export function parseAnswer(expected: TypedAnswerSpec, input: string): ParsedAnswer {
  if (input.length > getMaxInputLength(expected)) {
    return { isValid: false, message: describeInputLimit(expected) };
  }
  switch (expected.kind) {
    case 'digits':
    case 'integer':
      return parseInteger(input);
    case 'decimal':
      return parseDecimal(input);
    case 'probability':
      return parseProbability(input, expected.format);
  }
}
