import { formatPower } from '../../../utils/numberFormat';
import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { getLeadingExponent, getTrailingExponent, shiftDigits } from '../decimals';
import { formatValue } from '../notation';
import { sampleMantissa } from '../parameters';
import { buildDigitCountStep, describeShift } from '../shifts';

export const findExponentTemplate: QuestionTemplate<{ mantissa: number; exponent: number }> = {
  id: 'findExponent',
  levels: [2, 3],
  lessonId: 'exponents',
  sampleParameters: (context) => ({
    mantissa: sampleMantissa(context),
    exponent: sampleInteger(context.randomSource, 3, context.level === 2 ? 8 : 10),
  }),
  buildContent({ mantissa, exponent }) {
    const value = shiftDigits(mantissa, exponent);
    const digitCount = getLeadingExponent(mantissa) + 1;
    return {
      prompt: `${formatValue(value)} is ${formatValue(mantissa)} times 10 to what power?`,
      answer: createDecimalAnswer(exponent),
      explanation: `From ${formatValue(mantissa)} to ${formatValue(value)}, each digit moves ${describeShift(exponent)}.`,
      steps: [
        buildDigitCountStep(mantissa, exponent),
        `Each extra digit is one more ten, so the power is ${digitCount + exponent} − ${digitCount} = ${exponent}.`,
      ],
      figure: buildShiftChart(mantissa, [{ exponent, label: `× ${formatPower(10, exponent)}` }]),
      mistake: createMistake(
        getTrailingExponent(value),
        'That counts the zeros at the end, not the places the digits move.',
      ),
    };
  },
};
