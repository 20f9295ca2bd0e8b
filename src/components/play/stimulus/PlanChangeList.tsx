import { View } from 'react-native';

import type { PlanChange } from '../../../games/types';
import { layoutStyles } from '../../ui/layoutStyles';
import { RowPanel } from '../../ui/Panel';
import { ThemedText } from '../../ui/ThemedText';

export function PlanChangeList({ changes }: { changes: readonly PlanChange[] }) {
  return (
    <RowPanel>
      {changes.map(({ eventLabel, newTime }) => (
        <View key={eventLabel} accessible style={layoutStyles.splitRow}>
          <ThemedText variant="button">{eventLabel}</ThemedText>
          <ThemedText variant="button" color="accent" isTabular>
            moves to {newTime}
          </ThemedText>
        </View>
      ))}
    </RowPanel>
  );
}
