import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { GAME_DEFINITIONS } from '../../games/definitions';
import { useMissedBestText } from '../../hooks/useMissedBestText';
import type { SessionWithItems } from '../../session/records';
import { describeSessionCondition, listSessionLabels } from '../../session/sessionText';
import { formatDuration } from '../../utils/dateFormat';
import { formatAccuracy, formatNumber } from '../../utils/numberFormat';
import { Badge } from '../ui/Badge';
import { MetricPanel } from '../ui/MetricPanel';
import { ThemedText } from '../ui/ThemedText';
import { ANSWER_OVERVIEWS } from './answerOverviews';
import { ScoreHeadline } from './ScoreHeadline';
import { TypeBreakdown } from './TypeBreakdown';

interface SessionSummaryProps {
  title: string;
  record: SessionWithItems;
  /** Shown under the score, beside the session's labels. */
  children?: ReactNode;
}

/** The figures that Results and Session detail share. */
export function SessionSummary({ title, record, children }: SessionSummaryProps) {
  const { session, items } = record;
  const resultText = GAME_DEFINITIONS[session.gameId].scoring.describeResult?.(items);
  const AnswerOverview = ANSWER_OVERVIEWS[session.gameId];
  const missedBestText = useMissedBestText(session);

  return (
    <View style={styles.summary}>
      <View>
        <ThemedText role="heading" variant="button" isCentered>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary" isCentered>
          {describeSessionCondition(session)}
        </ThemedText>
      </View>
      <View style={styles.score}>
        <ScoreHeadline session={session} />
        {resultText !== undefined && (
          <ThemedText isCentered style={styles.resultText}>
            {resultText}
          </ThemedText>
        )}
        <View style={styles.labels}>
          {listSessionLabels(session).map((label) => (
            <Badge key={label} label={label} />
          ))}
          {children}
        </View>
        {missedBestText !== undefined && (
          <ThemedText variant="caption" color="textSecondary" isCentered>
            {missedBestText}
          </ThemedText>
        )}
      </View>
      <MetricPanel
        metrics={[
          { label: 'Accuracy', value: formatAccuracy(session) },
          { label: 'Answered', value: formatNumber(session.answered) },
          { label: 'Duration', value: formatDuration(session.durationMs) },
        ]}
      />
      {AnswerOverview && <AnswerOverview record={record} />}
      <TypeBreakdown gameId={session.gameId} totalsByType={session.totalsByType} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.lg },
  // Confetti overflows this view and must cover the panels that follow.
  score: { zIndex: 1, gap: SPACE.xs },
  resultText: { marginBottom: SPACE.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
