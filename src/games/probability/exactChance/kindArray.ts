import { getElement } from '../../../utils/arrays';
import { createItems, type ItemArrayFigure, type ItemGroup } from '../../figures/itemArray';
import type { DrawSetting } from '../settings';

function buildKindGroup(kind: string, count: number, isMarked: boolean): ItemGroup {
  const initial = kind.charAt(0).toUpperCase();
  return {
    title: `${count} ${kind}`,
    items: createItems(count, isMarked ? 'marked' : 'unmarked', initial),
  };
}

/** One group of items per kind. `counts` follows the order of `kinds`. */
export function buildKindArray(
  { kinds }: DrawSetting,
  counts: readonly number[],
  isMarked: (kindIndex: number) => boolean,
): Omit<ItemArrayFigure, 'description'> {
  const groups = counts.map((count, index) =>
    buildKindGroup(getElement(kinds, index), count, isMarked(index)),
  );
  return { kind: 'itemArray', shape: 'circle', groups };
}
