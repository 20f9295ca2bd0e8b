import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import { ThemedText, type ThemedTextProps } from './ThemedText';

const VARIANT_COLORS = {
  muted: { fill: 'surfaceMuted', border: 'surfaceMuted', content: 'text' },
  plain: { fill: 'surface', border: 'surfaceMuted', content: 'textSecondary' },
  outline: { fill: 'accentPlate', border: 'accent', content: 'text' },
  solid: { fill: 'accent', border: 'accent', content: 'textOnAccent' },
  danger: { fill: 'surface', border: 'danger', content: 'text' },
} satisfies Record<string, Record<string, ColorName>>;

export type DigitTileVariant = keyof typeof VARIANT_COLORS;

interface DigitTileProps {
  digit: string;
  variant?: DigitTileVariant;
  textVariant?: ThemedTextProps['variant'];
  style?: StyleProp<ViewStyle>;
}

/** One digit on a plate. Its width comes from its parent or from `style`. */
export function DigitTile({
  digit,
  variant = 'muted',
  textVariant = 'heading',
  style,
}: DigitTileProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <View
      style={[styles.tile, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      <ThemedText variant={textVariant} color={content} isTabular>
        {digit}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.plate,
    borderWidth: BORDER_WIDTH.emphasis,
  },
});
