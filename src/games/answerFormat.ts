import Fraction from 'fraction.js';

import { formatNumber } from '../utils/numberFormat';
import { parseAnswer } from './answerParsing';
import { roundToPercent } from './grading';
import type { ProbabilityFormat, QuestionContent, TypedAnswerSpec } from './types';

const MAX_EXPANDED_LENGTH = 24;

const ANSWER_FORMAT_HINTS = {
  digits: '',
  integer: 'Enter a whole number.',
  decimal: 'Digits or scientific form, such as 3.2e6.',
  fraction: 'Enter a fraction. You do not need to reduce it.',
  percent: 'Enter a percentage, to 1 decimal place.',
  either: 'A fraction, or a percentage to 1 decimal place.',
};

/** The text shown before and after a typed `input`. */
export function getUnitAffixes(
  { answer, unit }: QuestionContent,
  input: string,
): { prefix: string; suffix: string } {
  if (answer.kind === 'probability') {
    const isPercent = answer.format === 'percent' || (answer.format === 'either' && input !== '');
    return { prefix: '', suffix: isPercent && !/[/%]/.test(input) ? '%' : '' };
  }
  if (unit === undefined) return { prefix: '', suffix: '' };
  if (unit === '$') return { prefix: unit, suffix: '' };
  return { prefix: '', suffix: unit === '%' ? unit : ` ${unit}` };
}

/** Expands `6e6` to `6,000,000`. A value too long to write out keeps its typed form. */
function formatInputValue({ answer }: QuestionContent, input: string): string {
  if (answer.kind !== 'integer' && answer.kind !== 'decimal') return input;
  const parsedAnswer = parseAnswer(answer, input);
  if (!parsedAnswer.isValid) return input;
  const expandedText = parsedAnswer.value.toString(MAX_EXPANDED_LENGTH);
  return expandedText.length > MAX_EXPANDED_LENGTH ? input : formatNumber(expandedText);
}

export function formatGivenAnswer(question: QuestionContent, input: string): string {
  const { prefix, suffix } = getUnitAffixes(question, input);
  return `${prefix}${formatInputValue(question, input)}${suffix}`;
}

function formatProbability(value: string, format: ProbabilityFormat): string {
  if (format === 'fraction') return value;
  const percentText = `${roundToPercent(new Fraction(value))}%`;
  return format === 'percent' ? percentText : `${value} or ${percentText}`;
}

export function formatCorrectAnswer(question: QuestionContent): string {
  const { answer } = question;
  return answer.kind === 'probability'
    ? formatProbability(answer.value, answer.format)
    : formatGivenAnswer(question, answer.value);
}

/** Says how to type the answer; empty where the field makes it evident. */
export function describeAnswerFormat(answer: TypedAnswerSpec): string {
  return ANSWER_FORMAT_HINTS[answer.kind === 'probability' ? answer.format : answer.kind];
}
