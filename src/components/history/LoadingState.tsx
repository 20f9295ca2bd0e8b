import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';

export function LoadingState({ label }: { label: string }) {
  const { colors, isReducedMotion } = useTheme();
  return (
    <View style={layoutStyles.centeredFill}>
      {!isReducedMotion && <ActivityIndicator aria-hidden color={colors.accent} />}
      <ThemedText color="textSecondary" isCentered>
        {label}
      </ThemedText>
    </View>
  );
}
