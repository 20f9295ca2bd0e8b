import { View } from 'react-native';

import { GAME_METADATA } from '../../constants/games';
import { useIsBest } from '../../hooks/useIsBest';
import { useHistoryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { FinishedSession, SessionWithItems } from '../../session/records';
import { explainScore } from '../../session/resultSentence';
import { formatDateTime } from '../../utils/dateFormat';
import { PracticeButton } from '../results/PracticeButton';
import { SessionSummary } from '../results/SessionSummary';
import { Badge } from '../ui/Badge';
import { TrophyIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';
import { ReplayButton } from './ReplayButton';

export function SessionOverview({ record }: { record: SessionWithItems<FinishedSession> }) {
  const { session } = record;
  const isBest = useIsBest(session);
  const best = useHistoryStore(({ bests }) => bests[session.conditionKey]);
  const today = useToday();
  const { notation } = useTheme();

  return (
    <>
      <SessionSummary
        title={GAME_METADATA[session.gameId].name}
        record={record}
        sentence={explainScore(record, best)}
      >
        {isBest && <Badge label="Best" variant="solid" icon={TrophyIcon} />}
        <ThemedText variant="caption" color="textSecondary">
          {formatDateTime(session.endedAt, today, notation)}
        </ThemedText>
      </SessionSummary>
      <View style={layoutStyles.stack}>
        <PracticeButton record={record} />
        <ReplayButton session={session} />
      </View>
    </>
  );
}
