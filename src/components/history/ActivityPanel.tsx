import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SIZE, SPACE } from '../../constants/theme';
import { usePanelContentWidth } from '../../hooks/useContentWidth';
import { useTheme } from '../../hooks/useTheme';
import {
  ACTIVITY_DAY_COUNT,
  summarizeRecentActivity,
  type DayActivity,
} from '../../session/recentActivity';
import type { FinishedSession } from '../../session/records';
import { formatPlayTime, formatWeekday } from '../../utils/dateFormat';
import { getLocalDate } from '../../utils/isoDates';
import { formatCount, formatNumber } from '../../utils/numberFormat';
import { MetricPanel } from '../ui/MetricPanel';
import { ThemedText } from '../ui/ThemedText';

// At 100% text, the least column width that fits "Today". A narrower column shows an initial.
const MIN_NAME_WIDTH = SIZE.plate;

interface DayBarProps {
  day: DayActivity;
  /** At least 1. */
  maxSessionCount: number;
  isToday: boolean;
}

function DayBar({ day: { date, sessionCount }, maxSessionCount, isToday }: DayBarProps) {
  const { colors, fontScale } = useTheme();
  const fitsName = usePanelContentWidth() / ACTIVITY_DAY_COUNT >= MIN_NAME_WIDTH * fontScale;
  const weekday = formatWeekday(date);
  const shortName = isToday ? 'Today' : weekday.slice(0, 3);
  const barStyle = {
    height: (SIZE.control * sessionCount) / maxSessionCount,
    backgroundColor: sessionCount > 0 ? colors.accent : colors.controlBorder,
  };

  return (
    <View
      accessible
      aria-label={`${isToday ? 'Today' : weekday}: ${formatCount(sessionCount, 'session')}`}
      style={styles.day}
    >
      <ThemedText variant="caption" color="textSecondary" isCentered isTabular>
        {formatNumber(sessionCount)}
      </ThemedText>
      <View style={[styles.bar, barStyle]} />
      <ThemedText variant="caption" color={isToday ? 'accent' : 'textSecondary'} isCentered>
        {fitsName ? shortName : weekday.charAt(0)}
      </ThemedText>
    </View>
  );
}

interface ActivityPanelProps {
  sessions: readonly FinishedSession[];
  today: Date;
}

export function ActivityPanel({ sessions, today }: ActivityPanelProps) {
  const localDate = getLocalDate(today);
  const { days, sessionCount, gameCount, durationMs } = useMemo(
    () => summarizeRecentActivity(sessions, localDate),
    [sessions, localDate],
  );
  const maxSessionCount = Math.max(1, ...days.map((day) => day.sessionCount));

  return (
    <MetricPanel
      metrics={[
        { label: sessionCount === 1 ? 'Session' : 'Sessions', value: formatNumber(sessionCount) },
        { label: 'Played', value: formatPlayTime(durationMs) },
        { label: gameCount === 1 ? 'Game' : 'Games', value: formatNumber(gameCount) },
      ]}
    >
      <View style={styles.days}>
        {days.map((day) => (
          <DayBar
            key={day.date}
            day={day}
            maxSessionCount={maxSessionCount}
            isToday={day.date === localDate}
          />
        ))}
      </View>
    </MetricPanel>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row' },
  day: { flex: 1, justifyContent: 'flex-end', gap: SPACE.xs },
  bar: { minHeight: BORDER_WIDTH.hairline, marginHorizontal: SPACE.xs, borderRadius: SPACE.sm },
});
