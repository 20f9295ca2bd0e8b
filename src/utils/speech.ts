import { localizeClockTimes, type Notation } from './notation';
import { SUPERSCRIPT_DIGITS, SUPERSCRIPT_MINUS } from './numberFormat';
import { toSpokenNumbers } from './spokenNumbers';
import { toSpokenUnits } from './spokenUnits';

export { toSpokenDigits } from './spokenNumbers';

const EXPONENT = `(${SUPERSCRIPT_MINUS}?)([${SUPERSCRIPT_DIGITS}]+)`;
const EXPONENT_PATTERN = new RegExp(EXPONENT, 'g');
// Brackets with no operator inside or beside them, as in `Likely (over 50%)`, group nothing.
const ASIDE_PATTERN = new RegExp(
  `(?<![×÷+−/])\\s\\(([^()×÷+−^!]+)\\)(?!\\s?[×÷+−/^!]|${EXPONENT})`,
  'g',
);

/** Applied in order, before numbers and units become words. */
const STRUCTURE_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/(?<=[!)])\s?(?=\()/g, ' × '],
  [ASIDE_PATTERN, ', $1,'],
  [/÷\s(\d[\d,]*\/\d+(?:,\d+)*)/g, '÷ ($1)'],
  // The pause ends the exponent: `10⁶ + 1` is not 10 to the power of 7.
  [new RegExp(`(?<=[${SUPERSCRIPT_DIGITS}])(?=\\s[×÷+−])`, 'g'), ','],
  [/(?<=\d|\bpoint )e(?![a-z])/g, ' × 10^'],
  [/\^-/g, '^−'],
];

const SYMBOL_NAMES: Record<string, string> = {
  '(': 'open bracket',
  ')': 'close bracket',
  '/': 'over',
  '×': 'times',
  '÷': 'divided by',
  '−': 'minus',
  '+': 'plus',
  '^': 'to the power of',
  '=': 'equals',
  '≈': 'about',
  '<': 'is less than',
  '>': 'is more than',
  '%': 'percent',
  $: 'dollars',
};
const SYMBOL_PATTERN = new RegExp(`[${Object.keys(SYMBOL_NAMES).join('')}]`, 'g');
const FACTORIAL_PATTERN = new RegExp(`(?<=[\\d)${SUPERSCRIPT_DIGITS}]|(?:^|[\\s(])[a-z])!`, 'g');

function toSpokenExponent(_match: string, sign: string, superscript: string): string {
  const digits = [...superscript].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit));
  return ` to the power of ${sign ? 'minus ' : ''}${digits.join('')}`;
}

function normalizePunctuation(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ · /g, ', ')
    .replace(/[ ,]+(?=[.,:;?!”]|$)/g, '')
    .trim();
}

/** Rewrites in words what screen readers skip or misread. `text` is in the canonical notation. */
export function toSpokenMath(text: string): string {
  const structuredText = STRUCTURE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  const words = toSpokenNumbers(toSpokenUnits(structuredText))
    .replace(FACTORIAL_PATTERN, ' factorial ')
    .replace(EXPONENT_PATTERN, toSpokenExponent)
    .replace(SYMBOL_PATTERN, (symbol) => ` ${SYMBOL_NAMES[symbol]} `);
  return normalizePunctuation(words);
}

/** For text being typed, where the point of `5.` is not a full stop. */
export function toSpokenInput(text: string): string {
  return toSpokenMath(text.replace(/\.(?!\d)/g, ' point '));
}

/** Converts only numbers and times of day, so it is safe on any label. Idempotent. */
export function toSpokenLabel(label: string, notation: Notation): string {
  return localizeClockTimes(toSpokenNumbers(label), notation);
}

/** `18/20` gives `18 out of 20`, and `3 min` gives `3 minutes`. */
export function toSpokenScore(text: string): string {
  return toSpokenNumbers(toSpokenUnits(text.replaceAll('/', ' out of ')));
}
