import type { QuestionContent } from '../types';

interface ExponentChoices {
  exponent: number;
  /** Ascending, and includes `exponent`. Each must be equally likely to be the correct one. */
  choiceExponents: readonly number[];
  formatChoice(exponent: number): string;
  /** The first that is among the choices is diagnosed. */
  mistakes: readonly { exponent: number; message: string }[];
}

export function buildExponentChoices({
  exponent,
  choiceExponents,
  formatChoice,
  mistakes,
}: ExponentChoices): Pick<QuestionContent, 'answer' | 'mistake'> {
  const mistake = mistakes.find((candidate) => choiceExponents.includes(candidate.exponent));
  return {
    answer: {
      kind: 'choice',
      value: formatChoice(exponent),
      choices: choiceExponents.map(formatChoice),
    },
    mistake: mistake && { value: formatChoice(mistake.exponent), message: mistake.message },
  };
}
