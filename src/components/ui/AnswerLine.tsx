import { View } from 'react-native';

import { toSpokenDigits, toSpokenMath } from '../../utils/speech';
import { layoutStyles } from './layoutStyles';
import { ThemedText, type ThemedTextProps } from './ThemedText';

interface AnswerLineProps extends Pick<ThemedTextProps, 'variant' | 'color'> {
  label: string;
  answer: string;
  /** `answer` is spoken digit by digit, not as a number. */
  isDigitSequence: boolean;
}

export function AnswerLine({ label, answer, isDigitSequence, ...textProps }: AnswerLineProps) {
  const spokenAnswer = isDigitSequence ? toSpokenDigits(answer) : toSpokenMath(answer);
  return (
    <View accessible aria-label={`${label}: ${spokenAnswer}`} style={layoutStyles.splitRow}>
      <ThemedText color="textSecondary">{label}</ThemedText>
      <ThemedText isTabular {...textProps}>
        {answer}
      </ThemedText>
    </View>
  );
}
