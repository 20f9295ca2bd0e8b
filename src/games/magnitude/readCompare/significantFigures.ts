import { createRange } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleInteger, sampleUntil } from '../../random';
import type { QuestionTemplate } from '../../templates';
import {
  getDigit,
  getLeadingExponent,
  getTrailingExponent,
  roundToSignificantDigits,
} from '../decimals';
import { formatValue } from '../notation';
import { buildRoundingSolution, sampleUnroundedValue } from './rounding';

export const significantFiguresTemplate: QuestionTemplate<{ value: number; digitCount: number }> = {
  id: 'significantFigures',
  levels: [2, 3],
  lessonId: 'rounding',
  sampleParameters({ randomSource, level }) {
    const digitCount = sampleInteger(randomSource, 2, 3);
    // Level 3 has leading zeros, which are not significant.
    const leadingExponent =
      level === 2 ? sampleInteger(randomSource, 5, 7) : sampleInteger(randomSource, -3, -2);
    const trailingExponent = level === 2 ? leadingExponent - 5 : -6;
    // A result such as 0.030 is rejected, because an answer is shown without its final zeros.
    const value = sampleUntil(
      () => sampleUnroundedValue(randomSource, leadingExponent, trailingExponent),
      (candidate) =>
        getTrailingExponent(roundToSignificantDigits(candidate, digitCount)) ===
        leadingExponent + 1 - digitCount,
    );
    return { value, digitCount };
  },
  buildContent({ value, digitCount }) {
    const leadingExponent = getLeadingExponent(value);
    const lastExponent = leadingExponent + 1 - digitCount;
    const keptDigits = createRange(lastExponent, leadingExponent)
      .reverse()
      .map((exponent) => getDigit(value, exponent));
    const solution = buildRoundingSolution(value, lastExponent);
    return {
      ...solution,
      prompt: `Round ${formatValue(value)} to ${digitCount} significant figures.`,
      steps: [
        `Count ${digitCount} figures from the first non-zero digit: ${formatList(keptDigits, 'and')}.`,
        ...solution.steps,
      ],
    };
  },
};
