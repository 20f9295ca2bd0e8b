// A solver takes the prompt's quantities and the displayed question, and returns a value in base
// units. For an estimate, it returns the true value in the unit of the claim.
import {
  addAll,
  computePower,
  divideAll,
  findMaximum,
  multiplyAll,
  parseBareNumbers,
  parseNumber,
  parseQuantities,
  parseQuantity,
  parseScale,
  subtractAll,
} from './quantities';

const MINUTES_BY_PERIOD = {
  second: '1/60',
  minute: 1,
  hour: 60,
  day: 1440,
  week: 10_080,
  year: 525_600,
};

/** Matches a first line such as `1 L is 1,000 cm³.` or `A lakh is 100,000.` */
export const DEFINITION_PATTERN = /^(1|A)\s\w+ is 1.*\n/;

export function parsePromptQuantities(prompt) {
  return parseQuantities(prompt.replace(DEFINITION_PATTERN, ''));
}

/** The cells in the rows or the column that the prompt names, or all cells if it names none. */
export function readTable({ prompt, table }) {
  const [headings, ...rows] = table.rows;
  const isNamed = (heading) => heading !== '' && new RegExp(`\\b${heading}\\b`, 'i').test(prompt);
  const hasScaledRows = headings[0] === '';
  const columnIndex = hasScaledRows ? headings.findIndex(isNamed) : 1;
  const namedRows = rows.filter(([heading]) => isNamed(heading));
  return (namedRows.length > 0 ? namedRows : rows).map((row) => ({
    entry: parseNumber(row[columnIndex]),
    scale: parseScale(hasScaledRows ? row[0] : table.note),
  }));
}

const readTableValues = (question) =>
  readTable(question).map(({ entry, scale }) => entry.mul(scale));
const addTableValues = (_values, question) => addAll(readTableValues(question));
const getFirst = ([value]) => value;
const divideSecondByFirst = ([divisor, dividend]) => dividend.div(divisor);
const parseClaimUnit = (prompt) => parseQuantity(`1 ${/(\w+)\.\n[^\n]*$/.exec(prompt)[1]}`);
const parsePeriods = (prompt) =>
  [...prompt.matchAll(/ an? (second|minute|hour|day|week|year)\b/g)].map(
    ([, name]) => MINUTES_BY_PERIOD[name],
  );

function findExponent([value, mantissa]) {
  return parseNumber(String(/^1(0*)$/.exec(value.div(mantissa).toString())[1].length));
}

function roundToFigures([value, figureCount]) {
  const leadingExponent = Math.floor(Math.log10(value.valueOf()));
  return value.roundTo(computePower(leadingExponent + 1 - figureCount.valueOf()));
}

function scaleRate(_values, { prompt }) {
  const [ratePeriod, claimPeriod] = parsePeriods(prompt);
  return parseBareNumbers(prompt)[0].mul(claimPeriod).div(ratePeriod);
}

export const ANSWER_SOLVERS = {
  wordsToDigits: getFirst,
  digitsToScale: getFirst,
  digitValue: ([digit, value]) =>
    parseNumber(value.toString().replace(new RegExp(`[^${digit}]`, 'g'), '0')),
  largestMixed: findMaximum,
  roundToNearest: ([value, multiple]) => value.roundTo(multiple),
  significantFigures: roundToFigures,
  findExponent,
  composeScales: addAll,
  regionalScales: getFirst,
  normalForm: getFirst,
  largestScientific: findMaximum,
  scaleDifference: subtractAll,
  scaleRatio: divideAll,

  multiplyByPower: multiplyAll,
  divideByPower: divideAll,
  missingFactor: divideSecondByFirst,
  roundProduct: multiplyAll,
  chainedShift: divideAll,
  negativePower: getFirst,
  smallToScientific: (_values, { prompt }) => parseBareNumbers(prompt)[0],
  divideByDecimal: divideAll,
  scientificProduct: multiplyAll,
  scientificQuotient: divideAll,
  scientificSum: addAll,

  toSmallerUnit: getFirst,
  toLargerUnit: getFirst,
  readReportScale: addTableValues,
  mixedUnitSum: addAll,
  changeReportScale: addTableValues,
  portionCount: divideSecondByFirst,
  reportTotal: addTableValues,
  reportDifference: (_values, question) => subtractAll(readTableValues(question)),
  squaredUnit: getFirst,
  tankVolume: multiplyAll,
  reportPerPerson: (_values, question) => divideAll(readTableValues(question)),

  checkSum: (values) => addAll(values.slice(0, 3)),
  checkProduct: ([count, size]) => count.mul(size),
  checkConversion: ([amount], { prompt }) => amount.div(parseClaimUnit(prompt)),
  checkQuotient: divideSecondByFirst,
  checkPercent: ([ratePercent, base]) => ratePercent.mul(base).div(100),
  checkEveryday: scaleRate,
  checkReportTotal: addTableValues,
  checkDuration: ([rate, amount], { prompt }) => amount.div(rate).mul(parsePeriods(prompt)[0]),
  checkTileCount: ([tileWidth, length, width]) => length.mul(width).div(tileWidth.pow(2)),
  checkRateChain: (values, { prompt }) =>
    multiplyAll(values.slice(0, 3)).div(parseClaimUnit(prompt)),
};
