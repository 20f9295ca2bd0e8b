import type { ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { FONT_SCALE_LIMIT, SIZE, SPACE } from '../../../constants/theme';
import type { Stimulus } from '../../../games/types';
import { useInitialFocus } from '../../../hooks/useScreenReader';
import { useSessionState } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { sumFrameDurations } from '../../../session/state';
import { BottomInset } from '../../ui/BottomInset';
import { layoutStyles } from '../../ui/layoutStyles';
import { ThemedText } from '../../ui/ThemedText';
import { SessionOverline } from '../SessionOverline';
import { CountdownBar } from './CountdownBar';

export interface TimedStimulusProps {
  stimulus: Stimulus;
  /** The current frame. */
  children: ReactNode;
  /** Shown under the timer bar. Its height must not change, or the frame would move. */
  status?: ReactNode;
  /** Shown at the bottom. They take the screen reader's focus in place of the instruction. */
  controls?: ReactNode;
}

/** Never scrolls: the stimulus takes the space that the text and buttons leave. */
export function TimedStimulus({ stimulus, children, status, controls }: TimedStimulusProps) {
  const { isCompact } = useTheme();
  const instructionRef = useInitialFocus<Text>();
  const stimulusStartMs = useSessionState((state) => state.responseStartMs);

  return (
    <>
      <View style={[layoutStyles.contentColumn, styles.layout]}>
        <View style={layoutStyles.stack}>
          <SessionOverline maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed} />
          <ThemedText
            ref={controls ? undefined : instructionRef}
            role="heading"
            variant={isCompact ? 'button' : 'prompt'}
            maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
          >
            {stimulus.instruction}
          </ThemedText>
        </View>
        <View style={styles.center}>
          <View style={styles.stimulus}>{children}</View>
          <CountdownBar key={stimulusStartMs} totalMs={sumFrameDurations(stimulus.frames)} />
          {status}
        </View>
        {controls}
      </View>
      <BottomInset />
    </>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: SPACE.md, paddingTop: SPACE.lg, paddingBottom: SPACE.md },
  center: { flex: 1, justifyContent: 'center', gap: SPACE.md },
  stimulus: { flex: 1, maxHeight: SIZE.stimulusMaxHeight, justifyContent: 'center' },
});
