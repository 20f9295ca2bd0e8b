import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView, type Text } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { StepText } from '../../games/tutorials/types';
import { useAnnouncement, useInitialFocus } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { ActionButton } from '../ui/ActionButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel } from '../ui/Panel';
import { ScrollBody } from '../ui/ScrollBody';
import { ThemedText } from '../ui/ThemedText';
import { Verdict } from '../ui/Verdict';

export interface StepViewProps<Step> {
  step: Step;
  onNext(): void;
}

export interface StepFeedback {
  isCorrect: boolean;
  message: string;
}

interface StepLayoutProps {
  step: StepText;
  children?: ReactNode;
  /** Next replaces them once `feedback` is correct; until then the player can try again. */
  controls: ReactNode;
  feedback?: StepFeedback;
  onNext?(): void;
}

export function StepLayout({ step, children, controls, feedback, onNext }: StepLayoutProps) {
  const { isCompact } = useTheme();
  const isSolved = feedback?.isCorrect === true;
  const scrollRef = useRef<ScrollView>(null);
  const instructionRef = useInitialFocus<Text>();
  const nextButtonRef = useInitialFocus<View>(isSolved);
  useAnnouncement(feedback && `${isSolved ? 'Correct' : 'Incorrect'}. ${feedback.message}`);

  function scrollToFeedback(event: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollBody
      ref={scrollRef}
      isFooterTall
      footer={
        isSolved ? <ActionButton ref={nextButtonRef} label="Next" onPress={onNext} /> : controls
      }
    >
      <View style={layoutStyles.stack}>
        <ThemedText ref={instructionRef} role="heading" variant={isCompact ? 'button' : 'prompt'}>
          {step.instruction}
        </ThemedText>
        <ThemedText color="textSecondary">{step.note}</ThemedText>
      </View>
      <View style={styles.content}>{children}</View>
      {feedback && (
        // The key makes each new message lay out, and so scroll into view.
        <Panel key={feedback.message} style={styles.feedback} onLayout={scrollToFeedback}>
          <Verdict isCorrect={isSolved} />
          <ThemedText>{feedback.message}</ThemedText>
        </Panel>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  feedback: { gap: SPACE.xs, paddingVertical: SPACE.md },
});
