import type { PlaceValueFigure } from '../../../games/figures/placeValue';
import type { DrawingProps } from '../FigureCanvas';

export function PlaceValueDrawing(_props: DrawingProps<PlaceValueFigure>) {
  return null;
}
