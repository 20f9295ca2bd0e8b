import { computePart } from '../amounts';

// From this rate, the part is quickest as the base less the remainder.
const MIN_SUBTRACTION_RATE = 90;

/** The rates that take one division. */
export const FRACTION_NAMES: Partial<Record<number, string>> = {
  1: 'a hundredth',
  10: 'a tenth',
  25: 'a quarter',
  50: 'half',
};

/** One mental operation that gives a rate's part from the parts of `inputRates`. */
interface PartOperation {
  inputRates: readonly number[];
  phrase: string;
  expression: string;
}

/** The smallest rate that the steps to `rate` compute. It divides both `rate` and 100. */
export function getUnitRate(rate: number): number {
  if (rate % 25 === 0) return rate % 50 === 0 ? 50 : 25;
  if (rate % 5 === 0) return rate % 10 === 0 ? 10 : 5;
  return 1;
}

export function hasIntegerPartSteps(rate: number, base: number): boolean {
  return (getUnitRate(rate) * base) % 100 === 0;
}

/** The multiple of 10 that `rate` is reached from. A tie rounds down, except towards a half. */
function getRoundRate(rate: number): number {
  if (rate >= MIN_SUBTRACTION_RATE) return 100;
  return rate === 45 ? 50 : 10 * Math.ceil((rate - 5) / 10);
}

function selectOperation(rate: number, base: number): PartOperation {
  const fractionName = FRACTION_NAMES[rate];
  if (fractionName) {
    return { inputRates: [], phrase: fractionName, expression: `${base} ÷ ${100 / rate}` };
  }
  if (rate === 5) {
    return { inputRates: [10], phrase: 'half of a tenth', expression: `${base / 10} ÷ 2` };
  }

  const unitRate = getUnitRate(rate);
  if (rate < 10 || (unitRate >= 10 && rate < MIN_SUBTRACTION_RATE)) {
    const count = rate / unitRate;
    return {
      inputRates: [unitRate],
      phrase: `${count} lots of ${unitRate}%`,
      expression: `${count} × ${computePart(unitRate, base)}`,
    };
  }

  const roundRate = getRoundRate(rate);
  const offsetRate = Math.abs(rate - roundRate);
  const operator = rate > roundRate ? '+' : '−';
  return {
    inputRates: roundRate === 100 ? [offsetRate] : [roundRate, offsetRate],
    phrase: `${roundRate}% ${operator} ${offsetRate}%`,
    expression: `${computePart(roundRate, base)} ${operator} ${computePart(offsetRate, base)}`,
  };
}

/** The last operation alone: `30% of 80 is 3 lots of 10%: 3 × 8 = 24.` */
export function describePart(rate: number, base: number): string {
  const { phrase, expression } = selectOperation(rate, base);
  return `${rate}% of ${base} is ${phrase}: ${expression} = ${computePart(rate, base)}.`;
}

/** From `base` to `rate` percent of it. A multiple of 5 takes at most four steps. */
export function buildPartSteps(rate: number, base: number): string[] {
  const { inputRates, phrase, expression } = selectOperation(rate, base);
  const inputSteps = inputRates.flatMap((inputRate) => buildPartSteps(inputRate, base));
  return [
    ...new Set(inputSteps),
    `${rate}% is ${phrase}: ${expression} = ${computePart(rate, base)}.`,
  ];
}
