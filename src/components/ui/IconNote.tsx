import { View } from 'react-native';

import type { Icon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export function IconNote({ icon, children }: { icon: Icon; children: string }) {
  return (
    <View style={layoutStyles.row}>
      <View>
        <ThemedIcon icon={icon} color="textSecondary" />
      </View>
      <ThemedText variant="caption" color="textSecondary">
        {children}
      </ThemedText>
    </View>
  );
}
