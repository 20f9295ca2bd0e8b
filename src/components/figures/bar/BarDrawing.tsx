import type { BarFigure } from '../../../games/figures/bar';
import { CaptionedCanvas } from '../CaptionedCanvas';
import type { DrawingProps } from '../FigureCanvas';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { FigurePath } from '../FigurePath';
import { layOutBars } from './barLayout';

export function BarDrawing({ figure, width }: DrawingProps<BarFigure>) {
  const layout = layOutBars(figure, width);
  return (
    <CaptionedCanvas
      width={layout.width}
      height={layout.height}
      caption={figure.caption}
      captionColor="textSecondary"
    >
      {layout.blocks.map((block, index) => (
        <FigureCell key={index} {...block} />
      ))}
      {layout.paths.map((path, index) => (
        <FigurePath key={index} {...path} />
      ))}
      {layout.labels.map(({ text, isEmphasized, ...position }, index) => (
        <FigureLabel key={index} color={isEmphasized ? 'accent' : 'text'} {...position}>
          {text}
        </FigureLabel>
      ))}
    </CaptionedCanvas>
  );
}
