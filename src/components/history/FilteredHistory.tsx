import { memo, useDeferredValue, useMemo, useState } from 'react';

import type { GameId } from '../../constants/games';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { parseConditionKey } from '../../session/condition';
import { ACTIVITY_DAY_COUNT } from '../../session/recentActivity';
import type { FinishedSession } from '../../session/records';
import { hasSkills } from '../../session/skillStates';
import { GameTheme } from '../ui/GameTheme';
import { ActivityPanel } from './ActivityPanel';
import { EmptyGameHistory } from './EmptyHistory';
import { GameFilter } from './GameFilter';
import { GameProgress } from './GameProgress';
import { SessionList } from './SessionList';

interface FilteredHistoryProps {
  sessions: readonly FinishedSession[];
  /** Selects the first game and trend. Undefined selects All. */
  initialConditionKey: string | undefined;
}

function AllHistory({ sessions }: Pick<FilteredHistoryProps, 'sessions'>) {
  const { isLargeText } = useTheme();
  const today = useToday();
  return (
    <SessionList
      sessions={sessions}
      today={today}
      isGameShown
      summaryTitle={`Last ${ACTIVITY_DAY_COUNT} days`}
      summary={<ActivityPanel sessions={sessions} today={today} />}
      hasSkipLink={isLargeText}
    />
  );
}

function GameHistory({
  gameId,
  sessions,
  initialConditionKey,
}: FilteredHistoryProps & { gameId: GameId }) {
  const { isLargeText } = useTheme();
  const today = useToday();
  const gameSessions = useMemo(
    () => sessions.filter((session) => session.gameId === gameId),
    [sessions, gameId],
  );
  if (gameSessions.length === 0 && !hasSkills(gameId)) return <EmptyGameHistory gameId={gameId} />;

  return (
    <SessionList
      sessions={gameSessions}
      today={today}
      isGameShown={false}
      summaryTitle={hasSkills(gameId) ? 'Solid skills by level' : 'Best by level'}
      summary={
        <GameProgress
          gameId={gameId}
          gameSessions={gameSessions}
          today={today}
          initialConditionKey={initialConditionKey}
        />
      }
      hasSkipLink={gameSessions.length > 0 && (isLargeText || hasSkills(gameId))}
    />
  );
}

const HistoryContent = memo(function HistoryContent({
  gameId,
  ...props
}: FilteredHistoryProps & { gameId: GameId | undefined }) {
  if (!gameId) return <AllHistory sessions={props.sessions} />;
  return (
    // The key resets the scroll offset, the rendered rows and the selected condition.
    <GameTheme key={gameId} gameId={gameId}>
      <GameHistory gameId={gameId} {...props} />
    </GameTheme>
  );
});

export function FilteredHistory(props: FilteredHistoryProps) {
  const { initialConditionKey } = props;
  const [gameId, setGameId] = useState(
    initialConditionKey ? parseConditionKey(initialConditionKey).gameId : undefined,
  );
  // The chips respond at once, while a deferred render of the content yields to the event loop.
  const deferredGameId = useDeferredValue(gameId);

  return (
    <>
      <GameTheme gameId={gameId}>
        <GameFilter selectedGameId={gameId} onChange={setGameId} />
      </GameTheme>
      <HistoryContent gameId={deferredGameId} {...props} />
    </>
  );
}
