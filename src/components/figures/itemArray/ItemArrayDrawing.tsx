import { Fragment } from 'react';
import { Rect } from 'react-native-svg';

import { BORDER_WIDTH, RADIUS } from '../../../constants/theme';
import type { ItemArrayFigure } from '../../../games/figures/itemArray';
import { useTheme } from '../../../hooks/useTheme';
import { CaptionedCanvas } from '../CaptionedCanvas';
import type { DrawingProps } from '../FigureCanvas';
import { FigureLabel } from '../FigureLabel';
import { OutcomeCells } from '../OutcomeCells';
import { computeItemArrayLayout } from './itemArrayLayout';

export function ItemArrayDrawing({ figure, width }: DrawingProps<ItemArrayFigure>) {
  const { colors } = useTheme();
  const layout = computeItemArrayLayout(figure, width);
  return (
    <CaptionedCanvas width={layout.width} height={layout.height} caption={figure.caption}>
      {layout.groups.map(({ group, panel, titlePosition, notePosition }, index) => (
        <Fragment key={index}>
          {panel && (
            <Rect
              x={panel.x + BORDER_WIDTH.hairline / 2}
              y={panel.y + BORDER_WIDTH.hairline / 2}
              width={panel.width - BORDER_WIDTH.hairline}
              height={panel.height - BORDER_WIDTH.hairline}
              rx={RADIUS.plate}
              fill={colors.surfaceMuted}
              stroke={group.isEmphasized ? colors.accent : colors.mutedBorder}
              strokeWidth={BORDER_WIDTH.hairline}
            />
          )}
          {group.title !== undefined && (
            <FigureLabel {...titlePosition} color={group.isEmphasized ? 'accent' : 'text'}>
              {group.title}
            </FigureLabel>
          )}
          {group.note !== undefined && (
            <FigureLabel {...notePosition} color={group.isEmphasized ? 'accent' : 'textSecondary'}>
              {group.note}
            </FigureLabel>
          )}
        </Fragment>
      ))}
      <OutcomeCells
        cells={layout.groups.flatMap(({ cells }) => cells)}
        isRound={figure.shape === 'circle'}
      />
    </CaptionedCanvas>
  );
}
