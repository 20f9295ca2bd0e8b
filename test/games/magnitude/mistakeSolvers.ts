// Each solver applies the wrong method that its template's mistake message names.
import {
  addAll,
  computePower,
  divideAll,
  multiplyAll,
  parseBareNumbers,
  parseExponents,
  parseNumber,
  parseQuantity,
  parseResponse,
  subtractAll,
} from './quantities';
import { ANSWER_SOLVERS, readTable } from './solvers';

const countTrailingZeros = (value) => /0*$/.exec(value.toString())[0].length;
const dropDecimalMark = (value) => parseNumber(value.toString().replace('.', ''));
const readEntries = (question) => readTable(question).map(({ entry }) => entry);

/** A solver whose result is the correct one × `getFactor(question)`. */
function createScaledSolver(getFactor) {
  return (values, question) =>
    ANSWER_SOLVERS[question.templateId](values, question).mul(getFactor(question));
}

const createShiftedSolver = (exponent) => createScaledSolver(() => computePower(exponent));
/** The ratio of the mistaken unit factor to the true one: 1,000 for 100, or 100 for 1,000. */
const getUnitFactorError = ({ prompt }) => computePower(/\bcm\b/.test(prompt) ? 1 : -1);

function roundOtherWay(value, multiple, { mistake }) {
  const count = value.div(multiple);
  return (mistake.message.includes('cuts') ? count.floor() : count.ceil()).mul(multiple);
}

function solveNormalForm(_values, { prompt, mistake }) {
  const [mantissa] = parseBareNumbers(prompt);
  const offset = Math.floor(Math.log10(mantissa.valueOf()));
  const exponent = parseExponents(prompt)[0] - (mistake.message.includes('wrong way') ? offset : 0);
  return mantissa.mul(computePower(exponent - offset));
}

function solveSmallNumber(_values, { prompt, mistake }) {
  const [decimals, zeros, digits] = /(?<=0\.)(0*)(\d+)/.exec(prompt);
  const placeCount = (mistake.message.includes('zeros') ? zeros : decimals).length;
  return parseNumber(digits).div(10).mul(computePower(-placeCount));
}

function solveProduct(_values, { prompt, mistake }) {
  const [first, second] = parseExponents(prompt);
  const exponent = mistake.message.includes('minus') ? first + Math.abs(second) : first * second;
  return multiplyAll(parseBareNumbers(prompt)).mul(computePower(exponent));
}

export const MISTAKE_SOLVERS = {
  wordsToDigits: ([value], { prompt, mistake }) =>
    mistake.message.includes('zeros') ? parseQuantity(prompt.replace('.', '')) : value.div(1000),
  digitsToScale: createShiftedSolver(-3),
  digitValue: createShiftedSolver(-1),
  largestMixed: (_values, { answer }) =>
    parseQuantity(answer.choices.find((choice) => /\d$/.test(choice))),
  roundToNearest: ([value, multiple], question) => roundOtherWay(value, multiple, question),
  significantFigures: ([value, figureCount], question) =>
    roundOtherWay(
      value,
      computePower(Math.ceil(Math.log10(value.valueOf())) - figureCount.valueOf()),
      question,
    ),
  findExponent: ([value]) => countTrailingZeros(value),
  composeScales: ([highPart, lowPart]) => highPart.add(lowPart.mul(10)),
  regionalScales: (_values, { prompt }) => parseBareNumbers(prompt)[1].mul(1e6),
  normalForm: solveNormalForm,
  largestScientific: (values, { prompt }) =>
    values[parseExponents(prompt).indexOf(Math.max(...parseExponents(prompt)))],
  scaleDifference: ([total, payment, ...otherPayments]) =>
    subtractAll([total, payment.mul(10), ...otherPayments]),
  scaleRatio: (_values, { prompt }) => divideAll(parseBareNumbers(prompt)),

  multiplyByPower: ([value, factor]) => dropDecimalMark(value).mul(factor),
  divideByPower: ([dividend]) => dividend.div(computePower(countTrailingZeros(dividend))),
  missingFactor: ([, product]) => computePower(countTrailingZeros(product)),
  roundProduct: createShiftedSolver(-1),
  chainedShift: multiplyAll,
  negativePower: createScaledSolver(({ mistake }) =>
    computePower(mistake.message.includes('too few') ? 1 : -1),
  ),
  smallToScientific: solveSmallNumber,
  divideByDecimal: ([dividend, divisor]) =>
    dividend.mul(divisor).div(dropDecimalMark(divisor).pow(2)),
  scientificProduct: solveProduct,
  scientificQuotient: (_values, { prompt }) =>
    divideAll(parseBareNumbers(prompt)).mul(multiplyAll(parseExponents(prompt).map(computePower))),
  scientificSum: (_values, { prompt }) =>
    addAll(parseBareNumbers(prompt)).mul(computePower(parseExponents(prompt)[0])),

  toSmallerUnit: createScaledSolver(getUnitFactorError),
  toLargerUnit: ([amount], question) => amount.div(getUnitFactorError(question)),
  readReportScale: (_values, question) => addAll(readEntries(question)),
  mixedUnitSum: (_values, question) =>
    parseResponse(question, addAll(parseBareNumbers(question.prompt))),
  changeReportScale: (_values, question) => {
    const [{ entry, scale }] = readTable(question);
    return entry.mul(parseResponse(question, 1).pow(2)).div(scale);
  },
  portionCount: createScaledSolver(getUnitFactorError),
  reportTotal: (_values, question) => parseResponse(question, addAll(readEntries(question))),
  reportDifference: createShiftedSolver(-3),
  squaredUnit: (_values, question) =>
    parseResponse(
      question,
      parseQuantity(question.prompt.replace('²', '')).div(
        parseQuantity(`1 ${question.unit.replace('²', '')}`),
      ),
    ),
  tankVolume: (_values, { prompt }) => multiplyAll(parseBareNumbers(prompt).slice(2)),
  reportPerPerson: (_values, question) => divideAll(readEntries(question)),

  checkProduct: createShiftedSolver(-1),
  checkQuotient: createShiftedSolver(1),
  checkPercent: createShiftedSolver(1),
  checkReportTotal: (_values, question) => addAll(readEntries(question)),
  checkDuration: createShiftedSolver(-3),
  checkTileCount: (_values, { prompt }) =>
    multiplyAll(parseBareNumbers(prompt).slice(1, 3)).mul(10),
  checkRateChain: createShiftedSolver(3),
};
