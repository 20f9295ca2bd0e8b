import type { BaseFigure } from './base';

export interface PowerLineFigure extends BaseFigure {
  kind: 'powerLine';
}
