import { View } from 'react-native';

import { SIZE } from '../../constants/theme';
import { CheckCircleIcon, XCircleIcon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

/** Right or wrong, as an icon and a word as well as a colour. */
export function Verdict({ isCorrect, isLarge }: { isCorrect: boolean; isLarge?: boolean }) {
  const color = isCorrect ? 'success' : 'danger';
  return (
    <View style={layoutStyles.row}>
      <ThemedIcon
        icon={isCorrect ? CheckCircleIcon : XCircleIcon}
        size={isLarge ? SIZE.iconLarge : SIZE.icon}
        color={color}
        weight="fill"
      />
      <ThemedText variant={isLarge ? 'heading' : 'label'} color={color}>
        {isCorrect ? 'Correct' : 'Incorrect'}
      </ThemedText>
    </View>
  );
}
