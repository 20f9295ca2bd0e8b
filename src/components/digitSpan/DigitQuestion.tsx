import { useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { TypedAnswerSpec } from '../../games/types';
import { useSessionState } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { Prompt } from '../play/Prompt';
import { AnswerHint } from '../play/question/AnswerHint';
import { AnswerKeypad } from '../play/question/AnswerKeypad';
import { ScrollBody } from '../ui/ScrollBody';
import { DigitCells } from './DigitCells';

function TypedDigits({ cellCount }: { cellCount: number }) {
  const input = useSessionState((state) => state.input);
  return <DigitCells digits={input} cellCount={cellCount} isEditable />;
}

/**
 * The player must not have to scroll during recall. The field, keypad and Submit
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
      <Prompt takesFocus />
      <View style={styles.field}>
        {!canPinTallFooter && <AnswerHint answer={answer} />}
        <TypedDigits cellCount={answer.value.length} />
      </View>
      {canPinTallFooter && <AnswerHint answer={answer} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
});
