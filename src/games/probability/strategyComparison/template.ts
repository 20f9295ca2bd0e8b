import type Fraction from 'fraction.js';

import type { Level } from '../../../constants/games';
import { sampleUntil, type RandomSource } from '../../random';
import type { TemplateContext } from '../../legacyTemplates';
import type { QuestionContent } from '../../types';

const STRATEGY_CHOICES = ['A', 'B', 'Equal'] as const;
export type StrategyChoice = (typeof STRATEGY_CHOICES)[number];

export interface StrategyQuestion {
  prompt: string;
  bestChoice: StrategyChoice;
  explanation: string;
  mistake?: { value: StrategyChoice; message: string };
}

export interface StrategyTemplate {
  id: string;
  levels: readonly Level[];
  /** `targetChoice` is a hint: a question with another `bestChoice` is redrawn. */
  generateQuestion(randomSource: RandomSource, targetChoice: StrategyChoice): StrategyQuestion;
}

export function compareStrategies(valueA: Fraction, valueB: Fraction): StrategyChoice {
  if (valueA.equals(valueB)) return 'Equal';
  return valueA.gt(valueB) ? 'A' : 'B';
}

export function buildStrategyTemplate({ id, levels, generateQuestion }: StrategyTemplate) {
  return {
    id,
    levels,
    correctChoices: STRATEGY_CHOICES,
    generateContent(
      { randomSource }: TemplateContext,
      correctChoice: StrategyChoice,
    ): QuestionContent {
      const { bestChoice, ...content } = sampleUntil(
        () => generateQuestion(randomSource, correctChoice),
        (question) => question.bestChoice === correctChoice,
      );
      return {
        ...content,
        answer: { kind: 'choice', value: bestChoice, choices: STRATEGY_CHOICES },
      };
    },
  };
}
