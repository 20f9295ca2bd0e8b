import { Fragment } from 'react';

import type { PositionCountsFigure } from '../../../games/figures/positionCounts';
import { CaptionedCanvas } from '../CaptionedCanvas';
import type { DrawingProps } from '../FigureCanvas';
import { FigureCell } from '../FigureCell';
import { FigureLabel } from '../FigureLabel';
import { OutcomeCells } from '../OutcomeCells';
import { computePositionCountsLayout, HEADING_HEIGHT } from './positionCountsLayout';

export function PositionCountsDrawing({ figure, width }: DrawingProps<PositionCountsFigure>) {
  const layout = computePositionCountsLayout(figure, width);
  return (
    <CaptionedCanvas width={layout.width} height={layout.height} caption={figure.caption}>
      {layout.terms.map(
        ({ operator, operatorX, text, heading, box, boxVariant, isAnswer }, index) => {
          const center = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
          return (
            <Fragment key={index}>
              {operator !== undefined && (
                <FigureLabel x={operatorX} y={center.y} variant="value">
                  {operator}
                </FigureLabel>
              )}
              {heading !== undefined && (
                <FigureLabel
                  x={center.x}
                  y={box.y - HEADING_HEIGHT / 2}
                  variant="note"
                  color="textSecondary"
                >
                  {heading}
                </FigureLabel>
              )}
              {boxVariant && <FigureCell {...box} variant={boxVariant} />}
              <FigureLabel
                {...center}
                variant={layout.textVariant}
                color={isAnswer ? 'accent' : 'text'}
              >
                {text}
              </FigureLabel>
            </Fragment>
          );
        },
      )}
      <OutcomeCells cells={layout.dots} isRound />
    </CaptionedCanvas>
  );
}
