import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenScore } from '../../utils/speech';
import { layoutStyles } from './layoutStyles';
import { Overline } from './Overline';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

interface MetricPanelProps {
  metrics: readonly { label: string; value: string }[];
  /** Drawn under the metrics. */
  children?: ReactNode;
}

export function MetricPanel({ metrics, children }: MetricPanelProps) {
  const { colors, isLargeText } = useTheme();
  return (
    <Panel style={[styles.panel, !isLargeText && styles.shortPanel]}>
      <View style={isLargeText ? [layoutStyles.stack, styles.inset] : styles.columns}>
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
            <ThemedText variant="prompt" textKind="numeric" isCentered isTabular>
              {value}
            </ThemedText>
            <Overline isCentered>{label}</Overline>
          </View>
        ))}
      </View>
      {children ? <View style={styles.inset}>{children}</View> : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: 0, gap: SPACE.md },
  shortPanel: { paddingVertical: SPACE.md },
  inset: { paddingHorizontal: SPACE.lg },
  columns: { flexDirection: 'row' },
  divider: { borderLeftWidth: BORDER_WIDTH.hairline },
});
