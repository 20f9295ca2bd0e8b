import { memo, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_SCALE_LIMIT, TEXT_VARIANTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import { raiseMinusSigns } from './superscriptMinus';

export interface ThemedTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change or line up. */
  isTabular?: boolean;
}

/** Text that changes on a key press passes these to `Text`, to render one component fewer. */
export function useThemedTextProps({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors } = useTheme();
  return {
    // Headings receive the screen reader's focus, which Android gives only to an accessible view.
    accessible: textProps.role === 'heading' ? true : undefined,
    maxFontSizeMultiplier: FONT_SCALE_LIMIT.default,
    style: [
      styles.text,
      TEXT_VARIANTS[variant],
      { color: colors[color] },
      isCentered && styles.centered,
      isTabular && styles.tabular,
      style,
    ],
    ...textProps,
  };
}

export const ThemedText = memo(function ThemedText(props: ThemedTextProps) {
  const textProps = useThemedTextProps(props);
  return <Text {...textProps}>{raiseMinusSigns(textProps)}</Text>;
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
