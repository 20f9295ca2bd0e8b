import { View } from 'react-native';

import { SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { CheckCircleIcon, XCircleIcon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

/** Right or wrong, as an icon and a word as well as a colour. */
export function Verdict({ isCorrect, isLarge }: { isCorrect: boolean; isLarge?: boolean }) {
  const { colors } = useTheme();
  const color = isCorrect ? 'success' : 'danger';
  const VerdictIcon = isCorrect ? CheckCircleIcon : XCircleIcon;
  return (
    <View style={layoutStyles.row}>
      <VerdictIcon
        size={isLarge ? SIZE.iconLarge : SIZE.icon}
        color={colors[color]}
        weight="fill"
      />
      <ThemedText variant={isLarge ? 'prompt' : 'label'} color={color}>
        {isCorrect ? 'Correct' : 'Incorrect'}
      </ThemedText>
    </View>
  );
}
