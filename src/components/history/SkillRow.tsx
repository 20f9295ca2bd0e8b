import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useSpokenText } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import type { TypeTotals } from '../../session/records';
import type { SkillCounts } from '../../session/skills';
import { formatSeconds } from '../../utils/dateFormat';
import { formatAccuracy } from '../../utils/numberFormat';
import { layoutStyles } from '../ui/layoutStyles';
import { Overline } from '../ui/Overline';
import { TextButton } from '../ui/TextButton';
import { ThemedText } from '../ui/ThemedText';
import { IconButton } from '../ui/ActionButton';
import { BookOpenIcon } from '../ui/icons';
import { describeSkillCounts, SkillMarks } from './SkillMarks';

function formatMeanTime({ totalResponseMs, answered }: TypeTotals): string {
  return formatSeconds(totalResponseMs / answered);
}

interface SkillRowProps {
  label: string;
  overline: string | undefined;
  /** Undefined while the skill states are unknown. */
  counts: SkillCounts | undefined;
  /** Undefined if no recent session asked the type. */
  totals: TypeTotals | undefined;
  onPractice(): void;
  /** Undefined if the type has no lesson. */
  onOpenLesson: (() => void) | undefined;
}

/** One question type. */
export function SkillRow({
  label,
  overline,
  counts,
  totals,
  onPractice,
  onOpenLesson,
}: SkillRowProps) {
  const { isLargeText } = useTheme();
  const spokenParts = [
    overline ? `${overline}: ${label}` : label,
    counts && describeSkillCounts(counts),
    totals && `${formatAccuracy(totals)} right, ${formatMeanTime(totals)} per question`,
  ];
  const spokenText = useSpokenText(spokenParts.filter(Boolean).join(', '));

  return (
    <View style={!isLargeText && layoutStyles.row}>
      <View accessible aria-label={spokenText} style={!isLargeText && layoutStyles.fill}>
        {overline && <Overline color="accent">{overline}</Overline>}
        <ThemedText variant="label">{label}</ThemedText>
        <View style={styles.details}>
          {counts && <SkillMarks counts={counts} />}
          {totals && (
            <ThemedText variant="caption" color="textSecondary">
              {`${formatAccuracy(totals)} · ${formatMeanTime(totals)}`}
            </ThemedText>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <TextButton label="Practise" aria-label={`Practise: ${label}`} onPress={onPractice} />
        {onOpenLesson && (
          <IconButton label={`Lesson: ${label}`} icon={BookOpenIcon} onPress={onOpenLesson} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    rowGap: SPACE.xs,
    paddingTop: SPACE.xs,
  },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
});
