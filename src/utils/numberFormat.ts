// These functions write the canonical notation, `1,234.5`, which `localizeText` converts for display.
import { clampNumber } from './clamp';

export const NO_BREAK_SPACE = '\u00a0';
export const MINUS_SIGN = '−';
export const SUPERSCRIPT_MINUS = '⁻';
export const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Groups the integer part of a plain decimal by thousands: `1234.5` gives `1,234.5`. */
export function formatNumber(value: number | string): string {
  return String(value).replace(/^-?[1-9]\d*/, (integerPart) =>
    integerPart.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** `formatPower(10, 6)` gives `10⁶`, and `formatPower(10, -3)` gives `10⁻³`. */
export function formatPower(base: number | string, exponent: number): string {
  const superscript = String(Math.abs(exponent)).replace(/\d/g, (digit) =>
    SUPERSCRIPT_DIGITS.charAt(Number(digit)),
  );
  return `${base}${exponent < 0 ? SUPERSCRIPT_MINUS : ''}${superscript}`;
}

/** `formatCount(1, 'ball')` gives `1 ball`; `formatCount(3, 'ball')` gives `3 balls`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Rounds to a whole percentage, but gives 100% and 0% only when they are exact. */
export function formatAccuracy({
  correct,
  answered,
}: {
  correct: number;
  answered: number;
}): string {
  if (correct === 0) return '0%';
  if (correct === answered) return '100%';
  const roundedPercent = Math.round((correct * 100) / answered);
  return `${clampNumber(roundedPercent, 1, 99)}%`;
}
