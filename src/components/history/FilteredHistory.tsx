import { useMemo, useState } from 'react';

import type { GameId } from '../../constants/games';
import type { FinishedSession } from '../../session/records';
import { GameTheme } from '../ui/GameTheme';
import { EmptyGameHistory } from './EmptyHistory';
import { GameFilter } from './GameFilter';
import { SessionList } from './SessionList';

export function FilteredHistory({ sessions }: { sessions: readonly FinishedSession[] }) {
  const [gameId, setGameId] = useState<GameId>();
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
        <SessionList key={gameId} gameId={gameId} sessions={filteredSessions} />
      )}
    </GameTheme>
  );
}
