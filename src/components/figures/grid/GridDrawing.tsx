import type { GridFigure } from '../../../games/figures/grid';
import { CaptionedCanvas } from '../CaptionedCanvas';
import type { DrawingProps } from '../FigureCanvas';
import { FigureLabel } from '../FigureLabel';
import { OutcomeCells } from '../OutcomeCells';
import { computeGridLayout } from './gridLayout';

export function GridDrawing({ figure, width }: DrawingProps<GridFigure>) {
  const layout = computeGridLayout(figure, width);
  return (
    <CaptionedCanvas width={layout.width} height={layout.height} caption={figure.caption}>
      {layout.titles.map((title, index) => (
        <FigureLabel key={index} color="textSecondary" {...title} />
      ))}
      {layout.axisLabels.map((label, index) => (
        <FigureLabel key={index} variant="note" color="textSecondary" {...label} />
      ))}
      <OutcomeCells cells={layout.cells} />
    </CaptionedCanvas>
  );
}
