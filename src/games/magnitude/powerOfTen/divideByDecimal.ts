import { sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { formatFactor, formatValue } from '../notation';
import { sampleDigit, sampleMantissa } from '../parameters';
import { formatShiftEquation } from '../shifts';

interface DivisionParameters {
  dividend: number;
  /** The divisor is `divisorDigit` ÷ 10^`decimalPlaces`. */
  divisorDigit: number;
  decimalPlaces: number;
}

export const divideByDecimalTemplate: QuestionTemplate<DivisionParameters> = {
  id: 'divideByDecimal',
  levels: [3, 4],
  lessonId: 'dividingByDecimals',
  sampleParameters(context) {
    const { randomSource, level } = context;
    if (level === 3) {
      return {
        dividend: sampleMantissa(context),
        divisorDigit: 1,
        decimalPlaces: sampleInteger(randomSource, 1, 3),
      };
    }
    const divisorDigit = sampleDigit(randomSource);
    return {
      dividend: shiftDigits(
        divisorDigit * sampleDigit(randomSource),
        sampleInteger(randomSource, -2, -1),
      ),
      divisorDigit,
      decimalPlaces: sampleInteger(randomSource, 3, 4),
    };
  },
  buildContent({ dividend, divisorDigit, decimalPlaces }) {
    const divisor = shiftDigits(divisorDigit, -decimalPlaces);
    const scaledDividend = shiftDigits(dividend, decimalPlaces);
    const quotient = scaledDividend / divisorDigit;
    const division = `${formatValue(dividend)} ÷ ${formatValue(divisor)}`;
    const shiftEquation = formatShiftEquation(dividend, decimalPlaces);
    const finalEquation =
      divisorDigit === 1
        ? shiftEquation
        : `${formatValue(scaledDividend)} ÷ ${divisorDigit} = ${formatValue(quotient)}`;
    return {
      prompt: `What is ${division}?`,
      answer: createDecimalAnswer(quotient),
      explanation: `Multiply both numbers by ${formatFactor(decimalPlaces)}, so that you divide by ${divisorDigit}: ${finalEquation}.`,
      steps: [
        `Make the second number whole: ${formatShiftEquation(divisor, decimalPlaces)}.`,
        `Do the same to the first: ${shiftEquation}.`,
        divisorDigit === 1
          ? `Dividing by 1 leaves ${formatValue(quotient)}.`
          : `Divide: ${finalEquation}.`,
      ],
      figure: buildShiftChart(
        dividend,
        [{ exponent: decimalPlaces }],
        `${division} = ${finalEquation}`,
      ),
      mistake: createMistake(
        shiftDigits(dividend / divisorDigit, -decimalPlaces),
        'That moves the digits the wrong way. Dividing by less than 1 makes a number larger.',
      ),
    };
  },
};
