import type { BarFigure } from './bar';
import type { GridFigure } from './grid';
import type { ItemArrayFigure } from './itemArray';
import type { PlaceValueFigure } from './placeValue';
import type { PositionCountsFigure } from './positionCounts';
import type { PowerLineFigure } from './powerLine';
import type { TimelineFigure } from './timeline';
import type { TreeFigure } from './tree';

/** JSON data. One component in `components/figures` draws each kind. */
export type Figure =
  | BarFigure
  | GridFigure
  | ItemArrayFigure
  | PlaceValueFigure
  | PositionCountsFigure
  | PowerLineFigure
  | TimelineFigure
  | TreeFigure;
