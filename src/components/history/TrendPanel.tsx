import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useSpokenText } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { hasRequiredAnswers } from '../../session/completion';
import type { FinishedSession } from '../../session/records';
import type { ConditionGroup } from '../../session/statistics';
import {
  computeAxisMax,
  computeTrendPoints,
  getTrendValue,
  TREND_METRICS,
  type TrendMetric,
} from '../../session/trend';
import { describeTrend } from '../../session/trendText';
import { getElement } from '../../utils/arrays';
import { formatRelativeDate } from '../../utils/dateFormat';
import { toSpokenScore } from '../../utils/speech';
import { IconNote } from '../ui/IconNote';
import { InfoIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel } from '../ui/Panel';
import { SegmentedControl } from '../ui/SegmentedControl';
import { ThemedText } from '../ui/ThemedText';
import { TrendChart } from './TrendChart';

const METRIC_TEXTS: Record<TrendMetric, { label: string; tickSuffix: string }> = {
  accuracy: { label: 'Accuracy', tickSuffix: '%' },
  score: { label: 'Score', tickSuffix: '' },
  time: { label: 'Time', tickSuffix: ' s' },
};
const SEGMENTS = TREND_METRICS.map((value) => ({ value, label: METRIC_TEXTS[value].label }));

interface TrendViewProps {
  /** At least one session of one condition, newest first. */
  sessions: readonly FinishedSession[];
  today: Date;
}

function TrendView({ sessions, today }: TrendViewProps) {
  const { notation } = useTheme();
  const [metric, setMetric] = useState<TrendMetric>('accuracy');
  const points = useMemo(() => computeTrendPoints(sessions), [sessions]);
  const { label, tickSuffix } = METRIC_TEXTS[metric];
  const sessionCount = sessions.length;
  const sentence = describeTrend(
    { condition: getElement(sessions, 0), points, sessionCount },
    metric,
  );
  const spokenSentence = useSpokenText(toSpokenScore(sentence));
  const dateLabels = (sessionCount === 1 ? [0] : [sessionCount - 1, 0]).map((index) =>
    formatRelativeDate(getElement(sessions, index).endedAt, today, notation),
  );

  return (
    <>
      <SegmentedControl label="Trend" segments={SEGMENTS} value={metric} onChange={setMetric} />
      <View
        accessible
        role="img"
        aria-label={`${label} trend, ${dateLabels.join(' to ')}. ${spokenSentence}`}
        style={layoutStyles.stack}
      >
        <TrendChart
          values={points.map((point) => getTrendValue(point, metric))}
          axisMax={computeAxisMax(points, metric)}
          tickSuffix={tickSuffix}
          dateLabels={dateLabels}
        />
        <ThemedText variant="caption">{sentence}</ThemedText>
      </View>
    </>
  );
}

interface TrendPanelProps {
  group: ConditionGroup;
  today: Date;
  /** The panel's title row. */
  children: ReactNode;
}

export function TrendPanel({ group, today, children }: TrendPanelProps) {
  const fullSessions = useMemo(() => group.sessions.filter(hasRequiredAnswers), [group]);
  return (
    <Panel style={styles.panel}>
      {children}
      {fullSessions.length > 0 ? (
        <TrendView sessions={fullSessions} today={today} />
      ) : (
        <IconNote icon={InfoIcon}>
          No trend yet. Sessions that ended early are not plotted.
        </IconNote>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs, paddingTop: SPACE.xs },
});
