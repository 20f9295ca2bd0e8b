import type { ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { SPACE } from '../../../constants/theme';
import type { Stimulus } from '../../../games/types';
import { useInitialFocus } from '../../../hooks/useScreenReader';
import { useDispatchEvent, useSessionState } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { selectFrame } from '../../../session/state';
import { ActionButton } from '../../ui/ActionButton';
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

function ReadyButton() {
  const dispatchEvent = useDispatchEvent();
  const isWaiting = useSessionState((state) => selectFrame(state)?.durationMs === null);
  return (
    <ActionButton
      label="Ready"
      disabled={!isWaiting}
      onPress={() => dispatchEvent({ type: 'ready' })}
    />
  );
}

export function SelfPacedStimulus({
  stimulus,
  children,
}: {
  stimulus: Stimulus;
  children: ReactNode;
}) {
  return (
    <ScrollBody key={stimulus.instruction} isFooterTall footer={<ReadyButton />}>
      <Instruction stimulus={stimulus} />
      {children}
      <ThemedText variant="caption" color="textSecondary" isCentered style={styles.reminder}>
        This is hidden once you tap Ready.
      </ThemedText>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  instruction: { gap: SPACE.sm, paddingTop: SPACE.sm },
  reminder: { marginTop: 'auto' },
});
