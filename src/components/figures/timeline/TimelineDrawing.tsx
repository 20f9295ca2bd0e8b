import type { TimelineFigure } from '../../../games/figures/timeline';
import type { DrawingProps } from '../FigureCanvas';

export function TimelineDrawing(_props: DrawingProps<TimelineFigure>) {
  return null;
}
