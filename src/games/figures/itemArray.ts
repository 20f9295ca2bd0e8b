import type { BaseFigure } from './base';

export interface ItemArrayFigure extends BaseFigure {
  kind: 'itemArray';
}
