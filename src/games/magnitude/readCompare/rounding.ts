import type { RandomSource } from '../../random';
import type { TemplateContent } from '../../templates';
import { createDecimalAnswer, createMistake } from '../answers';
import { buildChart, createRow } from '../charts';
import { getDigit, shiftDigits } from '../decimals';
import { formatValue } from '../notation';
import { sampleSignificand } from '../parameters';

/** Draws a value whose first and last non-zero digits have these exponents. */
export function sampleUnroundedValue(
  randomSource: RandomSource,
  leadingExponent: number,
  trailingExponent: number,
): number {
  const min = shiftDigits(1, leadingExponent - trailingExponent);
  return shiftDigits(sampleSignificand(randomSource, min, 10 * min - 1), trailingExponent);
}

/** Rounds `value` to a multiple of 10^`exponent`. */
export function buildRoundingSolution(
  value: number,
  exponent: number,
): Omit<TemplateContent, 'prompt'> {
  const keptCount = Math.floor(shiftDigits(value, -exponent));
  const lowerValue = shiftDigits(keptCount, exponent);
  const upperValue = shiftDigits(keptCount + 1, exponent);
  const nextDigit = getDigit(value, exponent - 1);
  const isRoundedUp = nextDigit >= 5;
  const roundedValue = isRoundedUp ? upperValue : lowerValue;
  const direction = isRoundedUp ? 'up' : 'down';
  const rule = `${nextDigit} is ${isRoundedUp ? 'at least' : 'under'} 5, so round ${direction}`;
  const rows = [
    createRow(value, { markedExponent: exponent - 1 }),
    createRow(roundedValue, { label: rule, isEmphasized: true }),
  ];
  const summary = `${formatValue(value)} cut before the digit ${nextDigit} and rounded ${direction} to ${formatValue(roundedValue)}`;
  return {
    answer: createDecimalAnswer(roundedValue),
    explanation: `The first digit dropped is ${nextDigit}, so the number rounds ${direction}.`,
    steps: [
      `The number lies between ${formatValue(lowerValue)} and ${formatValue(upperValue)}.`,
      `The next digit decides. ${rule} to ${formatValue(roundedValue)}.`,
    ],
    figure: { ...buildChart(rows, summary), roundingExponent: exponent },
    mistake: isRoundedUp
      ? createMistake(lowerValue, 'That cuts the digits off without rounding up.')
      : createMistake(upperValue, 'That rounds up. Only the first digit dropped decides.'),
  };
}
