import type { TreeFigure } from '../../../games/figures/tree';
import type { DrawingProps } from '../FigureCanvas';

export function TreeDrawing(_props: DrawingProps<TreeFigure>) {
  return null;
}
