import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { DEFAULT_STEPS_BACK } from '../../games/nback/constants';
import { describeLures } from '../../games/nback/resultText';
import { computeMeanHitMs, reviewTrials } from '../../games/nback/review';
import type { SessionWithItems } from '../../session/records';
import { formatSeconds } from '../../utils/dateFormat';
import { IconNote } from '../ui/IconNote';
import { WarningCircleIcon } from '../ui/icons';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { TrialCell } from './TrialCell';

/** Every digit of a finished N-back session, marked with its outcome. */
export function SequenceReview({ record: { session, items } }: { record: SessionWithItems }) {
  const stepsBack = session.options.stepsBack ?? DEFAULT_STEPS_BACK;
  const trials = reviewTrials(items, stepsBack);
  if (trials.length === 0) {
    return <IconNote icon={WarningCircleIcon}>The sequence could not be read.</IconNote>;
  }

  const meanHitMs = computeMeanHitMs(items);
  const notes = [
    meanHitMs === undefined ? undefined : `Hits took ${formatSeconds(meanHitMs)} on average.`,
    describeLures(trials, stepsBack),
  ].filter((note) => note !== undefined);

  return (
    <Section title="The sequence">
      <Panel style={styles.panel}>
        <View style={styles.grid}>
          {trials.map((trial, index) => (
            <TrialCell key={index} trial={trial} trialNumber={index + 1} />
          ))}
        </View>
        {notes.map((note) => (
          <ThemedText key={note} variant="caption" color="textSecondary" style={styles.note}>
            {note}
          </ThemedText>
        ))}
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, padding: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  note: { paddingHorizontal: SPACE.xs },
});
