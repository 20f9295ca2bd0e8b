import { createContext, use } from 'react';

import type { ColorScheme } from '../constants/theme';
import type { ColorSet } from '../utils/colors';
import type { Notation } from '../utils/notation';

export interface Theme {
  colors: ColorSet;
  colorScheme: ColorScheme;
  isHighContrast: boolean;
  isReducedMotion: boolean;
  /** The system's text scale, up to `FONT_SCALE_LIMIT.default`. */
  fontScale: number;
  /** Text is large for the window's width, so side-by-side content stacks. */
  isLargeText: boolean;
  /** The window is short for the text size, so keys and prompts use their compact size. */
  isCompact: boolean;
  /** False if a keypad or another tall footer must scroll with the content. */
  canPinTallFooter: boolean;
  notation: Notation;
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('ThemeContext is null; render this component inside ThemeProvider');
  return theme;
}
