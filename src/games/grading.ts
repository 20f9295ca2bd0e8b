import Fraction from 'fraction.js';

import { parseAnswer } from './answerParsing';
import type { AnswerSpec, QuestionContent } from './types';

type Grade = 'correct' | 'incorrect' | 'invalid';

const PERCENT_DECIMAL_PLACES = 1;

/** Converts a probability to percentage points, rounded half-up to one decimal place. */
export function roundToPercent(probability: Fraction): Fraction {
  return probability.mul(100).round(PERCENT_DECIMAL_PLACES);
}

/**
 * Compares at one decimal place. An input that is correctly rounded to more places also matches,
 * because rounding it again can change the digit: 54.545…% is 54.55, which rounds to 54.6.
 */
function matchesPercent(givenPercent: Fraction, probability: Fraction): boolean {
  if (givenPercent.round(PERCENT_DECIMAL_PLACES).equals(roundToPercent(probability))) return true;
  let decimalPlaces = PERCENT_DECIMAL_PLACES;
  while (!givenPercent.round(decimalPlaces).equals(givenPercent)) decimalPlaces += 1;
  return givenPercent.equals(probability.mul(100).round(decimalPlaces));
}

function toGrade(isCorrect: boolean): Grade {
  return isCorrect ? 'correct' : 'incorrect';
}

/** Grades with exact rational arithmetic. Unreadable `input` is `invalid`, never `incorrect`. */
export function gradeAnswer(expected: AnswerSpec, input: string): Grade {
  if (expected.kind === 'choice') {
    return expected.choices.includes(input) ? toGrade(input === expected.value) : 'invalid';
  }
  const parsedAnswer = parseAnswer(expected, input);
  if (!parsedAnswer.isValid) return 'invalid';
  if (expected.kind === 'digits') return toGrade(input === expected.value);

  const expectedValue = new Fraction(expected.value);
  if (parsedAnswer.isPercent) return toGrade(matchesPercent(parsedAnswer.value, expectedValue));
  return toGrade(parsedAnswer.value.equals(expectedValue));
}

/** Returns the line that names the mistake if `input` is the question's common wrong answer. */
export function findMistakeMessage(
  { answer, mistake }: QuestionContent,
  input: string,
): string | undefined {
  if (!mistake || gradeAnswer(answer, input) !== 'incorrect') return undefined;
  const isCommonMistake = gradeAnswer({ ...answer, value: mistake.value }, input) === 'correct';
  return isCommonMistake ? mistake.message : undefined;
}
