import type { AnswerSpec, QuestionContent } from '../types';
import { toPlainDecimal } from './decimals';

export function createDecimalAnswer(value: number): AnswerSpec {
  return { kind: 'decimal', value: toPlainDecimal(value) };
}

export function createMistake(value: number, message: string): QuestionContent['mistake'] {
  return { value: toPlainDecimal(value), message };
}
