import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SIZE, SPACE } from '../../constants/theme';
import { describeLures } from '../../games/nback/resultText';
import { computeMeanHitMs, listTrialResults } from '../../games/nback/trialResults';
import { getStepsBack } from '../../games/nback/stepsBack';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTheme } from '../../hooks/useTheme';
import type { SessionWithItems } from '../../session/records';
import { formatSeconds } from '../../utils/dateFormat';
import { IconNote } from '../ui/IconNote';
import { WarningCircleIcon } from '../ui/icons';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';
import { TrialCell } from './TrialCell';

const PREFERRED_COLUMN_COUNT = 7;
const PREFERRED_MAX_ROW_COUNT = 4;
const PANEL_INSET = SPACE.sm + BORDER_WIDTH.hairline;

/** A long sequence gets more columns, and large text fewer. */
function useCellWidth(trialCount: number): number {
  const { fontScale } = useTheme();
  const gridWidth = useContentWidth() - 2 * PANEL_INSET;
  const columnCount = Math.max(
    PREFERRED_COLUMN_COUNT,
    Math.ceil(trialCount / PREFERRED_MAX_ROW_COUNT),
  );
  const maxColumnCount = Math.floor(gridWidth / (SIZE.trialCell * fontScale));
  return Math.floor(gridWidth / Math.min(columnCount, maxColumnCount));
}

/** Every digit of a finished N-back session, marked with its outcome. */
export function SequenceOverview({ record: { session, items } }: { record: SessionWithItems }) {
  const stepsBack = getStepsBack(session.options);
  const trials = listTrialResults(items, stepsBack);
  const cellWidth = useCellWidth(trials.length);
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
            <TrialCell key={index} trial={trial} trialNumber={index + 1} width={cellWidth} />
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
  panel: { gap: SPACE.xs, paddingHorizontal: SPACE.sm, paddingVertical: SPACE.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.xs },
  note: { paddingHorizontal: SPACE.xs },
});
