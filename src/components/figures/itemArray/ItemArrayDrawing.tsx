import type { ItemArrayFigure } from '../../../games/figures/itemArray';
import type { DrawingProps } from '../FigureCanvas';

export function ItemArrayDrawing(_props: DrawingProps<ItemArrayFigure>) {
  return null;
}
