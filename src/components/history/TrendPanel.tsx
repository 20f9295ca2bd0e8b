import { View } from 'react-native';

import type { FinishedSession } from '../../session/records';
import { computeAccuracyTrend, sumAnswerCounts } from '../../session/statistics';
import { getElement } from '../../utils/arrays';
import { formatShortDate } from '../../utils/dateFormat';
import { formatAccuracy, formatCount } from '../../utils/numberFormat';
import { layoutStyles } from '../ui/layoutStyles';
import { Overline } from '../ui/Overline';
import { Panel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';
import { TrendChart } from './TrendChart';

interface TrendPanelProps {
  /** At least one session, newest first. */
  sessions: readonly FinishedSession[];
  today: Date;
}

export function TrendPanel({ sessions, today }: TrendPanelProps) {
  const accuracies = computeAccuracyTrend(sessions);
  const averageText = formatAccuracy(sumAnswerCounts(sessions));
  const countText = formatCount(sessions.length, 'session');
  const endpointIndexes = sessions.length === 1 ? [0] : [sessions.length - 1, 0];
  const endpoints = endpointIndexes.map((index) => getElement(sessions, index));
  const formatDate = ({ endedAt }: FinishedSession) => formatShortDate(endedAt, today);
  const rangeText = endpoints
    .map((session) => `${formatAccuracy(session)} on ${formatDate(session)}`)
    .join(' to ');

  return (
    <Panel
      accessible
      role="img"
      aria-label={`Accuracy trend over ${countText}: ${rangeText}. Average ${averageText}.`}
    >
      <View style={layoutStyles.splitRow}>
        <Overline>Accuracy trend</Overline>
        <ThemedText variant="caption" color="textSecondary">
          Average <ThemedText variant="label">{averageText}</ThemedText>
        </ThemedText>
      </View>
      {accuracies.length < sessions.length && (
        <ThemedText variant="caption" color="textSecondary">
          {`${countText}, averaged into ${accuracies.length} points`}
        </ThemedText>
      )}
      <TrendChart accuracies={accuracies} dateLabels={endpoints.map(formatDate)} />
    </Panel>
  );
}
