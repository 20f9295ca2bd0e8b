import { BORDER_WIDTH, SPACE } from '../../../constants/theme';
import type { PlaceValueRow } from '../../../games/figures/placeValue';
import type { FigureLabelProps } from '../FigureLabel';
import { estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';
import type { ColumnLayout } from './columnLayout';

const LINE_HEIGHT = getLabelHeight();
const BRACKET_DEPTH = SPACE.xs;
const BRACKET_INSET = BORDER_WIDTH.emphasis;
export const HEADING_HEIGHT = LINE_HEIGHT + 2 * BRACKET_DEPTH;
export const ARROW_HEIGHT = 2 * LINE_HEIGHT + SPACE.md;

/**
 * A bracket shows that a heading names its whole group, not the column at its centre.
 * `edgeY` is the edge of the adjacent row.
 */
export function positionHeadings(
  { headings }: ColumnLayout,
  edgeY: number,
  side: 'above' | 'below',
) {
  const sign = side === 'above' ? -1 : 1;
  const depth = sign * BRACKET_DEPTH;
  const y = edgeY + sign * (HEADING_HEIGHT - LINE_HEIGHT / 2);
  return {
    labels: headings.map(({ text, x }): FigureLabelProps => ({
      x,
      y,
      variant: 'note',
      color: 'textSecondary',
      children: text,
    })),
    bracketPath: headings
      .map(
        ({ startX, endX }) =>
          `M${startX + BRACKET_INSET} ${edgeY + depth}v${depth}H${endX - BRACKET_INSET}v${-depth}`,
      )
      .join(''),
  };
}

/** The labels are centred on the arrow if it is long enough, and are otherwise beside it. */
export function positionArrow(
  { operationLabel, distanceLabel }: NonNullable<PlaceValueRow['shift']>,
  { startX, endX, y, maxX }: Record<'startX' | 'endX' | 'y' | 'maxX', number>,
) {
  const middleY = y + ARROW_HEIGHT / 2;
  const endY = y + ARROW_HEIGHT - SPACE.xs;
  const halfWidth = estimateMaxLabelWidth([operationLabel, distanceLabel]) / 2 + SPACE.sm;
  const rightX = Math.max(startX, endX) + halfWidth;
  const leftX = Math.min(startX, endX) - halfWidth;
  const besideX = rightX + halfWidth > maxX && leftX >= halfWidth ? leftX : rightX;
  const x = Math.abs(endX - startX) >= 2 * halfWidth ? (startX + endX) / 2 : besideX;
  const offsetY = (LINE_HEIGHT + SPACE.xs) / 2;
  const labels: FigureLabelProps[] = [
    { x, y: middleY - offsetY, color: 'accent', children: operationLabel },
    { x, y: middleY + offsetY, color: 'textSecondary', variant: 'note', children: distanceLabel },
  ];
  const shaftPath = `M${startX} ${y + SPACE.xs}V${middleY}H${endX}V${endY}`;
  return { labels, shaftPath, tipX: endX, tipY: endY, labelsEndX: x + halfWidth };
}
