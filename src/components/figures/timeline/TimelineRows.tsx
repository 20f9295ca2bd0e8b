import { FIGURE_CELL_VARIANTS, SPACE } from '../../../constants/theme';
import type { TimelineRole } from '../../../games/figures/timeline';
import type { CellVariant } from '../cellStyle';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { buildArrowhead, FigurePath } from '../FigurePath';
import { getLabelHeight } from '../labelMetrics';
import { CELL_PADDING, NOTE_GAP, type PositionedRow, type RowLayout } from './rowLayout';

const ROLE_VARIANTS: Record<TimelineRole, CellVariant> = {
  answer: 'solid',
  reference: 'tinted',
  excluded: 'dashed',
  summary: 'muted',
};
const ARROW_MARGIN = SPACE.xs / 2;

interface RowProps {
  row: PositionedRow;
  layout: RowLayout;
}

function buildArrowPath({ rows, rowHeight, previousX, previousWidth, cellX }: RowLayout): string {
  const startX = previousX + previousWidth + ARROW_MARGIN;
  const tipX = cellX - ARROW_MARGIN;
  const curveEndX = tipX - SPACE.xs;
  const controlX = (startX + curveEndX) / 2;
  return rows
    .map(({ y, targetY }) => {
      if (targetY === undefined) return '';
      const startY = y + rowHeight / 2;
      const endY = targetY + rowHeight / 2;
      const curve = `M${startX} ${startY}C${controlX} ${startY} ${controlX} ${endY} ${curveEndX} ${endY}`;
      return `${curve}H${tipX}${buildArrowhead(tipX, endY, 'right')}`;
    })
    .join('');
}

function PreviousCell({ row, layout: { previousX, previousWidth, rowHeight } }: RowProps) {
  if (row.previousText === undefined) return null;
  const variant = row.targetY === undefined ? 'outlined' : 'dashed';
  return (
    <>
      <FigureCell
        x={previousX}
        y={row.y}
        width={previousWidth}
        height={rowHeight}
        variant={variant}
      />
      <FigureLabel
        x={previousX + CELL_PADDING}
        y={row.y + rowHeight / 2}
        anchor="start"
        variant="note"
      >
        {row.previousText}
      </FigureLabel>
    </>
  );
}

function EventRow({ row, layout }: RowProps) {
  const { cellX, cellWidth, rowHeight } = layout;
  const variant = row.role ? ROLE_VARIANTS[row.role] : 'outlined';
  const color = FIGURE_CELL_VARIANTS[variant].text;
  const y = row.y + rowHeight / 2;
  const right = cellX + cellWidth;
  return (
    <>
      {row.day !== undefined && (
        <FigureLabel x={0} y={y} anchor="start" color="textSecondary">
          {row.day}
        </FigureLabel>
      )}
      <PreviousCell row={row} layout={layout} />
      <FigureCell x={cellX} y={row.y} width={cellWidth} height={rowHeight} variant={variant} />
      <FigureLabel x={cellX + CELL_PADDING} y={y} anchor="start" color={color}>
        {row.text}
      </FigureLabel>
      {row.priority !== undefined && (
        <FigureLabel x={right - CELL_PADDING} y={y} anchor="end" variant="note" color={color}>
          {row.priority}
        </FigureLabel>
      )}
      {row.note !== undefined && (
        <FigureLabel
          x={right + NOTE_GAP}
          y={y}
          anchor="start"
          color={row.role ? 'accent' : 'textSecondary'}
        >
          {row.note}
        </FigureLabel>
      )}
    </>
  );
}

export function TimelineRows({ layout }: { layout: RowLayout }) {
  const { rows, previousX, previousWidth, cellX, cellWidth } = layout;
  const headerProps = { y: getLabelHeight() / 2, variant: 'note', color: 'textSecondary' } as const;
  return (
    <>
      {previousWidth > 0 && (
        <>
          <FigureLabel x={previousX + previousWidth / 2} {...headerProps}>
            Before
          </FigureLabel>
          <FigureLabel x={cellX + cellWidth / 2} {...headerProps}>
            After
          </FigureLabel>
          <FigurePath data={buildArrowPath(layout)} isEmphasized />
        </>
      )}
      {rows.map((row) => (
        <EventRow key={row.y} row={row} layout={layout} />
      ))}
    </>
  );
}
