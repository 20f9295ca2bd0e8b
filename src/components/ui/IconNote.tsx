import { View } from 'react-native';

import { SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { Icon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

export function IconNote({ icon: NoteIcon, children }: { icon: Icon; children: string }) {
  const { colors } = useTheme();
  return (
    <View style={layoutStyles.row}>
      <View>
        <NoteIcon size={SIZE.icon} color={colors.textSecondary} />
      </View>
      <ThemedText variant="caption" color="textSecondary">
        {children}
      </ThemedText>
    </View>
  );
}
