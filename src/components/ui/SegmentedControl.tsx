import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useTheme } from '../../hooks/useTheme';
import type { TextKind } from '../../utils/notation';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly { value: Value; label: string; spokenLabel?: string; textKind?: TextKind }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, isLargeText } = useTheme();
  const triggerHaptic = useHaptics();

  return (
    <View
      role="radiogroup"
      style={[
        styles.track,
        { backgroundColor: colors.surfaceMuted, borderColor: colors.mutedBorder },
      ]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-label={`${label}: ${segment.spokenLabel ?? segment.label}`}
            aria-checked={isSelected}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected && { backgroundColor: colors.accent },
            ]}
            onPress={() => {
              triggerHaptic('selection');
              onChange(segment.value);
            }}
          >
            <ThemedText
              variant="label"
              color={isSelected ? 'textOnAccent' : 'text'}
              textKind={segment.textKind}
              isCentered
            >
              {segment.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: BORDER_WIDTH.hairline,
    borderWidth: BORDER_WIDTH.hairline,
    borderRadius: RADIUS.sheet,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  equalWidth: { flexBasis: 0 },
});
