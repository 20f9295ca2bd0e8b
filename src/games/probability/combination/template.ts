import type { Level } from '../../../constants/games';
import { formatNumber } from '../../../utils/numberFormat';
import type { RandomSource } from '../../random';
import type { QuestionTemplate } from '../../legacyTemplates';

export interface CountQuestion {
  prompt: string;
  count: number;
  /** Ends with an expression equal to `count`; the explanation appends the result. */
  method: string;
  supportFormula: string;
  mistake?: { count: number; message: string };
}

export interface CountTemplate {
  id: string;
  levels: readonly Level[];
  generateQuestion(randomSource: RandomSource, level: Level): CountQuestion;
}

export function buildCountTemplate({
  id,
  levels,
  generateQuestion,
}: CountTemplate): QuestionTemplate {
  return {
    id,
    levels,
    generateContent({ randomSource, level }) {
      const { prompt, count, method, supportFormula, mistake } = generateQuestion(
        randomSource,
        level,
      );
      return {
        prompt,
        answer: { kind: 'integer', value: String(count) },
        explanation: `${method} = ${formatNumber(count)}.`,
        supportFormula,
        mistake: mistake && { value: String(mistake.count), message: mistake.message },
      };
    },
  };
}
