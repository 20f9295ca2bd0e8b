import type { GridFigure } from '../../../games/figures/grid';
import type { DrawingProps } from '../FigureCanvas';

export function GridDrawing(_props: DrawingProps<GridFigure>) {
  return null;
}
