import { StyleSheet, View, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useTheme } from '../../hooks/useTheme';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** Draws its own switch, because the platform's animates whatever the in-app motion setting is. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const triggerHaptic = useHaptics();
  const trackStyle: ViewStyle = value
    ? { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceMuted, borderColor: colors.controlBorder };

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      style={[layoutStyles.row, styles.row]}
      onPress={() => {
        onChange(!value);
        triggerHaptic('selection');
      }}
    >
      <View style={layoutStyles.fill}>
        <ThemedText variant="label">{label}</ThemedText>
        {description !== undefined && (
          <ThemedText variant="caption" color="textSecondary">
            {description}
          </ThemedText>
        )}
      </View>
      <View style={[styles.track, trackStyle]}>
        <View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.textOnAccent : colors.controlBorder },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACE.xs },
  track: {
    width: SIZE.switchTrack,
    padding: BORDER_WIDTH.emphasis,
    borderWidth: BORDER_WIDTH.hairline,
    borderRadius: RADIUS.pill,
  },
  thumb: { width: SIZE.switchThumb, height: SIZE.switchThumb, borderRadius: RADIUS.pill },
});
