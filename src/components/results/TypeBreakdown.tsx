import { StyleSheet, View } from 'react-native';

import type { GameId } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { GAME_DEFINITIONS } from '../../games/definitions';
import type { Session, TypeTotals } from '../../session/records';
import { computeAccuracy } from '../../utils/accuracy';
import { formatSeconds } from '../../utils/dateFormat';
import { formatAccuracy, NO_BREAK_SPACE } from '../../utils/numberFormat';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';

function TypeRow({ label, totals }: { label: string; totals: TypeTotals }) {
  const { correct, answered, totalResponseMs } = totals;
  const accuracyText = formatAccuracy(totals);
  const meanTimeText = `${formatSeconds(totalResponseMs / answered)} avg`.replaceAll(
    ' ',
    NO_BREAK_SPACE,
  );

  return (
    <View
      accessible
      aria-label={`${label}: ${correct} out of ${answered}, ${accuracyText}, ${meanTimeText}`}
      style={styles.row}
    >
      <View style={layoutStyles.splitRow}>
        <ThemedText variant="label">{label}</ThemedText>
        <ThemedText variant="caption" color="textSecondary" isTabular>
          {`${correct}/${answered} · ${accuracyText} · ${meanTimeText}`}
        </ThemedText>
      </View>
      <View aria-hidden>
        <ProgressBar label={label} valueText={accuracyText} progress={computeAccuracy(totals)} />
      </View>
    </View>
  );
}

interface TypeBreakdownProps {
  title?: string;
  gameId: GameId;
  totalsByType: Session['totalsByType'];
}

/** Accuracy and mean time by question type. Renders nothing for a game without types. */
export function TypeBreakdown({
  title = 'By question type',
  gameId,
  totalsByType,
}: TypeBreakdownProps) {
  const rows = GAME_DEFINITIONS[gameId].questionTypes.flatMap(({ id, label }) => {
    const totals = totalsByType[id];
    return totals ? <TypeRow key={id} label={label} totals={totals} /> : [];
  });
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      <Panel style={styles.panel}>{rows}</Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
  row: { gap: SPACE.xs },
});
