import type { BaseFigure } from './base';

export interface TreeFigure extends BaseFigure {
  kind: 'tree';
}
