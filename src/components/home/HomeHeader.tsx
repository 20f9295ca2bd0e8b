import { router } from 'expo-router';
import { View } from 'react-native';

import { IconButton } from '../ui/ActionButton';
import { ClockCounterClockwiseIcon, GearSixIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';

export function HomeHeader() {
  return (
    <View style={layoutStyles.row}>
      <ThemedText role="heading" aria-label="Sixwit" variant="title" style={layoutStyles.fill}>
        Sixwit
        <ThemedText variant="title" color="accent">
          .
        </ThemedText>
      </ThemedText>
      <IconButton
        label="History"
        icon={ClockCounterClockwiseIcon}
        onPress={() => router.navigate('/history')}
      />
      <IconButton
        label="Settings"
        icon={GearSixIcon}
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}
