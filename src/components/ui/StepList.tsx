import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { layoutStyles } from './layoutStyles';
import { MathText } from './MathText';
import { ThemedText } from './ThemedText';

export function StepList({ steps }: { steps: readonly string[] }) {
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <ThemedText aria-hidden variant="label" color="accent" isTabular>
            {index + 1}
          </ThemedText>
          <MathText style={layoutStyles.fill}>{step}</MathText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.xs },
  step: { flexDirection: 'row', gap: SPACE.md },
});
