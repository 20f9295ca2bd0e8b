import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import { ThemedText } from '../ui/ThemedText';
import { estimateLabelWidth, getLabelHeight } from './labelMetrics';
import { arrangeLabelRows, type RowLabel } from './labelRows';

interface AnchoredLabelsProps {
  /** From left to right. Each `x` is in points, like `width`. */
  labels: readonly RowLabel[];
  width: number;
  color: ColorName;
}

/** Labels for a row of tiles. Each is centred on its `x` as far as `width` and its neighbours allow. */
export function AnchoredLabels({ labels, width, color }: AnchoredLabelsProps) {
  const { fontScale } = useTheme();
  const unscaledLabels = labels.map(({ text, x }) => ({ text, x: x / fontScale }));

  return arrangeLabelRows(unscaledLabels, width / fontScale).map((row, rowIndex) => (
    <View key={rowIndex} style={{ width, height: getLabelHeight() * fontScale }}>
      {row.map(({ text, x }, index) => {
        const labelWidth = estimateLabelWidth(text) * fontScale;
        const position = { left: x * fontScale - labelWidth / 2, minWidth: labelWidth };
        return (
          <ThemedText
            key={index}
            variant="caption"
            color={color}
            isCentered
            style={[styles.label, position]}
          >
            {text}
          </ThemedText>
        );
      })}
    </View>
  ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
