import { formatNumber } from '../../utils/numberFormat';
import type { BarFigure } from '../figures/bar';
import type { PromptTable } from '../item';
import type { TemplateContent } from '../templates';
import type { Unit } from './amounts';

export interface Solution {
  answer: number;
  unit?: Unit;
  explanation: string;
  steps: readonly string[];
  figure: BarFigure;
}

interface IntegerQuestion extends Solution {
  prompt: string;
  table?: PromptTable;
  mistake: { value: number; message: string };
}

function groupDigits(text: string): string {
  return text.replace(/\d{4,}/g, (digits) => formatNumber(digits));
}

/** Groups the texts' numbers by thousands, and omits a `mistake` that is correct or not typeable. */
export function createIntegerContent(question: IntegerQuestion): TemplateContent {
  const { prompt, answer, explanation, steps, mistake } = question;
  const isDiagnosable =
    Number.isInteger(mistake.value) && mistake.value > 0 && mistake.value !== answer;
  return {
    ...question,
    prompt: groupDigits(prompt),
    answer: { kind: 'integer', value: String(answer) },
    explanation: groupDigits(explanation),
    steps: steps.map(groupDigits),
    mistake: isDiagnosable
      ? { value: String(mistake.value), message: groupDigits(mistake.message) }
      : undefined,
  };
}
