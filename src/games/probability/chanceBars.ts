import { computeSum } from '../../utils/arrays';
import type { BarSegment } from '../figures/bar';
import type { Proportion } from './parameters';

const MAX_BLOCK_COUNT = 30;

/** A bar of length 1, with one block per outcome unless the blocks would be too narrow. */
export function buildProportionSegments(
  { count, totalCount }: Proportion,
  variant: BarSegment['variant'] = 'solid',
): BarSegment[] {
  const buildSegment = (outcomeCount: number) => ({
    value: outcomeCount / totalCount,
    blockCount: totalCount <= MAX_BLOCK_COUNT ? outcomeCount : 1,
  });
  return [
    { ...buildSegment(count), variant },
    { ...buildSegment(totalCount - count), variant: 'outlined' },
  ];
}

/** Pads `segments` to a bar of length 1. */
export function padSegments(segments: readonly BarSegment[]): BarSegment[] {
  return [
    ...segments,
    { value: 1 - computeSum(segments.map(({ value }) => value)), variant: 'outlined' },
  ];
}
