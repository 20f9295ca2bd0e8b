import type { Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_SCALE_LIMIT, TEXT_VARIANTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';

export interface ThemedTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change or line up. */
  isTabular?: boolean;
}

export function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_LIMIT.default}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
