import type { BarFigure } from '../../../games/figures/bar';
import type { DrawingProps } from '../FigureCanvas';

export function BarDrawing(_props: DrawingProps<BarFigure>) {
  return null;
}
