import type { PlaceValueFigure } from '../../../games/figures/placeValue';
import { CaptionedCanvas } from '../CaptionedCanvas';
import type { DrawingProps } from '../FigureCanvas';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { buildArrowhead, FigurePath } from '../FigurePath';
import { computePlaceValueLayout } from './placeValueLayout';

export function PlaceValueDrawing({ figure, width }: DrawingProps<PlaceValueFigure>) {
  const layout = computePlaceValueLayout(figure, width);
  return (
    <CaptionedCanvas width={layout.width} height={layout.height} caption={figure.caption}>
      {layout.cells.map((cell, index) => (
        <FigureCell key={index} {...cell} />
      ))}
      <FigurePath data={layout.bracketPath} />
      {layout.arrows.map(({ shaftPath, tipX, tipY }, index) => (
        <FigurePath
          key={index}
          data={shaftPath + buildArrowhead(tipX, tipY, 'down')}
          isEmphasized
        />
      ))}
      {layout.roundingPath !== '' && <FigurePath data={layout.roundingPath} isEmphasized />}
      {layout.labels.map((label, index) => (
        <FigureLabel key={index} {...label} />
      ))}
    </CaptionedCanvas>
  );
}
