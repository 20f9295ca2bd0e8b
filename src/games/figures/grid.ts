import type { BaseFigure } from './base';

export interface GridFigure extends BaseFigure {
  kind: 'grid';
}
