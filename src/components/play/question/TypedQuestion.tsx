import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { SPACE } from '../../../constants/theme';
import type { TypedAnswerSpec } from '../../../games/types';
import { useSessionState, useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { ToolButtons, type Tool } from '../../tools/ToolButtons';
import { ToolSheet } from '../../tools/ToolSheet';
import { Overline } from '../../ui/Overline';
import { ScrollBody } from '../../ui/ScrollBody';
import { Touchable } from '../../ui/Touchable';
import { Prompt } from '../Prompt';
import { AnswerField } from './AnswerField';
import { AnswerHint } from './AnswerHint';
import { AnswerKeypad } from './AnswerKeypad';

/** A long prompt can push the field behind a pinned keypad; typing scrolls it into view. */
function useScrollOnInput() {
  const { canPinTallFooter } = useTheme();
  const { sessionStore } = useStores();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!canPinTallFooter) return undefined;
    return sessionStore.subscribe(() => scrollRef.current?.scrollToEnd({ animated: false }));
  }, [canPinTallFooter, sessionStore]);

  return scrollRef;
}

export function TypedQuestion({ answer }: { answer: TypedAnswerSpec }) {
  const { isCompact, canPinTallFooter } = useTheme();
  const hasTable = useSessionState(({ question }) => question.table !== undefined);
  const [openTool, setOpenTool] = useState<Tool | null>(null);
  const scrollRef = useScrollOnInput();
  const closeTool = () => setOpenTool(null);

  if (openTool) {
    return (
      <>
        <ScrollBody>
          <Prompt />
          <Touchable aria-label="Enter your answer" onPress={closeTool}>
            <AnswerField isActive={false} />
          </Touchable>
        </ScrollBody>
        <ToolSheet tool={openTool} onClose={closeTool} />
      </>
    );
  }
  return (
    <ScrollBody
      ref={scrollRef}
      isFooterTall
      footer={
        <AnswerKeypad answer={answer}>
          {/* Above a scrolling keypad, a hint that changes its line count would move the keys. */}
          {!canPinTallFooter && <AnswerHint answer={answer} />}
        </AnswerKeypad>
      }
    >
      <Prompt takesFocus />
      <View style={styles.answer}>
        <View style={styles.labelRow}>
          {!isCompact && !hasTable && <Overline aria-hidden>Your answer</Overline>}
          <ToolButtons onOpen={setOpenTool} />
        </View>
        <AnswerField isActive />
        {canPinTallFooter && <AnswerHint answer={answer} />}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1, gap: SPACE.sm },
  // If the tools do not fit beside the label, they wrap above it.
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACE.sm,
  },
});
