import { SUPERSCRIPT_DIGITS, SUPERSCRIPT_MINUS } from './numberFormat';

const SUPERSCRIPT_PATTERN = new RegExp(`(${SUPERSCRIPT_MINUS}?)([${SUPERSCRIPT_DIGITS}]+)`, 'g');

const NOTATION_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\b([ckm]?m)²/g, 'square $1'],
  [/\b([ckm]?m)³/g, 'cubic $1'],
  [/([\d)]|\b[a-z])!/g, '$1 factorial '],
  [/\//g, ' over '],
  [/×/g, ' times '],
  [/÷/g, ' divided by '],
  [/−/g, ' minus '],
  [/\+/g, ' plus '],
  [/=/g, ' equals '],
  [/≈/g, ' about '],
  [/ · /g, ', '],
];

function toSpokenExponent(_match: string, sign: string, superscript: string): string {
  const digits = [...superscript].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit));
  return ` to the power of ${sign ? 'minus ' : ''}${digits.join('')}`;
}

/** Rewrites notation that screen readers skip or misread: `3/8` as `3 over 8`, `10⁶` in words. */
export function toSpokenMath(text: string): string {
  return NOTATION_REPLACEMENTS.reduce(
    (result, [pattern, words]) => result.replace(pattern, words),
    text,
  )
    .replace(SUPERSCRIPT_PATTERN, toSpokenExponent)
    .replace(/\s+/g, ' ')
    .trim();
}

/** `18/20` gives `18 out of 20`. */
export function toSpokenScore(text: string): string {
  return text.replace('/', ' out of ');
}

/** `0421` gives `0 4 2 1`. */
export function toSpokenDigits(digits: string): string {
  return [...digits].join(' ');
}
