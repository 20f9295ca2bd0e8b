import Fraction from 'fraction.js';

import { formatNumber, formatPower } from '../utils/numberFormat';
import { parseAnswer } from './answerParsing';
import { findMistakeMessage, gradeAnswer } from './grading';
import type { QuestionContent } from './types';

const MAX_WRITTEN_ZERO_COUNT = 6;

/** True if `givenPercent` is `exactPercent` rounded either way to 0 or 1 decimal places. */
function isRoundingError(givenPercent: Fraction, exactPercent: Fraction): boolean {
  return [0, 1].some(
    (decimalPlaces) =>
      givenPercent.equals(exactPercent.floor(decimalPlaces)) ||
      givenPercent.equals(exactPercent.ceil(decimalPlaces)),
  );
}

function describeScaleError(givenValue: Fraction, expectedValue: Fraction): string | undefined {
  if (givenValue.equals(0) || expectedValue.equals(0)) return undefined;
  const isTooBig = givenValue.gt(expectedValue);
  const ratio = isTooBig ? givenValue.div(expectedValue) : expectedValue.div(givenValue);
  const ratioText = ratio.toFraction();
  if (!/^10+$/.test(ratioText)) return undefined;

  const zeroCount = ratioText.length - 1;
  const factorText =
    zeroCount > MAX_WRITTEN_ZERO_COUNT ? formatPower(10, zeroCount) : formatNumber(ratioText);
  return `That is ${factorText} times too ${isTooBig ? 'big' : 'small'}.`;
}

function describePercentError(givenPercent: Fraction, exactPercent: Fraction): string | undefined {
  if (isRoundingError(givenPercent, exactPercent)) {
    return 'Only the rounding is off: round to the nearest 0.1%.';
  }
  return (
    describeScaleError(givenPercent, exactPercent) ??
    describeScaleError(givenPercent, exactPercent.round(1))
  );
}

/** Names what is wrong with `input`: the question's common mistake, its rounding or its scale. */
export function describeMistake(question: QuestionContent, input: string): string | undefined {
  const { answer } = question;
  if (gradeAnswer(answer, input) !== 'incorrect') return undefined;
  const commonMessage = findMistakeMessage(question, input);
  if (commonMessage || answer.kind === 'choice' || answer.kind === 'digits') return commonMessage;

  const parsedAnswer = parseAnswer(answer, input);
  if (!parsedAnswer.isValid) return undefined;
  const expectedValue = new Fraction(answer.value);
  return parsedAnswer.isPercent
    ? describePercentError(parsedAnswer.value, expectedValue.mul(100))
    : describeScaleError(parsedAnswer.value, expectedValue);
}
