import { Redirect } from 'expo-router';

import { PlayScreen } from '../src/components/play/PlayScreen';
import { HomeRedirect } from '../src/components/shell/HomeRedirect';
import { GameTheme } from '../src/components/ui/GameTheme';
import { useSessionStore } from '../src/hooks/useStores';
import { isUnfinished } from '../src/session/state';

export default function PlayRoute() {
  const gameId = useSessionStore(({ sessionState }) =>
    isUnfinished(sessionState) ? sessionState.session.gameId : null,
  );
  const hasResult = useSessionStore(({ result }) => result !== null);

  if (!gameId) return hasResult ? <Redirect href="/results" /> : <HomeRedirect />;
  return (
    <GameTheme gameId={gameId}>
      <PlayScreen />
    </GameTheme>
  );
}
