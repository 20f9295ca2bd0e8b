import { useMemo, useState } from 'react';

import type { GameId } from '../../constants/games';
import { parseConditionKey } from '../../session/condition';
import type { FinishedSession } from '../../session/records';
import { GameTheme } from '../ui/GameTheme';
import { EmptyGameHistory } from './EmptyHistory';
import { GameFilter } from './GameFilter';
import { SessionList } from './SessionList';

interface FilteredHistoryProps {
  sessions: readonly FinishedSession[];
  /** Selects the first game and trend. Undefined selects All. */
  initialConditionKey: string | undefined;
}

export function FilteredHistory({ sessions, initialConditionKey }: FilteredHistoryProps) {
  const [gameId, setGameId] = useState(
    initialConditionKey ? parseConditionKey(initialConditionKey).gameId : undefined,
  );
  const filteredSessions = useMemo(
    () => (gameId ? sessions.filter((session) => session.gameId === gameId) : sessions),
    [sessions, gameId],
  );

  return (
    <GameTheme gameId={gameId}>
      <GameFilter selectedGameId={gameId} onChange={setGameId} />
      {gameId && filteredSessions.length === 0 ? (
        <EmptyGameHistory gameId={gameId} />
      ) : (
        // The key resets the scroll offset, the rendered rows and the selected condition.
        <SessionList
          key={gameId}
          gameId={gameId}
          sessions={filteredSessions}
          initialConditionKey={initialConditionKey}
        />
      )}
    </GameTheme>
  );
}
