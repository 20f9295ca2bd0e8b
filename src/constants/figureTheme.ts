import { FONT } from './theme';

/** In figure units, which are points multiplied by the text scale. */
export const FIGURE_SIZE = {
  dot: 10,
  cellSmall: 24,
  cell: 32,
  cellMedium: 44,
  cellLarge: 60,
  cornerRadius: 6,
} as const;

export const FIGURE_TEXT_VARIANTS = {
  note: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  value: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 20 },
  digit: { fontFamily: FONT.medium, fontSize: 20, lineHeight: 26 },
  total: { fontFamily: FONT.medium, fontSize: 28, lineHeight: 38 },
} as const;

/** Each differs from the others in fill or stroke shape too, so none depends on hue alone. */
export const FIGURE_CELL_VARIANTS = {
  solid: { fill: 'accent', stroke: 'accent', text: 'textOnAccent', strokeWidth: 1 },
  tinted: { fill: 'accentPlate', stroke: 'accent', text: 'text', strokeWidth: 2 },
  outlined: { fill: 'surface', stroke: 'controlBorder', text: 'text', strokeWidth: 1 },
  muted: { fill: 'surfaceMuted', stroke: 'controlBorder', text: 'text', strokeWidth: 1 },
  dashed: { fill: null, stroke: 'controlBorder', text: 'textSecondary', strokeWidth: 1 },
} as const;

export const FIGURE_DASH_PATTERN = '4 3';
