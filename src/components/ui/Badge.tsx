import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, FONT, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import type { Icon } from './icons';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

const VARIANT_COLORS = {
  solid: { fill: 'accent', border: 'accent', content: 'textOnAccent' },
  outline: { fill: 'accentTint', border: 'accent', content: 'accent' },
  muted: { fill: 'surfaceMuted', border: 'mutedBorder', content: 'textSecondary' },
} satisfies Record<string, Record<string, ColorName>>;

export type BadgeVariant = keyof typeof VARIANT_COLORS;

interface BadgeProps {
  label: string;
  variant?: BadgeVariant;
  icon?: Icon;
}

export function Badge({ label, variant = 'muted', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors[border] }]}>
      {icon && <ThemedIcon icon={icon} size={SIZE.iconSmall} color={content} weight="fill" />}
      <ThemedText variant="caption" color={content} style={styles.label}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.hairline,
  },
  label: { fontFamily: FONT.medium },
});
