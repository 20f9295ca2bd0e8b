import type { BaseFigure } from './base';

export interface PlaceValueFigure extends BaseFigure {
  kind: 'placeValue';
}
