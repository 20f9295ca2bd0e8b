import type { BaseFigure } from './base';

export interface TimelineFigure extends BaseFigure {
  kind: 'timeline';
}
