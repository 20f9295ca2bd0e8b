import { formatCount } from '../../../utils/numberFormat';
import type { TemplateContent } from '../../templates';
import { createDecimalAnswer } from '../answers';
import { buildShiftChart } from '../charts';
import { shiftDigits } from '../decimals';
import { formatFactor, formatValue } from '../notation';
import { buildShiftStep, describeShift, formatShiftOperation } from '../shifts';

export interface ShiftParameters {
  value: number;
  /** Negative for a division. */
  exponent: number;
}

export function buildShiftContent({ value, exponent }: ShiftParameters): TemplateContent {
  const zeroCount = Math.abs(exponent);
  const zeroStatement = `${formatFactor(zeroCount)} has ${formatCount(zeroCount, 'zero')}`;
  return {
    prompt: `What is ${formatValue(value)} ${formatShiftOperation(exponent)}?`,
    answer: createDecimalAnswer(shiftDigits(value, exponent)),
    explanation: `${zeroStatement}, so each digit moves ${describeShift(exponent)}.`,
    steps: [`Count the zeros: ${zeroStatement}.`, buildShiftStep(value, exponent)],
    figure: buildShiftChart(value, [{ exponent }]),
  };
}
