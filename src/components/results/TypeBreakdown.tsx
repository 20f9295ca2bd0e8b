import { StyleSheet, View } from 'react-native';

import type { GameId } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { GAME_DEFINITIONS } from '../../games/definitions';
import type { Session, TypeTotals } from '../../session/records';
import { formatSeconds } from '../../utils/dateFormat';
import { formatAccuracy, NO_BREAK_SPACE } from '../../utils/numberFormat';
import { toSpokenMath } from '../../utils/speech';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';

interface TypeRowProps {
  label: string;
  totals: TypeTotals;
  note: string | undefined;
}

function TypeRow({ label, totals, note }: TypeRowProps) {
  const { correct, answered, totalResponseMs } = totals;
  const accuracyText = formatAccuracy(totals);
  const meanTimeText = `${formatSeconds(totalResponseMs / answered)} avg`.replaceAll(
    ' ',
    NO_BREAK_SPACE,
  );
  const spokenText = `${label}: ${correct} out of ${answered}, ${accuracyText}, ${toSpokenMath(meanTimeText)}`;

  return (
    <View
      accessible
      aria-label={note ? `${spokenText}, ${note}` : spokenText}
      style={layoutStyles.splitRow}
    >
      <ThemedText variant="label">{label}</ThemedText>
      <ThemedText variant="caption" color={note ? 'text' : 'textSecondary'} isTabular>
        {`${correct}/${answered} · ${note ?? `${accuracyText} · ${meanTimeText}`}`}
      </ThemedText>
    </View>
  );
}

interface TypeBreakdownProps {
  gameId: GameId;
  totalsByType: Session['totalsByType'];
  /** A type's note is shown instead of its accuracy and mean time. */
  getNote?(typeId: string): string | undefined;
}

/** Accuracy and mean time by question type. Renders nothing for a game without types. */
export function TypeBreakdown({ gameId, totalsByType, getNote }: TypeBreakdownProps) {
  const rows = GAME_DEFINITIONS[gameId].questionTypes.flatMap(({ id, label }) => {
    const totals = totalsByType[id];
    return totals ? <TypeRow key={id} label={label} totals={totals} note={getNote?.(id)} /> : [];
  });
  if (rows.length === 0) return null;

  return (
    <Section title="By question type">
      <Panel style={styles.panel}>{rows}</Panel>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, paddingVertical: SPACE.md },
});
