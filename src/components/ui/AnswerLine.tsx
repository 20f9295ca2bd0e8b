import { View } from 'react-native';

import { useSpokenText } from '../../hooks/useScreenReader';
import { layoutStyles } from './layoutStyles';
import { ThemedText, type ThemedTextProps } from './ThemedText';

interface AnswerLineProps extends Pick<ThemedTextProps, 'variant' | 'color'> {
  label: string;
  answer: string;
}

export function AnswerLine({ label, answer, ...textProps }: AnswerLineProps) {
  const spokenAnswer = useSpokenText(answer);
  return (
    <View accessible aria-label={`${label}: ${spokenAnswer}`} style={layoutStyles.splitRow}>
      <ThemedText color="textSecondary">{label}</ThemedText>
      <ThemedText isTabular {...textProps}>
        {answer}
      </ThemedText>
    </View>
  );
}
