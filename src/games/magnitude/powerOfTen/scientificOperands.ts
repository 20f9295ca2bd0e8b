import { formatPower } from '../../../utils/numberFormat';
import type { TemplateContent } from '../../templates';
import { createDecimalAnswer } from '../answers';
import { getLeadingExponent, getNormalMantissa, shiftDigits } from '../decimals';
import {
  formatAsScientific,
  formatExponentEquation,
  formatScientific,
  formatValue,
} from '../notation';
import { buildExponentLine } from '../powerLines';

/** Both are written in normal scientific form. */
export interface ScientificOperands {
  first: number;
  second: number;
}

export function formatScientificPrompt(
  { first, second }: ScientificOperands,
  operator: string,
): string {
  return `What is (${formatAsScientific(first)}) ${operator} (${formatAsScientific(second)})?`;
}

const OPERATIONS = {
  '×': { mantissaVerb: 'Multiply', exponentVerb: 'Add', exponentOperator: '+' },
  '÷': { mantissaVerb: 'Divide', exponentVerb: 'Subtract', exponentOperator: '−' },
} as const;

/** Multiplies or divides the mantissas, and then the powers of ten. */
export function buildScientificContent(
  operands: ScientificOperands,
  operator: '×' | '÷',
): TemplateContent {
  const { first, second } = operands;
  const { mantissaVerb, exponentVerb, exponentOperator } = OPERATIONS[operator];
  const firstExponent = getLeadingExponent(first);
  const secondExponent = getLeadingExponent(second);
  const result = operator === '×' ? first * second : first / second;
  const exponent =
    operator === '×' ? firstExponent + secondExponent : firstExponent - secondExponent;
  const mantissa = shiftDigits(result, -exponent);
  const mantissaOperation = `${operator} ${getNormalMantissa(second)}`;
  const mantissaEquation = `${getNormalMantissa(first)} ${mantissaOperation} = ${mantissa}`;
  const exponentEquation = formatExponentEquation(firstExponent, exponentOperator, secondExponent);
  return {
    prompt: formatScientificPrompt(operands, operator),
    answer: createDecimalAnswer(result),
    explanation: `${mantissaEquation}, and the exponent is ${exponentEquation}. That gives ${formatScientific(mantissa, exponent)}.`,
    steps: [
      `${mantissaVerb} the numbers in front: ${mantissaEquation}.`,
      `${exponentVerb} the exponents: ${exponentEquation}.`,
      `Put them together: ${formatScientific(mantissa, exponent)} = ${formatValue(result)}.`,
    ],
    figure: buildExponentLine(mantissa, [firstExponent, exponent], {
      startTitle: `First ${mantissaOperation}`,
      operation: `${operator} ${formatPower(10, secondExponent)}`,
    }),
  };
}
