import { formatNumber } from '../../utils/numberFormat';
import type { QuestionContent } from '../types';

interface IntegerQuestion {
  prompt: string;
  answer: number;
  unit?: '$' | '%' | 'L';
  explanation: string;
  mistake: { value: number; message: string };
}

function groupDigits(text: string): string {
  return text.replace(/\d+/g, (digits) => formatNumber(digits));
}

/** Groups every number in the texts by thousands, and omits a `mistake` that cannot be typed. */
export function createIntegerQuestion({
  prompt,
  answer,
  unit,
  explanation,
  mistake,
}: IntegerQuestion): QuestionContent {
  const isMistakeTypeable = Number.isInteger(mistake.value) && mistake.value >= 0;
  return {
    prompt: groupDigits(prompt),
    answer: { kind: 'integer', value: String(answer) },
    unit,
    explanation: groupDigits(explanation),
    mistake: isMistakeTypeable
      ? { value: String(mistake.value), message: groupDigits(mistake.message) }
      : undefined,
  };
}
