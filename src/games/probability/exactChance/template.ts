import type Fraction from 'fraction.js';

import type { Level } from '../../../constants/games';
import { sampleUntil, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../legacyTemplates';

const MAX_SIMPLE_DENOMINATOR = 12;

export interface ChanceQuestion {
  prompt: string;
  chance: Fraction;
  explanation: string;
  mistake: { chance: Fraction; message: string };
}

export interface ChanceTemplate {
  id: string;
  levels: readonly Level[];
  generateQuestion(randomSource: RandomSource): ChanceQuestion;
}

/** True if `chance` has a small denominator, or is a percentage with at most one decimal place. */
function isSimplePercent(chance: Fraction): boolean {
  const denominator = Number(chance.d);
  return denominator <= MAX_SIMPLE_DENOMINATOR || 1000 % denominator === 0;
}

/** In the percent-only format, redraws until the chance can be converted mentally. */
export function buildChanceTemplate({
  id,
  levels,
  generateQuestion,
}: ChanceTemplate): QuestionTemplate {
  return {
    id,
    levels,
    generateContent({ randomSource, options: { answerFormat: format = 'either' } }) {
      const { prompt, chance, explanation, mistake } = sampleUntil(
        () => generateQuestion(randomSource),
        (question) => format !== 'percent' || isSimplePercent(question.chance),
      );
      return {
        prompt,
        answer: { kind: 'probability', value: chance.toFraction(), format },
        explanation,
        mistake: { value: mistake.chance.toFraction(), message: mistake.message },
      };
    },
  };
}
