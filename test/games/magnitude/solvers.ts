// A solver takes the prompt's quantities and its text, and returns a value in base units.
import { divideQuantities, multiplyQuantities, ONE, parseQuantity } from './quantities';

const getFirst = ([value]) => value;
const computeSum = (values) => values.reduce((sum, value) => sum + value);
const computeDifference = ([minuend, subtrahend]) => minuend - subtrahend;
const computeProduct = ([first, second]) => multiplyQuantities(first, second);
const computeQuotient = ([dividend, divisor]) => divideQuantities(dividend, divisor);
const computeInverseQuotient = ([divisor, dividend]) => divideQuantities(dividend, divisor);
const findMaximum = (values) => values.reduce((max, value) => (value > max ? value : max));

const computeLog10 = (value) => BigInt(String(value / ONE).length - 1);
const countTrailingZeros = (value) => BigInt(/0*$/.exec(String(value / ONE))[0].length);
/** The prompt's numbers without their scale words and units. */
const parseFigures = (prompt) => prompt.match(/\d+(,\d{3})*(\.\d+)?/g).map(parseQuantity);
const parseExponents = (prompt) =>
  prompt
    .match(/10[⁰¹²³⁴-⁹]+/g)
    .map(parseQuantity)
    .map(computeLog10);
const parseScales = (prompt) =>
  prompt.match(/(?<=in )\w+(?=s\b)/g).map((word) => parseQuantity(`1 ${word}`));
const applyTableScale = ([entry], prompt) => multiplyQuantities(entry, parseScales(prompt)[0]);

function computeDigitValue([digit, value]) {
  const otherDigitPattern = new RegExp(`[^${digit / ONE}]`, 'g');
  return BigInt(String(value).replace(otherDigitPattern, '0'));
}

function findExponent([value, mantissa]) {
  const zeros = /^1(0*)$/.exec(String(value / mantissa))[1];
  return value % mantissa === 0n ? BigInt(zeros.length) * ONE : undefined;
}

/** For an estimate, the result is the true value that the claim is compared with. */
export const ANSWER_SOLVERS = {
  wordsToDigits: getFirst,
  digitsToScale: getFirst,
  digitValue: computeDigitValue,
  largestMixed: findMaximum,
  findExponent,
  composeScales: computeSum,
  largestScientific: findMaximum,
  scaleDifference: computeDifference,
  scaleRatio: computeQuotient,

  multiplyByPower: computeProduct,
  divideByPower: computeQuotient,
  missingFactor: computeInverseQuotient,
  roundProduct: computeProduct,
  chainedShift: computeQuotient,
  divideByDecimal: computeQuotient,
  scientificProduct: computeProduct,
  scientificQuotient: computeQuotient,
  scientificSum: computeSum,

  toSmallerUnit: getFirst,
  toLargerUnit: getFirst,
  readReportScale: applyTableScale,
  mixedUnitSum: computeSum,
  changeReportScale: applyTableScale,
  portionCount: computeInverseQuotient,
  reportDifference: computeDifference,
  squaredUnit: getFirst,
  reportPerPerson: computeQuotient,

  checkSum: (values) => computeSum(values.slice(0, 3)),
  checkProduct: computeProduct,
  checkConversion: getFirst,
  checkQuotient: computeInverseQuotient,
  checkPercent: (values) => computeProduct(values) / 100n,
  checkReportTotal: computeProduct,
  checkDuration: computeInverseQuotient,
  checkTileCount: ([tileWidth, width, length]) =>
    divideQuantities(multiplyQuantities(width, length), multiplyQuantities(tileWidth, tileWidth)),
  checkRateChain: ([population, dailyAmount, , dayCount]) =>
    multiplyQuantities(population, dailyAmount, dayCount),
};

/** The ratio of the mistaken unit factor to the true one: 1,000 for 100, or 100 for 1,000. */
const getUnitFactorError = (prompt) => (/\bcm\b/.test(prompt) ? 10n * ONE : ONE / 10n);

function solveQuotientWithWrongExponent(_values, prompt, message) {
  const [dividend, , divisor] = parseFigures(prompt);
  const [first, second] = parseExponents(prompt);
  const exponent = message.startsWith('That divides') ? first / second : first + second;
  return divideQuantities(dividend, divisor) * 10n ** exponent;
}

function solveSumWithoutAligning(_values, prompt) {
  const [first, , second] = parseFigures(prompt);
  return (first + second) * 10n ** parseExponents(prompt)[0];
}

function solveProductWithMultipliedExponents(values, prompt) {
  const [first, second] = parseExponents(prompt);
  return computeProduct(values) * 10n ** (first * second - first - second);
}

/** Each applies the wrong method that the template's mistake message names. */
export const MISTAKE_SOLVERS = {
  wordsToDigits: ([value]) => value / 1000n,
  digitValue: (values) => computeDigitValue(values) / 10n,
  largestMixed: (_values, prompt) => parseQuantity(/\d+(,\d{3})+/.exec(prompt)[0]),
  findExponent: ([value]) => countTrailingZeros(value) * ONE,
  composeScales: ([higherPart, lowerPart]) => higherPart + 10n * lowerPart,
  scaleDifference: ([minuend, subtrahend]) => minuend - 10n * subtrahend,
  scaleRatio: (_values, prompt) => computeQuotient(parseFigures(prompt)),

  multiplyByPower: (_values, prompt) => computeProduct(parseFigures(prompt.replace('.', ''))),
  divideByPower: ([dividend]) => dividend / 10n ** countTrailingZeros(dividend),
  missingFactor: ([, product]) => 10n ** countTrailingZeros(product) * ONE,
  roundProduct: (values) => computeProduct(values) / 10n,
  chainedShift: computeProduct,
  divideByDecimal: computeProduct,
  scientificProduct: solveProductWithMultipliedExponents,
  scientificQuotient: solveQuotientWithWrongExponent,
  scientificSum: solveSumWithoutAligning,

  toSmallerUnit: ([amount], prompt) => multiplyQuantities(amount, getUnitFactorError(prompt)),
  toLargerUnit: ([amount], prompt) => divideQuantities(amount, getUnitFactorError(prompt)),
  readReportScale: getFirst,
  mixedUnitSum: (_values, prompt) =>
    multiplyQuantities(
      computeSum(parseFigures(prompt)),
      parseQuantity(`1 ${prompt.split(' ').at(-1)}`),
    ),
  changeReportScale: getFirst,
  portionCount: (values, prompt) =>
    multiplyQuantities(computeInverseQuotient(values), getUnitFactorError(prompt)),
  reportDifference: (values) => computeDifference(values) / 1000n,
  squaredUnit: ([area], prompt) => divideQuantities(area, parseFigures(prompt)[1]),
  reportPerPerson: (_values, prompt) => computeQuotient(parseFigures(prompt)),

  checkProduct: (values) => computeProduct(values) / 10n,
  checkQuotient: ([projectCount], _prompt, message) =>
    divideQuantities(parseQuantity(message.split(' as ')[1]), projectCount),
  checkPercent: (values) => computeProduct(values) / 10n,
  checkReportTotal: (_values, prompt) => computeProduct(parseFigures(prompt)),
  checkDuration: (_values, prompt) => computeInverseQuotient(parseFigures(prompt).slice(2)),
  checkTileCount: (_values, prompt) => 10n * computeProduct(parseFigures(prompt).slice(3)),
};
