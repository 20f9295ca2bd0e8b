import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MOTION, SPACE } from '../../constants/theme';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useDispatchEvent } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { ActionButton } from '../ui/ActionButton';
import { ScrollBody } from '../ui/ScrollBody';

interface FeedbackBodyProps {
  heading: ReactNode;
  figure: ReactNode;
  panel: ReactNode;
}

/** The layout of every game's feedback: `figure` takes the space between `heading` and `panel`. */
export function FeedbackBody({ heading, figure, panel }: FeedbackBodyProps) {
  const { isReducedMotion } = useTheme();
  const dispatchEvent = useDispatchEvent();
  const nextButtonRef = useInitialFocus<View>();
  const scrollRef = useRef<ScrollView>(null);

  // A small window or large text would otherwise leave the verdict below the visible area.
  function scrollToPanel(event: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollBody
      ref={scrollRef}
      footer={
        <ActionButton
          ref={nextButtonRef}
          label="Next"
          onPress={() => dispatchEvent({ type: 'next' })}
        />
      }
    >
      {heading}
      <View style={styles.figure}>{figure}</View>
      <Animated.View
        entering={isReducedMotion ? undefined : FadeInDown.duration(MOTION.feedbackMs)}
        onLayout={scrollToPanel}
      >
        {panel}
      </Animated.View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, justifyContent: 'center', marginVertical: -SPACE.sm },
});
