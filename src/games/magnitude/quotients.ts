import type { PlaceValueFigure } from '../figures/placeValue';
import type { TemplateContent } from '../templates';
import { createDecimalAnswer, createMistake } from './answers';
import { buildChart, createRow, createShiftedRow } from './charts';
import { getLeadingExponent, getNormalMantissa, shiftDigits } from './decimals';
import { formatInScale, formatProse, formatValue } from './notation';
import { getScaleWord } from './scales';

/** A division by `divisor` whose result is `digit` × 10^`exponent`. `exponent` is positive. */
export interface Quotient {
  /** Has one non-zero digit. */
  divisor: number;
  digit: number;
  exponent: number;
}

export function computeDividend({ divisor, digit, exponent }: Quotient): number {
  return shiftDigits(divisor * digit, exponent);
}

/** Multiplies the divisor up to the dividend, by the quotient's digit and then by its power of ten. */
function buildQuotientChart(quotient: Quotient): PlaceValueFigure {
  const { divisor, digit, exponent } = quotient;
  const rows = [
    createRow(divisor),
    createRow(divisor * digit, { label: `× ${digit}`, isEmphasized: true }),
    createShiftedRow(divisor * digit, exponent),
  ];
  const caption = `${formatProse(divisor)} × ${formatValue(shiftDigits(digit, exponent))} = ${formatProse(computeDividend(quotient))}`;
  return { ...buildChart(rows, `that ${caption}`), caption };
}

/** Divides two amounts that the question gives in different scales. */
export function buildQuotientSolution(
  quotient: Quotient,
  dividendScale: number,
  divisorScale: number,
): Omit<TemplateContent, 'prompt'> {
  const { divisor, digit, exponent } = quotient;
  const dividend = computeDividend(quotient);
  const result = shiftDigits(digit, exponent);
  const formatDivision = (unitExponent: number) =>
    [dividend, divisor].map((value) => formatValue(shiftDigits(value, -unitExponent))).join(' ÷ ');
  const conversion = `${formatInScale(dividend, dividendScale)} = ${formatInScale(dividend, divisorScale)}`;
  const division = formatDivision(divisorScale);
  const reducedDivision = formatDivision(getLeadingExponent(divisor));
  const divisorDigit = getNormalMantissa(divisor);
  return {
    answer: createDecimalAnswer(result),
    explanation: `${conversion}, and ${division} = ${formatValue(result)}.`,
    steps: [
      `Work in ${getScaleWord(divisorScale)}s: ${conversion}.`,
      ...(division === reducedDivision ? [] : [`Cancel zeros: ${division} = ${reducedDivision}.`]),
      `Since ${divisorDigit * digit} ÷ ${divisorDigit} = ${digit}, you get ${reducedDivision} = ${formatValue(result)}.`,
    ],
    figure: buildQuotientChart(quotient),
    mistake: createMistake(
      shiftDigits(result, divisorScale - dividendScale),
      `That ignores the scales: one number counts ${getScaleWord(dividendScale)}s, the other ${getScaleWord(divisorScale)}s.`,
    ),
  };
}
