import type { BaseFigure } from './base';

export interface PositionCountsFigure extends BaseFigure {
  kind: 'positionCounts';
}
