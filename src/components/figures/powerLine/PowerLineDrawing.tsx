import { SPACE } from '../../../constants/theme';
import type { PowerLineFigure } from '../../../games/figures/powerLine';
import { CaptionedCanvas } from '../CaptionedCanvas';
import type { DrawingProps } from '../FigureCanvas';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { buildArrowhead, FigurePath } from '../FigurePath';
import { computePowerLineLayout } from './powerLineLayout';

// The dot is smaller than the square, so both show where the two points coincide.
const START_MARKER_SIZE = SPACE.md;
const END_MARKER_SIZE = SPACE.lg;

export function PowerLineDrawing({ figure, width }: DrawingProps<PowerLineFigure>) {
  const layout = computePowerLineLayout(figure, width);
  const direction = figure.stepCount > 0 ? 'right' : 'left';
  const arrowheadPath = layout.arrowTips
    .map(({ x, y }) => buildArrowhead(x, y, direction))
    .join('');
  const getMarkerBounds = (x: number, size: number) => ({
    x: x - size / 2,
    y: layout.axisY - size / 2,
    width: size,
    height: size,
  });
  return (
    <CaptionedCanvas width={layout.width} height={layout.height} caption={figure.caption}>
      <FigurePath data={layout.axisPath} />
      {layout.stepPath !== '' && <FigurePath data={layout.stepPath + arrowheadPath} isEmphasized />}
      <FigureCell variant="outlined" {...getMarkerBounds(layout.endX, END_MARKER_SIZE)} />
      <FigureCell variant="solid" isRound {...getMarkerBounds(layout.startX, START_MARKER_SIZE)} />
      {layout.labels.map((label, index) => (
        <FigureLabel key={index} {...label} />
      ))}
    </CaptionedCanvas>
  );
}
