import { StyleSheet, View, type Text } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { formatDuration } from '../../utils/dateFormat';
import { formatNumber } from '../../utils/numberFormat';
import { ActionButton } from '../ui/ActionButton';
import { IconPlate } from '../ui/IconPlate';
import { PauseIcon, PlayIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { MetricPanel } from '../ui/MetricPanel';
import { ScrollBody } from '../ui/ScrollBody';
import { ThemedText } from '../ui/ThemedText';
import { SessionOverline } from './SessionOverline';

export function PausedView({ isCovered, onEnd }: { isCovered: boolean; onEnd(): void }) {
  const dispatchEvent = useDispatchEvent();
  const titleRef = useInitialFocus<Text>(!isCovered);
  const answeredCount = useSessionState(({ session }) => session.answered);
  const durationMs = useSessionState(({ session }) => session.durationMs);

  const footer = (
    <>
      <ActionButton
        label="Resume"
        icon={PlayIcon}
        onPress={() => dispatchEvent({ type: 'resume' })}
      />
      <ActionButton label="End session" variant="secondary" onPress={onEnd} />
    </>
  );
  return (
    <ScrollBody footer={footer}>
      <View style={layoutStyles.centeredFill}>
        <IconPlate icon={PauseIcon} isLarge />
        <SessionOverline isCentered />
        <ThemedText ref={titleRef} role="heading" variant="title">
          Paused
        </ThemedText>
        <ThemedText color="textSecondary" isCentered>
          The clock is stopped. You will continue from the same point.
        </ThemedText>
        <View style={styles.metrics}>
          <MetricPanel
            metrics={[
              { label: 'Answered', value: formatNumber(answeredCount) },
              { label: 'Time played', value: formatDuration(durationMs) },
            ]}
          />
        </View>
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  metrics: { alignSelf: 'stretch', marginTop: SPACE.md },
});
