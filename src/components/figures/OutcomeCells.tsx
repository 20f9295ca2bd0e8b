import { Path } from 'react-native-svg';

import { FIGURE_CELL_VARIANTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { computeCornerRadius, getCellPaintProps } from './cellStyle';
import { FigureLabel } from './FigureLabel';
import type { OutcomeCell } from './outcomeCell';

/** Path data for a rounded rectangle whose stroke lies inside the cell's bounds. */
function buildOutline({ x, y, width, height, variant }: OutcomeCell, isRound: boolean): string {
  const { strokeWidth } = FIGURE_CELL_VARIANTS[variant];
  const shortSide = Math.min(width, height) - strokeWidth;
  const radius = computeCornerRadius(shortSide, isRound);
  const edgeWidth = width - strokeWidth - 2 * radius;
  const edgeHeight = height - strokeWidth - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + strokeWidth / 2 + radius} ${y + strokeWidth / 2}`,
    `h${edgeWidth}${arc} ${radius} ${radius}`,
    `v${edgeHeight}${arc} ${-radius} ${radius}`,
    `h${-edgeWidth}${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}

interface OutcomeCellsProps {
  cells: readonly OutcomeCell[];
  isRound?: boolean;
}

/** Draws all cells of a variant as one path, so the native view count depends only on the labels. */
export function OutcomeCells({ cells, isRound = false }: OutcomeCellsProps) {
  const { colors } = useTheme();
  const variants = [...new Set(cells.map(({ variant }) => variant))];
  return (
    <>
      {variants.map((variant) => {
        const variantCells = cells.filter((cell) => cell.variant === variant);
        return (
          <Path
            key={variant}
            d={variantCells.map((cell) => buildOutline(cell, isRound)).join('')}
            {...getCellPaintProps(variant, colors)}
          />
        );
      })}
      {cells.map(
        ({ x, y, width, height, variant, label }, index) =>
          label !== undefined && (
            <FigureLabel
              key={index}
              x={x + width / 2}
              y={y + height / 2}
              color={FIGURE_CELL_VARIANTS[variant].text}
            >
              {label}
            </FigureLabel>
          ),
      )}
    </>
  );
}
