import { createRange } from '../../utils/arrays';
import { sampleInteger, type RandomSource } from '../random';
import type { QuestionContent } from '../types';

const CHOICE_COUNT = 4;

export interface ExponentChoiceParameters {
  presentation: { correctIndex: number };
}

export function sampleCorrectIndex(
  randomSource: RandomSource,
): ExponentChoiceParameters['presentation'] {
  return { correctIndex: sampleInteger(randomSource, 0, CHOICE_COUNT - 1) };
}

interface ExponentChoices {
  exponent: number;
  correctIndex: number;
  /** The difference between the exponents of adjacent choices. The default is 1. */
  spacing?: number;
  formatChoice(exponent: number): string;
  /** The first that is among the choices is diagnosed. */
  mistakes: readonly { exponent: number; message: string }[];
}

/** Evenly spaced ascending choices, so that their sizes do not reveal the correct one. */
export function buildExponentChoices({
  exponent,
  correctIndex,
  spacing = 1,
  formatChoice,
  mistakes,
}: ExponentChoices): Pick<QuestionContent, 'answer' | 'mistake'> {
  const exponents = createRange(0, CHOICE_COUNT - 1).map(
    (index) => exponent + (index - correctIndex) * spacing,
  );
  const mistake = mistakes.find((candidate) => exponents.includes(candidate.exponent));
  return {
    answer: { kind: 'choice', value: formatChoice(exponent), choices: exponents.map(formatChoice) },
    mistake: mistake && { value: formatChoice(mistake.exponent), message: mistake.message },
  };
}
