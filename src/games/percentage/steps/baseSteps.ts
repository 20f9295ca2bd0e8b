import { computePart } from '../amounts';
import { getUnitRate } from './partSteps';

/** The largest familiar rate that divides both `rate` and 100, which gives the smallest divisor. */
export function getBlockRate(rate: number): number {
  return rate % 20 === 0 ? 20 : getUnitRate(rate);
}

function stripTrailingZeros(value: number): number {
  return value > 0 && value % 10 === 0 ? stripTrailingZeros(value / 10) : value;
}

/** True if `buildBaseSteps` has only integers and needs no long division. */
export function hasMentalBaseSteps(rate: number, base: number): boolean {
  const blockRate = getBlockRate(rate);
  const divisor = rate / blockRate;
  const quotient = computePart(blockRate, base);
  if (!Number.isInteger(quotient)) return false;
  return divisor <= 10 || stripTrailingZeros(quotient) <= (divisor <= 13 ? 12 : 5);
}

function divideIntoBlocks(rate: number, base: number) {
  const blockRate = getBlockRate(rate);
  const blockValue = computePart(blockRate, base);
  return {
    blockRate,
    blockValue,
    part: computePart(rate, base),
    partBlockCount: rate / blockRate,
    baseBlockCount: 100 / blockRate,
    product: `${100 / blockRate} × ${blockValue} = ${base}`,
  };
}

/** The whole calculation as a clause: `30% is 24, so 10% is 8 and 100% is 10 × 8 = 80`. */
export function describeBase(rate: number, base: number): string {
  const { blockRate, blockValue, part, product } = divideIntoBlocks(rate, base);
  const blockClause = blockRate === rate ? '' : `${blockRate}% is ${blockValue} and `;
  return `${rate}% is ${part}, so ${blockClause}100% is ${product}`;
}

/** From `rate` percent of `base` to `base`, in two steps. `introduction` starts the first. */
export function buildBaseSteps(rate: number, base: number, introduction?: string): string[] {
  const { blockRate, blockValue, part, partBlockCount, baseBlockCount, product } = divideIntoBlocks(
    rate,
    base,
  );
  const blockStep =
    partBlockCount === 1
      ? `${part} is one block of ${rate}%.`
      : `${rate}% is ${partBlockCount} blocks of ${blockRate}%: ${part} ÷ ${partBlockCount} = ${blockValue}.`;
  return [
    introduction ? `${introduction} ${blockStep}` : blockStep,
    `100% is ${baseBlockCount} blocks: ${product}.`,
  ];
}

/** The reason for a base after two stages. Each rate is of the amount before its stage. */
export function describeTwoReversals(
  [firstRate, secondRate]: readonly [number, number],
  base: number,
): string {
  const intermediate = computePart(firstRate, base);
  const result = computePart(secondRate, intermediate);
  return `Work backwards: ${result} is ${secondRate}% of ${intermediate}, and ${intermediate} is ${firstRate}% of ${base}.`;
}
