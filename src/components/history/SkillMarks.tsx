import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { SkillCounts, SkillStatus } from '../../session/skills';
import { createRange } from '../../utils/arrays';
import { useIconScale } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

const STATUS_ORDER: readonly SkillStatus[] = ['mastered', 'learning', 'new'];
const STATUS_MARKS = {
  mastered: { label: 'Solid', fillWidth: '100%', borderColor: 'accent' },
  learning: { label: 'Learning', fillWidth: '50%', borderColor: 'accent' },
  new: { label: 'New', fillWidth: '0%', borderColor: 'controlBorder' },
} as const;

/** Gives `2 solid, 1 learning`. */
export function describeSkillCounts(counts: SkillCounts): string {
  return STATUS_ORDER.filter((status) => counts[status] > 0)
    .map((status) => `${counts[status]} ${STATUS_MARKS[status].label.toLowerCase()}`)
    .join(', ');
}

function SkillMark({ status }: { status: SkillStatus }) {
  const { colors } = useTheme();
  const size = SPACE.md * useIconScale();
  const { fillWidth, borderColor } = STATUS_MARKS[status];
  return (
    <View style={[styles.mark, { width: size, height: size, borderColor: colors[borderColor] }]}>
      <View style={[styles.fill, { width: fillWidth, backgroundColor: colors.accent }]} />
    </View>
  );
}

/** One circle per skill: full, half full or empty. */
export function SkillMarks({ counts }: { counts: SkillCounts }) {
  return (
    <View style={styles.row}>
      {STATUS_ORDER.flatMap((status) =>
        createRange(1, counts[status]).map((index) => (
          <SkillMark key={`${status}${index}`} status={status} />
        )),
      )}
    </View>
  );
}

export function SkillLegend() {
  return (
    <View aria-hidden style={styles.legend}>
      {STATUS_ORDER.map((status) => (
        <View key={status} style={styles.row}>
          <SkillMark status={status} />
          <ThemedText variant="caption" color="textSecondary">
            {STATUS_MARKS[status].label}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.lg },
  mark: { borderWidth: BORDER_WIDTH.hairline, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%' },
});
