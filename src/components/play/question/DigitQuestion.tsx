import { useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { SPACE } from '../../../constants/theme';
import type { TypedAnswerSpec } from '../../../games/types';
import { useSessionState } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { layoutStyles } from '../../ui/layoutStyles';
import { ScrollBody } from '../../ui/ScrollBody';
import { ThemedText } from '../../ui/ThemedText';
import { DigitCells } from '../DigitCells';
import { Prompt } from '../Prompt';
import { AnswerHint } from './AnswerHint';
import { AnswerKeypad } from './AnswerKeypad';

function TypedDigits({ cellCount }: { cellCount: number }) {
  const input = useSessionState((state) => state.input);
  return <DigitCells digits={input} cellCount={cellCount} isEditable />;
}

function StatusNotes() {
  const statusNotes = useSessionState(({ question }) => question.statusNotes);
  return (
    <View style={layoutStyles.splitRow}>
      {statusNotes?.map((note) => (
        <ThemedText key={note} variant="caption" color="textSecondary">
          {note}
        </ThemedText>
      ))}
    </View>
  );
}

/**
 * The player must not have to scroll while holding digits in mind. The field, keypad and Submit
 * therefore come last, and the view stays scrolled to its end.
 */
export function DigitQuestion({ answer }: { answer: TypedAnswerSpec }) {
  const { canPinTallFooter } = useTheme();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <ScrollBody
      ref={scrollRef}
      isFooterTall
      footer={<AnswerKeypad answer={answer} />}
      onResize={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {!canPinTallFooter && <StatusNotes />}
      <Prompt takesFocus />
      <View style={styles.field}>
        {!canPinTallFooter && <AnswerHint answer={answer} />}
        <TypedDigits cellCount={answer.value.length} />
        {canPinTallFooter && <StatusNotes />}
      </View>
      {canPinTallFooter && <AnswerHint answer={answer} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
});
