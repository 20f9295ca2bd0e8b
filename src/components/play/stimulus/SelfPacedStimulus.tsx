import type { ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { SPACE } from '../../../constants/theme';
import type { Stimulus } from '../../../games/types';
import { useInitialFocus } from '../../../hooks/useScreenReader';
import { useDispatchEvent, useSessionState } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { useUnseenContent } from '../../../hooks/useUnseenContent';
import { selectFrame } from '../../../session/state';
import { ActionButton } from '../../ui/ActionButton';
import { CaretDownIcon } from '../../ui/icons';
import { ScrollBody } from '../../ui/ScrollBody';
import { ThemedText } from '../../ui/ThemedText';
import { SessionOverline } from '../SessionOverline';

function Instruction({ stimulus }: { stimulus: Stimulus }) {
  const { isLargeText } = useTheme();
  const instructionRef = useInitialFocus<Text>();
  return (
    <View style={styles.instruction}>
      <SessionOverline />
      <ThemedText ref={instructionRef} role="heading" variant={isLargeText ? 'button' : 'prompt'}>
        {stimulus.instruction}
      </ThemedText>
      <ThemedText variant={isLargeText ? 'caption' : 'body'} color="textSecondary">
        {stimulus.note}
      </ThemedText>
    </View>
  );
}

interface SelfPacedStimulusProps {
  stimulus: Stimulus;
  children: ReactNode;
}

/** Ready cannot be undone, so the button scrolls instead until all of the stimulus has been in view. */
function StimulusBody({ stimulus, children }: SelfPacedStimulusProps) {
  const dispatchEvent = useDispatchEvent();
  const isWaiting = useSessionState((state) => selectFrame(state)?.durationMs === null);
  const { scrollProps, hasUnseenContent, showNextPage } = useUnseenContent();
  const buttonProps = hasUnseenContent
    ? ({
        label: 'Show more',
        icon: CaretDownIcon,
        variant: 'accent',
        onPress: showNextPage,
      } as const)
    : { label: 'Ready', onPress: () => dispatchEvent({ type: 'ready' }) };

  return (
    <ScrollBody {...scrollProps} footer={<ActionButton disabled={!isWaiting} {...buttonProps} />}>
      <Instruction stimulus={stimulus} />
      {children}
      <ThemedText variant="caption" color="textSecondary" isCentered style={styles.reminder}>
        This is hidden once you tap Ready.
      </ThemedText>
    </ScrollBody>
  );
}

export function SelfPacedStimulus(props: SelfPacedStimulusProps) {
  return <StimulusBody key={props.stimulus.instruction} {...props} />;
}

const styles = StyleSheet.create({
  instruction: { gap: SPACE.xs, paddingTop: SPACE.sm },
  reminder: { marginTop: 'auto' },
});
