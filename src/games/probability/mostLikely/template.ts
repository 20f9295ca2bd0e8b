import type { Level } from '../../../constants/games';
import { getElement } from '../../../utils/arrays';
import { sampleInteger, sampleUntil, shuffleElements, type RandomSource } from '../../random';
import type { QuestionTemplate } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';

export interface RankingQuestion extends Pick<
  QuestionContent,
  'prompt' | 'explanation' | 'mistake'
> {
  /** In the order of the prompt. */
  choices: readonly string[];
  /** One integer per choice, proportional to its chance. */
  weights: readonly number[];
}

export interface RankingTemplate {
  id: string;
  levels: readonly Level[];
  /** Every index of `choices` from 0 to this one can be the likeliest. */
  maxCorrectIndex: number;
  generateQuestion(randomSource: RandomSource): RankingQuestion;
}

/** Returns undefined when the maximum is tied. */
export function findUniqueMaxIndex(values: readonly number[]): number | undefined {
  const maxValue = Math.max(...values);
  const index = values.indexOf(maxValue);
  return index === values.lastIndexOf(maxValue) ? index : undefined;
}

/** Draws the correct index before the parameters, so that "always the middle value" gains nothing. */
export function buildRankingTemplate({
  id,
  levels,
  maxCorrectIndex,
  generateQuestion,
}: RankingTemplate): QuestionTemplate {
  return {
    id,
    levels,
    generateContent({ randomSource }) {
      const correctIndex = sampleInteger(randomSource, 0, maxCorrectIndex);
      const { prompt, choices, explanation, mistake } = sampleUntil(
        () => generateQuestion(randomSource),
        ({ weights }) => findUniqueMaxIndex(weights) === correctIndex,
      );
      return {
        prompt,
        answer: {
          kind: 'choice',
          value: getElement(choices, correctIndex),
          choices: shuffleElements(randomSource, choices),
        },
        explanation,
        mistake,
      };
    },
  };
}
