import { FIGURE_CELL_VARIANTS, FIGURE_DASH_PATTERN, FIGURE_SIZE } from '../../constants/theme';
import type { ColorSet } from '../../utils/colors';

export type CellVariant = keyof typeof FIGURE_CELL_VARIANTS;

/** The fill and stroke props of a cell's SVG shape. */
export function getCellPaintProps(variant: CellVariant, colors: ColorSet) {
  const { fill, stroke, strokeWidth } = FIGURE_CELL_VARIANTS[variant];
  return {
    fill: fill ? colors[fill] : 'none',
    stroke: colors[stroke],
    strokeWidth,
    strokeDasharray: variant === 'dashed' ? FIGURE_DASH_PATTERN : undefined,
  };
}

export function computeCornerRadius(shortSide: number, isRound: boolean): number {
  return isRound ? shortSide / 2 : Math.min(FIGURE_SIZE.cornerRadius, shortSide / 4);
}
