import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { findMistakeMessage } from '../../games/grading';
import type { Item } from '../../games/item';
import { useHaptics } from '../../hooks/useHaptics';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useSessionState } from '../../hooks/useStores';
import { toSpokenDigits } from '../../utils/speech';
import { AnswerLine } from '../ui/AnswerLine';
import { MathText } from '../ui/MathText';
import { Overline } from '../ui/Overline';
import { RowPanel } from '../ui/Panel';
import { Verdict } from '../ui/Verdict';

export function FeedbackPanel({ item }: { item: Item }) {
  const { isCorrect, givenAnswer, correctAnswer, explanation } = item;
  const triggerHaptic = useHaptics();
  const mistakeMessage = useSessionState(({ question, input }) =>
    findMistakeMessage(question, input),
  );
  const isDigitSequence = useSessionState(({ question }) => question.answer.kind === 'digits');
  const answerProps = { variant: 'heading', isDigitSequence } as const;

  const spokenAnswer = isDigitSequence ? toSpokenDigits(correctAnswer) : correctAnswer;
  const spokenVerdict = isCorrect ? 'Correct.' : `Incorrect. The answer is ${spokenAnswer}.`;
  useAnnouncement([spokenVerdict, mistakeMessage, explanation].join(' '));
  useEffect(() => triggerHaptic(isCorrect ? 'success' : 'failure'), [triggerHaptic, isCorrect]);

  return (
    <RowPanel>
      <View style={styles.group}>
        <Verdict isCorrect={isCorrect} isLarge />
        {mistakeMessage !== undefined && <MathText>{mistakeMessage}</MathText>}
      </View>
      {givenAnswer !== null && givenAnswer !== correctAnswer && (
        <AnswerLine label="Your answer" answer={givenAnswer} {...answerProps} />
      )}
      <AnswerLine label="Correct answer" answer={correctAnswer} color="success" {...answerProps} />
      <View style={styles.group}>
        <Overline>Why</Overline>
        <MathText>{explanation}</MathText>
      </View>
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
