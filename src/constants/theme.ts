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

export const OPACITY = { pressed: 0.7, disabled: 0.4 } as const;
export const MOTION = { pressScale: 0.97, pressMs: 90, feedbackMs: 160, confettiMs: 1100 } as const;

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
