import { computePart } from '../amounts';
import { FRACTION_NAMES, getUnitRate } from './partSteps';

// From this rate to 100, the missing part is quicker to measure than the part.
const MIN_COMPLEMENT_RATE = 85;
const MAX_UNROUNDED_BASE = 400;

function isNearBase(rate: number): boolean {
  return rate >= MIN_COMPLEMENT_RATE && rate < 100;
}

/** True if the reference amount is small or round enough to count multiples of. */
export function hasMentalRateSteps(rate: number, base: number): boolean {
  return rate in FRACTION_NAMES || base <= MAX_UNROUNDED_BASE || base % 100 === 0;
}

/** Two clauses: a reference amount, and the part measured against it. */
function measurePart(rate: number, base: number): [reference: string, comparison: string] {
  const part = computePart(rate, base);
  const fractionName = FRACTION_NAMES[rate];
  if (fractionName) {
    return [
      `${100 / rate} lots of ${part} make ${base}`,
      `${part} is ${fractionName} of ${base}, or ${rate}%`,
    ];
  }
  if (rate % 100 === 0) {
    const multiple = rate === 100 ? 'as much again' : `${rate / 100} times that`;
    return [`Count ${base} as 100%`, `${part} is ${multiple}, or ${rate}%`];
  }

  const referenceRate = Math.max(10, getUnitRate(rate));
  const referenceValue = computePart(referenceRate, base);
  const reference = `${referenceRate}% of ${base} is ${referenceValue}`;
  const count = Math.floor(rate / referenceRate);
  if (count === 0) return [reference, `${part} is half of that, or ${rate}%`];

  const product = count === 1 ? `${referenceValue}` : `${count} × ${referenceValue}`;
  return rate % referenceRate === 0
    ? [reference, `${part} is ${product}, which is ${count} × ${referenceRate}% = ${rate}%`]
    : [
        reference,
        `${part} is ${product} + ${referenceValue / 2}, which is ${rate - 5}% + 5% = ${rate}%`,
      ];
}

/** The whole calculation as a clause: `10% of 80 is 8, so 24 is 30%`. */
export function describeRate(rate: number, base: number): string {
  if (FRACTION_NAMES[rate]) return measurePart(rate, base)[1];
  const part = computePart(rate, base);
  if (isNearBase(rate))
    return `${part} is ${base - part} short of ${base}, and ${base - part} is ${100 - rate}%, which leaves ${rate}%`;
  return `${measurePart(rate, base)[0]}, so ${part} is ${rate}%`;
}

/** From a part and its `base` to `rate`, a multiple of 5, in two or three steps. */
export function buildRateSteps(rate: number, base: number): string[] {
  if (!isNearBase(rate)) {
    const [reference, comparison] = measurePart(rate, base);
    return [`${reference}.`, `So ${comparison}.`];
  }
  const part = computePart(rate, base);
  return [
    `${part} is ${base - part} short of ${base}.`,
    `${describeRate(100 - rate, base)}.`,
    `That leaves 100% − ${100 - rate}% = ${rate}%.`,
  ];
}
