const LIGHT_PALETTE = {
  background: '#FAF7F1',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EDE4',
  border: '#E8E1D3',
  controlBorder: '#8C8172',
  text: '#1B1713',
  textSecondary: '#665C51',
  accent: '#B43C08',
  textOnAccent: '#FFFFFF',
  success: '#136C34',
  danger: '#B91C1C',
  digitSpan: '#6D35D6',
  nback: '#1D56CF',
  percentage: '#A8440A',
  planning: '#0C6E66',
  probability: '#B3195C',
  magnitude: '#4A650F',
};

type Palette = typeof LIGHT_PALETTE;
export type ColorScheme = 'light' | 'dark';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#0C1321',
    surface: '#171F2E',
    surfaceMuted: '#212B3B',
    border: '#283447',
    controlBorder: '#748197',
    text: '#F2F5F9',
    textSecondary: '#A6B0BF',
    accent: '#FF8A4C',
    textOnAccent: '#0C1321',
    success: '#4ADE80',
    danger: '#FB8A8A',
    digitSpan: '#B9A0FC',
    nback: '#7DB1FC',
    percentage: '#FDA05C',
    planning: '#3FD6C2',
    probability: '#F88BBF',
    magnitude: '#B4D955',
  },
};

export const HIGH_CONTRAST_PALETTES: Record<ColorScheme, Palette> = {
  light: {
    background: '#FFFFFF',
    surface: '#FFFFFF',
    surfaceMuted: '#F0F0F0',
    border: '#1B1713',
    controlBorder: '#000000',
    text: '#000000',
    textSecondary: '#2E2924',
    accent: '#822A03',
    textOnAccent: '#FFFFFF',
    success: '#0A5226',
    danger: '#911111',
    digitSpan: '#4F1FAD',
    nback: '#123E9E',
    percentage: '#7A3005',
    planning: '#05504A',
    probability: '#8A0F45',
    magnitude: '#354A07',
  },
  dark: {
    background: '#000000',
    surface: '#000000',
    surfaceMuted: '#1A1A1A',
    border: '#DCE2EB',
    controlBorder: '#FFFFFF',
    text: '#FFFFFF',
    textSecondary: '#DCE2EB',
    accent: '#FFAB7D',
    textOnAccent: '#000000',
    success: '#6FF09F',
    danger: '#FFABAB',
    digitSpan: '#CFBDFF',
    nback: '#A3C9FF',
    percentage: '#FFBB87',
    planning: '#67E8D7',
    probability: '#FFADD4',
    magnitude: '#C9EB73',
  },
};

export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.6)';

/** The fraction of the accent colour that is mixed into the surface colour. */
export const ACCENT_MIX_RATIO = { tint: 0.08, plate: 0.16 } as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACE.lg;
export const RADIUS = { plate: 12, key: 14, panel: 18, sheet: 24, pill: 28 } as const;
export const BORDER_WIDTH = { hairline: 1, emphasis: 2 } as const;

export const SIZE = {
  touchTarget: 44,
  control: 56,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  plate: 40,
  plateLarge: 56,
  progressBar: 4,
  timerBar: 8,
  digitCell: 40,
  largeDigitCellMinWidth: 48,
  largeDigitCellMaxWidth: 80,
  digitTileMinWidth: 32,
  digitTileMaxWidth: 56,
  /** At 100% text, the least width that fits the captions of an N-back trial. */
  trialCell: 33,
  switchTrack: 52,
  switchThumb: 26,
  stimulusMaxHeight: 340,
  dialogMaxWidth: 400,
  sheetCompactHeight: 360,
  sheetMaxHeight: 420,
  contentMaxWidth: 560,
} as const;

export const SIZE_RATIO = {
  iconToPlate: 0.58,
  sheetToWindow: 0.66,
  fullSheetToWindow: 0.85,
} as const;

/** Minimum widths, relative to the row. */
export const COLUMN_WIDTH = {
  /** Above a third, so that a wrapping row has two tiles. */
  tile: '40%',
  headerButton: '27%',
  gameName: '28%',
} as const;

/** Window sizes, in points divided by the font scale. */
export const BREAKPOINT = {
  largeTextWidth: 300,
  compactHeight: 800,
  pinnedFooterHeight: 660,
} as const;

export const OPACITY = { pressed: 0.7, disabled: 0.4 } as const;
export const MOTION = {
  pressScale: 0.97,
  pressMs: 90,
  feedbackMs: 160,
  /** With reduced motion, a countdown changes at this interval. */
  countdownStepMs: 500,
} as const;

export const CONFETTI = {
  durationMs: 1100,
  particleCount: 24,
  burstRadii: [80, 150, 110, 170],
  fallDistance: 50,
} as const;

export const FONT_SCALE_LIMIT = {
  default: 2,
  /** For text that shares the screen with a timed stimulus, which must fit without scrolling. */
  timed: 1.4,
  /** The score is already several times the body size. */
  score: 1.5,
  /** For keys and the calculator's formula and display, which must all be in view together. */
  keypad: 1.5,
  /** An icon starts larger than the text beside it, and at this scale matches 200% body text. */
  icon: 1.5,
} as const;

export const FONT = {
  regular: 'Geist_400Regular',
  medium: 'Geist_500Medium',
  semibold: 'Geist_600SemiBold',
} as const;

/** Geist's metrics, in ems. */
export const FONT_METRICS = {
  capHeight: 0.71,
  /** Advance widths, rounded up by class. */
  characterClasses: [
    { characters: " \u00a0.,:;!'’·ijlI", width: 0.28 },
    { characters: '1frt()-⁰¹²³⁴⁵⁶⁷⁸⁹⁻', width: 0.44 },
    { characters: 'ABCDEFGHJKLNOPQRSTUVXYZ0', width: 0.7 },
    { characters: 'mwMW%', width: 0.9 },
  ],
  defaultCharacterWidth: 0.62,
} as const;

/** An ordinary minus that replaces `⁻`, in ems of the surrounding text. */
export const SUPERSCRIPT_MINUS_METRICS = {
  fontSize: 0.8,
  /** Centres the sign on the superscript digits when its line box rests on the baseline. */
  lineHeight: 1.2,
  /** The same position, as a shift of the sign's baseline. */
  baselineShift: 0.31,
} as const;

/** Each `lineHeight` is at least Geist's own, 1.3 em; iOS does not centre text in a shorter line. */
export const TEXT_VARIANTS = {
  stimulus: { fontFamily: FONT.medium, fontSize: 160, lineHeight: 208 },
  score: { fontFamily: FONT.medium, fontSize: 64, lineHeight: 84, letterSpacing: -2 },
  title: { fontFamily: FONT.medium, fontSize: 30, lineHeight: 39, letterSpacing: -0.8 },
  prompt: { fontFamily: FONT.medium, fontSize: 24, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: FONT.medium, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: FONT.medium, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONT.medium, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const;

/** In figure units, which are points multiplied by the text scale. */
export const FIGURE_SIZE = {
  dot: 10,
  cellSmall: 24,
  cell: 32,
  cellMedium: 44,
  cellLarge: 60,
  cornerRadius: 6,
  digitCellMinWidth: 18,
  gridMaxHeight: 168,
  itemArrayMaxHeight: 200,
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
