import { GAME_METADATA } from '../../constants/games';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { formatBestScore } from '../../session/sessionText';
import type { SessionResult } from '../../store/historyStore';
import { toSpokenScore } from '../../utils/speech';
import { Badge } from '../ui/Badge';
import { TrophyIcon } from '../ui/icons';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';
import { ThemedText } from '../ui/ThemedText';
import { Confetti } from './Confetti';
import { ResultsActions } from './ResultsActions';
import { SessionSummary } from './SessionSummary';

function describePreviousBest({
  session,
  isNewBest,
  previousBest,
}: SessionResult): string | undefined {
  if (!previousBest || session.mode !== 'standard') return undefined;
  return `${isNewBest ? 'Previous best' : 'Your best is'} ${formatBestScore(previousBest)}`;
}

export function ResultsScreen({ result }: { result: SessionResult }) {
  const { isReducedMotion } = useTheme();
  const { session, isNewBest } = result;
  const bestText = describePreviousBest(result);
  useAnnouncement(isNewBest ? 'New best' : undefined);

  return (
    <ScreenFrame>
      <ScrollBody isFooterTall footer={<ResultsActions record={result} />}>
        <SessionSummary title={`${GAME_METADATA[session.gameId].name} results`} record={result}>
          {isNewBest && <Badge label="New best" variant="solid" icon={TrophyIcon} />}
          {bestText !== undefined && (
            <ThemedText
              variant="caption"
              color="textSecondary"
              aria-label={toSpokenScore(bestText)}
            >
              {bestText}
            </ThemedText>
          )}
          {isNewBest && !isReducedMotion && <Confetti />}
        </SessionSummary>
      </ScrollBody>
    </ScreenFrame>
  );
}
