import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenScore } from '../../utils/speech';
import { layoutStyles } from './layoutStyles';
import { Overline } from './Overline';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

export function MetricPanel({ metrics }: { metrics: readonly { label: string; value: string }[] }) {
  const { colors, isLargeText } = useTheme();
  return (
    <Panel style={isLargeText ? layoutStyles.stack : styles.columns}>
      {metrics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${toSpokenScore(value)}`}
          style={
            !isLargeText && [
              layoutStyles.fill,
              index > 0 && styles.divider,
              { borderColor: colors.border },
            ]
          }
        >
          <ThemedText variant="prompt" isCentered isTabular>
            {value}
          </ThemedText>
          <Overline isCentered>{label}</Overline>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: SPACE.md },
  divider: { borderLeftWidth: BORDER_WIDTH.hairline },
});
