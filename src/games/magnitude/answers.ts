import type Fraction from 'fraction.js';

import type { AnswerSpec, QuestionContent } from '../types';

export function createDecimalAnswer(value: Fraction | number): AnswerSpec {
  return { kind: 'decimal', value: value.toString() };
}

/** Returns undefined for a negative `value`, which cannot be entered. */
export function createMistake(
  value: Fraction | number,
  message: string,
): QuestionContent['mistake'] {
  return value.valueOf() < 0 ? undefined : { value: value.toString(), message };
}
