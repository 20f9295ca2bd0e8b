import type { PositionCountsFigure } from '../../../games/figures/positionCounts';
import type { DrawingProps } from '../FigureCanvas';

export function PositionCountsDrawing(_props: DrawingProps<PositionCountsFigure>) {
  return null;
}
