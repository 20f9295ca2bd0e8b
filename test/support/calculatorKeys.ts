import { SUPERSCRIPT_DIGITS } from '../../src/utils/numberFormat';

const SUPERSCRIPT_PATTERN = new RegExp(`[${SUPERSCRIPT_DIGITS}]+`, 'g');

/** The keys that copy each side of `formula`: `4² = 4 × 4` gives `4^2` and `4×4`. */
export function listFormulaKeys(formula: string): string[] {
  const toExponentKeys = (superscript: string) =>
    `^${[...superscript].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join('')}`;
  return formula.replace(SUPERSCRIPT_PATTERN, toExponentKeys).replace(/[\s,]/g, '').split('=');
}
