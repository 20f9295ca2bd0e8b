import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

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
