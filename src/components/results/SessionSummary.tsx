import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { SessionWithItems } from '../../session/records';
import { describeSessionCondition, listSessionLabels } from '../../session/sessionText';
import { formatDuration } from '../../utils/dateFormat';
import { formatAccuracy, formatNumber } from '../../utils/numberFormat';
import { toSpokenScore } from '../../utils/speech';
import { GAME_VIEWS } from '../gameViews';
import { Badge } from '../ui/Badge';
import { MetricPanel } from '../ui/MetricPanel';
import { ThemedText } from '../ui/ThemedText';
import { ScoreHeadline } from './ScoreHeadline';
import { TypeBreakdown } from './TypeBreakdown';

interface SessionSummaryProps {
  title: string;
  record: SessionWithItems;
  sentence: string | undefined;
  answerStrip?: ReactNode;
  getTypeNote?(typeId: string): string | undefined;
  /** Shown under the score, beside the session's labels. */
  children?: ReactNode;
}

/** The part that is common to Results and Session detail. */
export function SessionSummary({
  title,
  record,
  sentence,
  answerStrip,
  getTypeNote,
  children,
}: SessionSummaryProps) {
  const { session } = record;
  const { AnswerOverview } = GAME_VIEWS[session.gameId];

  return (
    <View style={styles.summary}>
      <View style={styles.headline}>
        <ThemedText role="heading" variant="button" isCentered>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary" isCentered>
          {describeSessionCondition(session)}
        </ThemedText>
        <ScoreHeadline session={session} />
        <View style={styles.labels}>
          {listSessionLabels(session).map((label) => (
            <Badge key={label} label={label} />
          ))}
          {children}
        </View>
        {sentence !== undefined && (
          <ThemedText isCentered aria-label={toSpokenScore(sentence)} style={styles.sentence}>
            {sentence}
          </ThemedText>
        )}
        {answerStrip}
      </View>
      <MetricPanel
        metrics={[
          { label: 'Accuracy', value: formatAccuracy(session) },
          { label: 'Answered', value: formatNumber(session.answered) },
          { label: 'Duration', value: formatDuration(session.durationMs) },
        ]}
      />
      {AnswerOverview && <AnswerOverview record={record} />}
      <TypeBreakdown
        gameId={session.gameId}
        totalsByType={session.totalsByType}
        getNote={getTypeNote}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  // Confetti overflows this view and must cover the panels that follow.
  headline: { zIndex: 1 },
  sentence: { marginTop: SPACE.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
  },
});
