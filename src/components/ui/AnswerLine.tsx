import { View } from 'react-native';

import { toSpokenMath } from '../../utils/speech';
import { layoutStyles } from './layoutStyles';
import { ThemedText, type ThemedTextProps } from './ThemedText';

interface AnswerLineProps extends Pick<ThemedTextProps, 'variant' | 'color'> {
  label: string;
  answer: string;
}

export function AnswerLine({ label, answer, ...textProps }: AnswerLineProps) {
  return (
    <View accessible aria-label={`${label}: ${toSpokenMath(answer)}`} style={layoutStyles.splitRow}>
      <ThemedText color="textSecondary">{label}</ThemedText>
      <ThemedText isTabular {...textProps}>
        {answer}
      </ThemedText>
    </View>
  );
}
