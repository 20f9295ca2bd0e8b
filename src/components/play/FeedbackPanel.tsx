import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { Item } from '../../games/item';
import { useTheme } from '../../hooks/useTheme';
import { AnswerLine } from '../ui/AnswerLine';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { RowPanel } from '../ui/Panel';
import { Verdict } from '../ui/Verdict';

interface FeedbackPanelProps {
  item: Item;
  mistakeMessage: string | undefined;
  /** The last row. */
  children: ReactNode;
}

export function FeedbackPanel({ item, mistakeMessage, children }: FeedbackPanelProps) {
  const { isCorrect, givenAnswer, correctAnswer } = item;
  const { isLargeText } = useTheme();
  // At large text it follows the correct answer, which it would otherwise push out of view.
  const mistakeLine = mistakeMessage !== undefined && <MathText>{mistakeMessage}</MathText>;

  return (
    <RowPanel isDense>
      <View style={styles.group}>
        <View style={layoutStyles.splitRow}>
          <Verdict isCorrect={isCorrect} isLarge />
          {givenAnswer !== null && givenAnswer !== correctAnswer && (
            <MathText variant="caption" color="textSecondary">
              {`You answered ${givenAnswer}`}
            </MathText>
          )}
        </View>
        {!isLargeText && mistakeLine}
      </View>
      <AnswerLine label="Correct answer" answer={correctAnswer} variant="heading" color="success" />
      {isLargeText && mistakeLine}
      {children}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
