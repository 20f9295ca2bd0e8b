import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAME_METADATA } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { findTypeLabel } from '../../games/definitions';
import type { Item } from '../../games/item';
import type { Session } from '../../session/records';
import { formatSeconds } from '../../utils/dateFormat';
import { AnswerLine } from '../ui/AnswerLine';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { Overline } from '../ui/Overline';
import { RowPanel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';
import { Verdict } from '../ui/Verdict';

function formatItemTitle({ gameId, options }: Session, { index, type }: Item): string {
  // N-back's first `stepsBack` trials are numbered in Play, but have no item.
  const displayNumber = index + 1 + (options.stepsBack ?? 0);
  return [`${GAME_METADATA[gameId].questionNoun} ${displayNumber}`, findTypeLabel(gameId, type)]
    .filter(Boolean)
    .join(' · ');
}

interface ItemPanelProps {
  session: Session;
  item: Item;
}

export const ItemPanel = memo(function ItemPanel({ session, item }: ItemPanelProps) {
  const answerProps = {
    variant: 'label',
    isDigitSequence: session.gameId === 'digitSpan',
  } as const;
  return (
    <RowPanel>
      <View style={styles.group}>
        <Overline role="heading" color="accent">
          {formatItemTitle(session, item)}
        </Overline>
        <MathText variant="label">{item.prompt}</MathText>
      </View>
      <View style={styles.group}>
        <View style={layoutStyles.splitRow}>
          <Verdict isCorrect={item.isCorrect} />
          <ThemedText variant="caption" color="textSecondary" isTabular>
            {formatSeconds(item.responseMs)}
          </ThemedText>
        </View>
        <AnswerLine
          label="Your answer"
          answer={item.givenAnswer ?? 'No response'}
          {...answerProps}
        />
        <AnswerLine
          label="Correct answer"
          answer={item.correctAnswer}
          color="success"
          {...answerProps}
        />
      </View>
      <MathText color="textSecondary">{item.explanation}</MathText>
    </RowPanel>
  );
});

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
});
