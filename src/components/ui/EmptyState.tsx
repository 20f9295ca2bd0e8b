import { View } from 'react-native';

import { IconPlate } from './IconPlate';
import type { Icon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: Icon;
  title: string;
  message: string;
}

export function EmptyState({ icon, title, message }: EmptyStateProps) {
  return (
    <View style={layoutStyles.centeredFill}>
      <IconPlate icon={icon} isLarge />
      <ThemedText role="heading" variant="heading" isCentered>
        {title}
      </ThemedText>
      <ThemedText color="textSecondary" isCentered>
        {message}
      </ThemedText>
    </View>
  );
}
