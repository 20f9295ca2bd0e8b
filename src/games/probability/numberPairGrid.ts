import { createRange } from '../../utils/arrays';
import type { GridFigure } from '../figures/grid';
import type { OutcomeItem } from '../figures/itemArray';
import type { NumberPairSetting } from './settings';

export function buildNumberPairGrid(
  { noun }: NumberPairSetting,
  sideCount: number,
  buildCell: (first: number, second: number) => OutcomeItem,
): Omit<GridFigure, 'description'> {
  const numbers = createRange(1, sideCount);
  const labels = numbers.map(String);
  return {
    kind: 'grid',
    rowAxis: { title: `First ${noun}`, labels },
    columnAxis: { title: `Second ${noun}`, labels },
    cells: numbers.map((first) => numbers.map((second) => buildCell(first, second))),
  };
}
