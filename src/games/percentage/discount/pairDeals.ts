import type { BarFigure } from '../../figures/bar';
import { createBracket, createSegments, describeBlocks, type BlockScale } from '../bars/blockScale';
import { createBarFigure } from '../bars/labels';
import type { SettingRanges } from '../settings';

/** Each `noun` takes the plural suffix "s". `baseRange` is the full price of one. */
export const PAIR_PURCHASES: readonly (SettingRanges & { noun: string })[] = [
  { noun: 'shirt', baseRange: [20, 80, 2], rateRange: [15, 75] },
  { noun: 'concert ticket', baseRange: [40, 160, 4], rateRange: [15, 75] },
  { noun: 'chair', baseRange: [60, 300, 10], rateRange: [15, 75] },
  { noun: 'tyre', baseRange: [60, 240, 10], rateRange: [15, 60] },
];

/** Two full prices end to end, with `scale.rate` removed from the second. */
export function buildPairFigure(scale: BlockScale, target: 'base' | 'total'): BarFigure {
  const totalRate = 200 - scale.rate;
  const segments = [
    ...createSegments(scale, [0, 100], 'solid'),
    ...createSegments(scale, [100, totalRate], 'tinted'),
    ...createSegments(scale, [totalRate, 200], 'dashed'),
  ];
  const brackets = [
    { ...createBracket(scale, 'above', [0, 100], 'First'), isEmphasized: target === 'base' },
    createBracket(scale, 'above', [100, totalRate], 'Second'),
    { ...createBracket(scale, 'below', [0, totalRate], 'Total'), isEmphasized: target === 'total' },
  ];
  return createBarFigure([{ segments, brackets }], describeBlocks(scale));
}
