import type { TreeFigure } from '../../figures/tree';
import { sampleInteger, type RandomSource } from '../../random';
import type { DrawSetting } from '../settings';
import { buildDrawBranches, countOutcome } from '../trees';

// Keeps the denominator of a product of two draws at most 100.
const MAX_ITEM_COUNT = 10;

/** The counts of a setting's first and second kinds. */
export interface KindCounts {
  targetCount: number;
  otherCount: number;
}

export function samplePairCounts(randomSource: RandomSource, minKindCount: number): KindCounts {
  const itemCount = sampleInteger(randomSource, 4, MAX_ITEM_COUNT);
  const targetCount = sampleInteger(randomSource, minKindCount, itemCount - minKindCount);
  return { targetCount, otherCount: itemCount - targetCount };
}

/** Marks the paths of two draws that give the first kind `markedTargetCount` times. */
export function buildPairTree(
  setting: DrawSetting,
  { targetCount, otherCount }: KindCounts,
  { markedTargetCount, isReplaced }: { markedTargetCount: number; isReplaced: boolean },
): Omit<TreeFigure, 'description'> {
  return {
    kind: 'tree',
    branches: buildDrawBranches(setting, [targetCount, otherCount], {
      isReplaced,
      isLeaf: (path) => path.length === 2,
      isMarked: (path) => countOutcome(path, 0) === markedTargetCount,
    }),
  };
}
