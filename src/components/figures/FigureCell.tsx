import { Rect } from 'react-native-svg';

import { FIGURE_CELL_VARIANTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { computeCornerRadius, getCellPaintProps, type CellVariant } from './cellStyle';
import { FigureLabel } from './FigureLabel';
import type { LabelVariant } from './labelMetrics';

interface FigureCellProps {
  x: number;
  y: number;
  width: number;
  height: number;
  variant: CellVariant;
  /** A circle or a pill instead of a rounded rectangle. */
  isRound?: boolean;
  label?: string;
  labelVariant?: LabelVariant;
}

/** A box with an optional centred label. Its stroke lies inside its bounds. */
export function FigureCell(props: FigureCellProps) {
  const { x, y, width, height, variant, isRound = false, label, labelVariant } = props;
  const { colors } = useTheme();
  const { text, strokeWidth } = FIGURE_CELL_VARIANTS[variant];
  const shortSide = Math.min(width, height);
  return (
    <>
      <Rect
        x={x + strokeWidth / 2}
        y={y + strokeWidth / 2}
        width={Math.max(0, width - strokeWidth)}
        height={Math.max(0, height - strokeWidth)}
        rx={computeCornerRadius(shortSide, isRound)}
        {...getCellPaintProps(variant, colors)}
      />
      {label !== undefined && (
        <FigureLabel x={x + width / 2} y={y + height / 2} variant={labelVariant} color={text}>
          {label}
        </FigureLabel>
      )}
    </>
  );
}
