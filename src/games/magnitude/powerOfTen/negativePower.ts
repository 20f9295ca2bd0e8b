import { formatPower } from '../../../utils/numberFormat';
import type { QuestionTemplate } from '../../templates';
import { shiftDigits } from '../decimals';
import { buildExponentChoices } from '../exponentChoices';
import { formatFactor, formatScientific, formatValue } from '../notation';
import { buildShiftStep, describeShift } from '../shifts';
import {
  buildSmallNumberChart,
  sampleSmallNumber,
  SMALL_EXPONENTS,
  type SmallNumberParameters,
} from './smallNumbers';

// A choice question, because a typed answer could copy the prompt as 4.5e-4.
export const negativePowerTemplate: QuestionTemplate<SmallNumberParameters> = {
  id: 'negativePower',
  levels: [3],
  lessonId: 'negativeExponents',
  sampleParameters: sampleSmallNumber,
  buildContent({ mantissa, exponent }) {
    const rule = `Multiplying by ${formatPower(10, exponent)} is dividing by ${formatFactor(-exponent)}`;
    return {
      prompt: `Which is ${formatScientific(mantissa, exponent)} as a decimal?`,
      ...buildExponentChoices({
        exponent,
        choiceExponents: SMALL_EXPONENTS,
        formatChoice: (choiceExponent) => formatValue(shiftDigits(mantissa, choiceExponent)),
        mistakes: [
          {
            exponent: exponent - 1,
            message: `That fills the ${-exponent} places with zeros. The first digit takes up one of them.`,
          },
          { exponent: exponent + 1, message: 'That moves the digits one place too few.' },
        ],
      }),
      explanation: `${rule}, so each digit moves ${describeShift(exponent)}.`,
      steps: [`${rule}.`, buildShiftStep(mantissa, exponent)],
      figure: buildSmallNumberChart(mantissa, exponent),
    };
  },
};
