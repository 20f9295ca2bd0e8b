import { useRef } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { MOTION } from '../../constants/theme';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentItem } from '../../session/state';
import { ActionButton } from '../ui/ActionButton';
import { ScrollBody } from '../ui/ScrollBody';
import { FeedbackPanel } from './FeedbackPanel';
import { Prompt } from './Prompt';

export function FeedbackView() {
  const { isReducedMotion } = useTheme();
  const dispatchEvent = useDispatchEvent();
  const item = useSessionState(selectCurrentItem);
  const nextButtonRef = useInitialFocus<View>();
  const scrollRef = useRef<ScrollView>(null);

  // A long prompt or large text would otherwise leave the verdict below the visible area.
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
      <Prompt />
      <Animated.View
        entering={isReducedMotion ? undefined : FadeInDown.duration(MOTION.feedbackMs)}
        style={styles.panel}
        onLayout={scrollToPanel}
      >
        {item && <FeedbackPanel item={item} />}
      </Animated.View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: 'auto' },
});
