import type { BarBracket, BarSegment } from '../../figures/bar';
import { computePart, type Unit } from '../amounts';
import { getBlockRate } from '../steps/baseSteps';
import { getUnitRate } from '../steps/partSteps';
import { formatAmount, formatRateAmount } from './labels';

/** How a bar whose 100% is `base` is divided, so that `rate` falls between two blocks. */
export interface BlockScale {
  rate: number;
  base: number;
  unit?: Unit;
  blockRate: number;
  /** Subdivides the block that `rate` falls in. Equal to `blockRate` if there is no such block. */
  narrowBlockRate: number;
}

type RateRange = readonly [startRate: number, endRate: number];

/** The blocks that `buildPartSteps` and `buildRateSteps` count. */
export function createPartScale(rate: number, base: number, unit?: Unit): BlockScale {
  const unitRate = getUnitRate(rate);
  return { rate, base, unit, blockRate: Math.max(10, unitRate), narrowBlockRate: unitRate };
}

/** The blocks that `buildBaseSteps` counts. Blocks of 1% are grouped by ten. */
export function createBaseScale(rate: number, base: number, unit?: Unit): BlockScale {
  const blockRate = getBlockRate(rate);
  return {
    rate,
    base,
    unit,
    blockRate: blockRate === 1 ? 10 : blockRate,
    narrowBlockRate: blockRate,
  };
}

/** An undivided segment, labelled with its amount. */
export function createBlock(
  value: number,
  variant: BarSegment['variant'],
  unit?: Unit,
): BarSegment {
  return { value, variant, blockLabel: formatAmount(value, unit) };
}

export function createSegments(
  { base, unit, blockRate, narrowBlockRate }: BlockScale,
  [startRate, endRate]: RateRange,
  variant: BarSegment['variant'],
): BarSegment[] {
  // The only unit that fits beside the digits is a currency sign, in a wide block.
  const labelUnit = unit === '$' && blockRate > 10 ? unit : undefined;
  const createSegment = (segmentRate: number, segmentBlockRate: number) => ({
    value: computePart(segmentRate, base),
    variant,
    blockCount: segmentRate / segmentBlockRate,
    blockLabel: formatAmount(computePart(segmentBlockRate, base), labelUnit),
  });
  const alignedStart = Math.min(endRate, Math.ceil(startRate / blockRate) * blockRate);
  const alignedEnd = Math.max(alignedStart, Math.floor(endRate / blockRate) * blockRate);
  return [
    createSegment(alignedStart - startRate, narrowBlockRate),
    createSegment(alignedEnd - alignedStart, blockRate),
    createSegment(endRate - alignedEnd, narrowBlockRate),
  ].filter(({ value }) => value > 0);
}

/** The whole base: `variant` up to `scale.rate`, and outlined after it. */
export function createPartSegments(
  scale: BlockScale,
  variant: BarSegment['variant'],
): BarSegment[] {
  // The rest of a subdivided block is one piece: an outlined 1% block would look filled.
  const narrowBlockRate = scale.blockRate - (scale.rate % scale.blockRate);
  return [
    ...createSegments(scale, [0, scale.rate], variant),
    ...createSegments({ ...scale, narrowBlockRate }, [scale.rate, 100], 'outlined'),
  ];
}

/** A bracket labelled like `Old rent: 100% = $200`. */
export function createBracket(
  { base, unit }: BlockScale,
  side: BarBracket['side'],
  [startRate, endRate]: RateRange,
  name: string,
): BarBracket {
  return {
    side,
    start: computePart(startRate, base),
    end: computePart(endRate, base),
    label: `${name}: ${formatRateAmount(endRate - startRate, base, unit)}`,
  };
}

export function describeBlocks({ base, unit, blockRate, narrowBlockRate }: BlockScale): string {
  const blockText = formatRateAmount(blockRate, base, unit);
  return narrowBlockRate === blockRate
    ? `Each block: ${blockText}`
    : `Wide block: ${blockText}. Narrow: ${formatRateAmount(narrowBlockRate, base, unit)}.`;
}
