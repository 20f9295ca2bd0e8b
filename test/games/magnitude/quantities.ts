// Exact rational arithmetic that shares no code with the generator.
import Fraction from 'fraction.js';

const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SCALE_EXPONENTS = {
  thousand: 3,
  lakh: 5,
  million: 6,
  crore: 7,
  billion: 9,
  milliard: 9,
  trillion: 12,
};
// The base units are cm, mg and mL, so 1 cm³ is 1 mL.
const UNIT_EXPONENTS = { km: 5, m: 2, cm: 0, mm: -1, kg: 6, g: 3, mg: 0, L: 3, mL: 0 };

const NUMBER = '\\d+(?:,\\d{3})*(?:\\.\\d+)?';
const SCALE = Object.keys(SCALE_EXPONENTS).join('|');
const EXPONENT = `⁻?[${SUPERSCRIPTS}]+`;
const QUANTITY_PATTERN = new RegExp(
  `(?<number>${NUMBER})(?<power>${EXPONENT})?` +
    `(?:\u00a0×\u00a010(?<exponent>${EXPONENT}))?` +
    `(?: (?<scale>${SCALE}))?` +
    `(?:\\s(?<unit>${Object.keys(UNIT_EXPONENTS).join('|')})\\b(?<unitPower>[²³])?)?`,
  'g',
);

function parseSuperscript(text) {
  return Number(
    [...text]
      .map((character) => (character === '⁻' ? '-' : SUPERSCRIPTS.indexOf(character)))
      .join(''),
  );
}

export function parseNumber(text) {
  return new Fraction(text.replaceAll(',', ''));
}

export function computePower(exponent) {
  return new Fraction(10).pow(exponent);
}

/** Parses each number in `text` with its power of ten, scale word and unit applied. */
export function parseQuantities(text) {
  return [...text.matchAll(QUANTITY_PATTERN)].map(({ groups }) => {
    const { number, power = '¹', exponent = '⁰', scale, unit, unitPower = '¹' } = groups;
    const totalExponent =
      parseSuperscript(exponent) +
      (SCALE_EXPONENTS[scale] ?? 0) +
      (UNIT_EXPONENTS[unit] ?? 0) * parseSuperscript(unitPower);
    return parseNumber(number).pow(parseSuperscript(power)).mul(computePower(totalExponent));
  });
}

export function parseQuantity(text) {
  return parseQuantities(text)[0];
}

/** The numbers of `text` as written, without powers of ten, scale words or units. */
export function parseBareNumbers(text) {
  return text
    .replace(new RegExp(`10${EXPONENT}`, 'g'), '')
    .match(new RegExp(NUMBER, 'g'))
    .map(parseNumber);
}

export function parseExponents(text) {
  return text.match(new RegExp(EXPONENT, 'g')).map(parseSuperscript);
}

/** The value of the first scale word in `text`, or 1 if it has none. */
export function parseScale(text) {
  return computePower(SCALE_EXPONENTS[new RegExp(SCALE).exec(text)?.[0]] ?? 0);
}

/** Parses an answer or a mistake as the player sees it, with the question's unit after it. */
export function parseResponse({ unit = '' }, value) {
  return parseQuantity(`${value} ${unit}`);
}

/** The claimed number, without its unit. */
export function parseClaim({ prompt }) {
  return parseQuantity(new RegExp(`about \\$?(${NUMBER}(?: (?:${SCALE}))?)`).exec(prompt)[1]);
}

export const addAll = (values) => values.reduce((sum, value) => sum.add(value));
export const subtractAll = (values) => values.reduce((difference, value) => difference.sub(value));
export const multiplyAll = (values) => values.reduce((product, value) => product.mul(value));
export const divideAll = (values) => values.reduce((quotient, value) => quotient.div(value));
export const findMaximum = (values) => values.reduce((max, value) => (value.gt(max) ? value : max));
