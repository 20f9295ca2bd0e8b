import type { PowerLineFigure } from '../../../games/figures/powerLine';
import type { DrawingProps } from '../FigureCanvas';

export function PowerLineDrawing(_props: DrawingProps<PowerLineFigure>) {
  return null;
}
