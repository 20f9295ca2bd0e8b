import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { Item } from '../../games/item';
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
        {mistakeMessage !== undefined && <MathText>{mistakeMessage}</MathText>}
      </View>
      <AnswerLine label="Correct answer" answer={correctAnswer} variant="heading" color="success" />
      {children}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
