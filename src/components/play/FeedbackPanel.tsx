import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { Item } from '../../games/item';
import { useSessionState } from '../../hooks/useStores';
import { AnswerLine } from '../ui/AnswerLine';
import { Explanation } from '../ui/Explanation';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { RowPanel } from '../ui/Panel';
import { Verdict } from '../ui/Verdict';

interface FeedbackPanelProps {
  item: Item;
  mistakeMessage: string | undefined;
  lessonButton: ReactNode;
}

export function FeedbackPanel({ item, mistakeMessage, lessonButton }: FeedbackPanelProps) {
  const { isCorrect, givenAnswer, correctAnswer, explanation } = item;
  const steps = useSessionState(({ question }) => question.steps);

  return (
    <RowPanel>
      <View style={styles.group}>
        <View style={layoutStyles.splitRow}>
          <Verdict isCorrect={isCorrect} isLarge />
          {givenAnswer !== null && givenAnswer !== correctAnswer && (
            <MathText variant="caption" color="textSecondary">
              {`You answered ${givenAnswer}`}
            </MathText>
          )}
        </View>
        {mistakeMessage !== undefined && <MathText>{mistakeMessage}</MathText>}
      </View>
      <AnswerLine label="Correct answer" answer={correctAnswer} variant="heading" color="success" />
      <Explanation reason={explanation} steps={steps} action={lessonButton} />
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
