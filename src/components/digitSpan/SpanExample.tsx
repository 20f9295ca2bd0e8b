import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenDigits } from '../../utils/speech';
import { DigitTile, type DigitTileVariant } from '../ui/DigitTile';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';

const DIGITS = '582';
const STAGES: readonly { caption: string; variant: DigitTileVariant }[] = [
  { caption: '1. You see', variant: 'outline' },
  { caption: '2. You enter', variant: 'solid' },
];

export function SpanExample() {
  const { isLargeText } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`Example: you see ${toSpokenDigits(DIGITS)}, then enter them from memory.`}
      style={isLargeText ? layoutStyles.stack : styles.stages}
    >
      {STAGES.map(({ caption, variant }) => (
        <View key={caption} style={[styles.stage, !isLargeText && layoutStyles.fill]}>
          <ThemedText variant="caption" color="accent">
            {caption}
          </ThemedText>
          <View style={styles.tiles}>
            {[...DIGITS].map((digit) => (
              <DigitTile
                key={digit}
                digit={digit}
                variant={variant}
                textVariant={isLargeText ? 'heading' : 'title'}
                style={layoutStyles.fill}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: SPACE.xl },
  stage: { gap: SPACE.xs },
  tiles: { flexDirection: 'row', gap: SPACE.xs },
});
