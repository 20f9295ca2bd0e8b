import { BORDER_WIDTH, SPACE } from '../../../constants/theme';
import type { BarSegment } from '../../../games/figures/bar';
import { computeSum, createRange } from '../../../utils/arrays';
import { estimateLabelWidth, type LabelVariant } from '../labelMetrics';

const MIN_BLOCK_WIDTH = BORDER_WIDTH.emphasis;
// From the largest to the smallest.
const LABEL_VARIANTS = [
  { variant: 'value', padding: SPACE.lg },
  { variant: 'label', padding: SPACE.xs },
] as const;

export interface BlockLayout {
  x: number;
  width: number;
  variant: BarSegment['variant'];
  label?: string;
  labelVariant?: LabelVariant;
}

export function computeBarLength(segments: readonly BarSegment[]): number {
  return computeSum(segments.map(({ value }) => value));
}

function fitLabel(label: string | undefined, width: number) {
  if (label === undefined) return {};
  const match = LABEL_VARIANTS.find(
    ({ variant, padding }) => estimateLabelWidth(label, variant) + padding <= width,
  );
  return match ? { label, labelVariant: match.variant } : {};
}

/** `scale` is in figure units per unit of value. */
export function layOutBlocks(segments: readonly BarSegment[], scale: number): BlockLayout[] {
  return segments.flatMap(({ value, variant, blockCount = 1, blockLabel }, segmentIndex) => {
    if (value === 0) return [];
    const left = computeBarLength(segments.slice(0, segmentIndex)) * scale;
    const stride = (value * scale) / blockCount;
    const gap = stride < SPACE.sm ? BORDER_WIDTH.hairline : BORDER_WIDTH.emphasis;
    const width = Math.max(MIN_BLOCK_WIDTH, stride - gap);
    const block = { width, variant, ...fitLabel(blockLabel, width) };
    return createRange(0, blockCount - 1).map((index) => ({
      ...block,
      x: left + index * stride + gap / 2,
    }));
  });
}
