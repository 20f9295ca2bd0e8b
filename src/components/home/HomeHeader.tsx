import { router } from 'expo-router';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { IconButton } from '../ui/ActionButton';
import { ClockCounterClockwiseIcon, GearSixIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';
import { AppMark } from './AppMark';

export function HomeHeader() {
  const { isLargeText } = useTheme();
  return (
    <View style={layoutStyles.row}>
      {!isLargeText && <AppMark />}
      <ThemedText role="heading" variant="title" style={layoutStyles.fill}>
        Sixwit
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
