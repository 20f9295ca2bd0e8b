import type { BaseFigure } from './base';

export interface BarFigure extends BaseFigure {
  kind: 'bar';
}
