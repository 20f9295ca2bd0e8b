import type { Bar } from '../../figures/bar';
import { computePart } from '../amounts';
import { createPartSegments, type BlockScale } from './blockScale';
import { formatAmount } from './labels';

/** One of several groups whose parts a later bar combines. */
export function buildGroupBar(name: string, scale: BlockScale): Bar {
  const { rate, base, unit } = scale;
  return {
    label: name,
    valueLabel: `${rate}% of ${formatAmount(base, unit)} = ${formatAmount(computePart(rate, base), unit)}`,
    segments: createPartSegments(scale, 'tinted'),
  };
}
