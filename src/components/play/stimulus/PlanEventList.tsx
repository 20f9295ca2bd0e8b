import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { PRIORITY_LABELS } from '../../../games/planning/priorities';
import type { PlanEvent, Priority } from '../../../games/types';
import { useSpokenText } from '../../../hooks/useScreenReader';
import { useTheme } from '../../../hooks/useTheme';
import { formatLongDate } from '../../../utils/dateFormat';
import { Badge, type BadgeVariant } from '../../ui/Badge';
import { layoutStyles } from '../../ui/layoutStyles';
import { RowPanel } from '../../ui/Panel';
import { Section } from '../../ui/Section';
import { ThemedText } from '../../ui/ThemedText';

const PRIORITY_VARIANTS: Record<Priority, BadgeVariant> = { 1: 'solid', 2: 'outline', 3: 'muted' };

function PlanEventRow({ event: { label, time, priority } }: { event: PlanEvent }) {
  const { isLargeText } = useTheme();
  const spokenText = useSpokenText(`${time}, ${label}, ${PRIORITY_LABELS[priority]} priority`);
  return (
    <View accessible aria-label={spokenText} style={layoutStyles.splitRow}>
      <View style={layoutStyles.splitRow}>
        <ThemedText variant="button" color="accent" isTabular>
          {time}
        </ThemedText>
        {!isLargeText && <ThemedText variant="button">{label}</ThemedText>}
      </View>
      <Badge label={PRIORITY_LABELS[priority]} variant={PRIORITY_VARIANTS[priority]} />
      {isLargeText && (
        <ThemedText variant="button" style={styles.fullWidth}>
          {label}
        </ThemedText>
      )}
    </View>
  );
}

export function PlanEventList({ events }: { events: readonly PlanEvent[] }) {
  const { notation } = useTheme();
  const dates = [...new Set(events.map((event) => event.date))];
  return (
    <View style={styles.days}>
      {dates.map((date) => (
        <Section key={date} title={formatLongDate(date, notation)}>
          <RowPanel>
            {events
              .filter((event) => event.date === date)
              .map((event) => (
                <PlanEventRow key={event.label} event={event} />
              ))}
          </RowPanel>
        </Section>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { gap: SPACE.sm },
  fullWidth: { width: '100%' },
});
