import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { usePreferredNotation } from '../../hooks/usePreferredNotation';
import { useSettingsStore } from '../../hooks/useStores';
import { useSystemPreferences } from '../../hooks/useSystemPreferences';
import { ThemeContext, type Theme } from '../../hooks/useTheme';
import { BREAKPOINT, FONT_SCALE_LIMIT, SIZE } from '../../constants/theme';
import { buildColorSet } from '../../utils/colors';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, height } = useWindowDimensions();
  const system = useSystemPreferences();
  const notation = usePreferredNotation();
  const isHighContrast =
    useSettingsStore(({ settings }) => settings.highContrast) || system.isHighContrast;
  const isReducedMotion =
    useSettingsStore(({ settings }) => settings.reduceMotion === 'on') || system.isReducedMotion;
  const fontScale = Math.min(system.fontScale, FONT_SCALE_LIMIT.default);
  const isLargeText =
    Math.min(width, SIZE.contentMaxWidth) / system.fontScale < BREAKPOINT.largeTextWidth;
  const isCompact = height / system.fontScale < BREAKPOINT.compactHeight;
  const canPinTallFooter = height / system.fontScale >= BREAKPOINT.pinnedFooterHeight;

  const theme = useMemo(
    (): Theme => ({
      colors: buildColorSet(colorScheme, isHighContrast),
      colorScheme,
      isHighContrast,
      isReducedMotion,
      fontScale,
      isLargeText,
      isCompact,
      canPinTallFooter,
      notation,
    }),
    [
      colorScheme,
      isHighContrast,
      isReducedMotion,
      fontScale,
      isLargeText,
      isCompact,
      canPinTallFooter,
      notation,
    ],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
