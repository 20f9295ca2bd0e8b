// Fixed-point BigInt arithmetic that shares no code with the generator.

const DECIMAL_PLACES = 24;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SCALE_EXPONENTS = { thousand: 3, million: 6, billion: 9, trillion: 12 };
// The base units are mm, mg and mL.
const UNIT_EXPONENTS = { km: 6, m: 3, cm: 1, mm: 0, kg: 6, g: 3, mg: 0, L: 3, mL: 0 };

const QUANTITY_PATTERN = new RegExp(
  '(?<digits>\\d+(?:,\\d{3})*)(?:\\.(?<decimals>\\d+))?' +
    `(?<power>[${SUPERSCRIPTS}]+)?` +
    `(?:\u00a0×\u00a010(?<exponent>[${SUPERSCRIPTS}]+))?` +
    `(?: (?:\\(in )?(?<scale>${Object.keys(SCALE_EXPONENTS).join('|')}))?` +
    `(?:\\s(?<unit>${Object.keys(UNIT_EXPONENTS).join('|')})\\b(?<unitPower>²)?)?`,
  'g',
);

export const ONE = 10n ** BigInt(DECIMAL_PLACES);

export function multiplyQuantities(...factors) {
  return factors.reduce((product, factor) => (product * factor) / ONE);
}

export function divideQuantities(dividend, divisor) {
  return (dividend * ONE) / divisor;
}

function parseSuperscript(text) {
  return BigInt([...text].map((digit) => SUPERSCRIPTS.indexOf(digit)).join(''));
}

/** Parses each number in `text` with its power of ten, scale word and unit applied. */
export function parseQuantities(text) {
  return [...text.matchAll(QUANTITY_PATTERN)].map(({ groups }) => {
    const {
      digits,
      decimals = '',
      power = '¹',
      exponent = '⁰',
      scale,
      unit,
      unitPower = '¹',
    } = groups;
    const significand = BigInt(digits.replaceAll(',', '') + decimals) ** parseSuperscript(power);
    const totalExponent =
      BigInt(DECIMAL_PLACES - decimals.length + (SCALE_EXPONENTS[scale] ?? 0)) +
      parseSuperscript(exponent) +
      BigInt(UNIT_EXPONENTS[unit] ?? 0) * parseSuperscript(unitPower);
    return significand * 10n ** totalExponent;
  });
}

export function parseQuantity(text) {
  return parseQuantities(text)[0];
}

/** Matches a first line such as `1 km is 1,000 m.` */
export const CONVERSION_HINT_PATTERN = /^1\s\w+ is .*\n/;

export function parsePromptQuantities(prompt) {
  return parseQuantities(prompt.replace(CONVERSION_HINT_PATTERN, ''));
}

/** Parses an answer or a mistake as the player sees it, with the question's unit after it. */
export function parseResponse({ unit = '' }, value) {
  return parseQuantity(`${value} ${unit}`);
}
