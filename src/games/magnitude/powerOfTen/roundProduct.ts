import { computeSum } from '../../../utils/arrays';
import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { getLeadingExponent, getNormalMantissa, shiftDigits } from '../decimals';
import { formatValue } from '../notation';
import { sampleDigit } from '../parameters';
import { buildShiftStep } from '../shifts';

export const roundProductTemplate: QuestionTemplate<{ first: number; second: number }> = {
  id: 'roundProduct',
  levels: [2],
  lessonId: 'movingDigits',
  sampleParameters: ({ randomSource }) => ({
    first: shiftDigits(sampleDigit(randomSource), sampleInteger(randomSource, 1, 3)),
    second: shiftDigits(sampleDigit(randomSource), sampleInteger(randomSource, 2, 4)),
  }),
  buildContent({ first, second }) {
    const digitProduct = getNormalMantissa(first) * getNormalMantissa(second);
    const digitEquation = `${getNormalMantissa(first)} × ${getNormalMantissa(second)} = ${digitProduct}`;
    const exponents = [first, second].map(getLeadingExponent);
    const zeroCount = computeSum(exponents);
    const zeroEquation = `${exponents.join(' + ')} = ${zeroCount}`;
    return {
      prompt: `What is ${formatValue(first)} × ${formatValue(second)}?`,
      answer: createDecimalAnswer(first * second),
      explanation: `${digitEquation}, followed by ${zeroEquation} zeros.`,
      steps: [
        `Multiply the first digits: ${digitEquation}.`,
        `Count the zeros of both numbers: ${zeroEquation}.`,
        buildShiftStep(digitProduct, zeroCount),
      ],
      figure: buildShiftChart(
        digitProduct,
        exponents.map((exponent) => ({ exponent })),
        `Start from ${digitEquation}`,
      ),
      mistake:
        digitProduct % 10 === 0
          ? createMistake(
              (first * second) / 10,
              `That is one zero short. The 0 of ${digitProduct} is extra.`,
            )
          : undefined,
    };
  },
};
