import { formatPower } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger } from '../../random';
import type { QuestionTemplate } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { formatScientific } from '../notation';
import { sampleMantissa } from '../parameters';
import { describeShift, formatShiftEquation } from '../shifts';

interface ChainParameters {
  mantissa: number;
  factorExponent: number;
  divisorExponent: number;
}

export const chainedShiftTemplate: QuestionTemplate<ChainParameters> = {
  id: 'chainedShift',
  levels: [2, 3],
  lessonId: 'exponents',
  sampleParameters(context) {
    const { randomSource, level } = context;
    const factorExponent = sampleInteger(randomSource, 5, 7);
    const netExponent = sampleElement(randomSource, level === 2 ? [1, 2, 3] : [-2, -1, 2, 3]);
    return {
      mantissa: sampleMantissa(context),
      factorExponent,
      divisorExponent: factorExponent - netExponent,
    };
  },
  buildContent({ mantissa, factorExponent, divisorExponent }) {
    const netExponent = factorExponent - divisorExponent;
    const movement = `The digits move ${factorExponent} places left and ${divisorExponent} right, so ${describeShift(netExponent)} in all.`;
    return {
      prompt: `What is ${formatScientific(mantissa, factorExponent)} ÷ ${formatPower(10, divisorExponent)}?`,
      answer: createDecimalAnswer(shiftDigits(mantissa, netExponent)),
      explanation: movement,
      steps: [movement, `That gives ${formatShiftEquation(mantissa, netExponent)}.`],
      figure: buildShiftChart(mantissa, [
        { exponent: factorExponent, label: `× ${formatPower(10, factorExponent)}` },
        { exponent: -divisorExponent, label: `÷ ${formatPower(10, divisorExponent)}` },
      ]),
      mistake: createMistake(
        shiftDigits(mantissa, factorExponent + divisorExponent),
        'That adds the exponents. Dividing subtracts them.',
      ),
    };
  },
};
