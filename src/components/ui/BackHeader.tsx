import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { navigateBack } from '../shell/navigation';
import { IconButton } from './ActionButton';
import { CaretLeftIcon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface BackHeaderProps {
  title?: string;
  action?: ReactNode;
  onBack?(): void;
}

export function BackHeader({ title, action, onBack = navigateBack }: BackHeaderProps) {
  const { isLargeText } = useTheme();
  // Equal side columns centre the title; large text needs their width instead.
  const sideStyle = !isLargeText && layoutStyles.fill;

  return (
    <View style={layoutStyles.row}>
      <View style={[sideStyle, styles.leading]}>
        <IconButton label="Back" icon={CaretLeftIcon} onPress={onBack} />
      </View>
      {title !== undefined && (
        <ThemedText role="heading" variant="button" style={isLargeText && layoutStyles.fill}>
          {title}
        </ThemedText>
      )}
      <View style={[sideStyle, styles.trailing]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { alignItems: 'flex-start' },
  trailing: { alignItems: 'flex-end' },
});
