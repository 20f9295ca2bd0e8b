import { memo, type Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { FONT_SCALE_LIMIT, TEXT_VARIANTS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import type { TextKind } from '../../utils/notation';
import { toSpokenLabel } from '../../utils/speech';
import { findAmbiguousText, localizeChildren } from './localizedChildren';
import { raiseMinusSigns } from './superscriptMinus';

/** `children` and `aria-label` are in the canonical notation, and are converted to the player's. */
export interface ThemedTextProps extends TextProps {
  ref?: Ref<Text>;
  variant?: keyof typeof TEXT_VARIANTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change or line up. */
  isTabular?: boolean;
  textKind?: TextKind;
}

export const ThemedText = memo(function ThemedText({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  textKind,
  style,
  children,
  'aria-label': label = findAmbiguousText(children),
  ...textProps
}: ThemedTextProps) {
  const { colors, notation } = useTheme();
  const themedProps = {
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
    children: localizeChildren(children, notation, textKind),
    'aria-label': label && toSpokenLabel(label, notation),
    ...textProps,
  };
  return <Text {...themedProps}>{raiseMinusSigns(themedProps)}</Text>;
});

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
