import { router, useFocusEffect, useIsFocused } from 'expo-router';

import { PlayScreen } from '../src/components/play/PlayScreen';
import { HomeRedirect } from '../src/components/shell/HomeRedirect';
import { GameTheme } from '../src/components/ui/GameTheme';
import { useSessionStore } from '../src/hooks/useStores';
import { isUnfinished } from '../src/session/state';

/** Pops back to Results if it is in the stack, and otherwise replaces Play with it. */
function navigateToResults() {
  router.dismissTo('/results');
}

function ResultsRedirect() {
  useFocusEffect(navigateToResults);
  return null;
}

export default function PlayRoute() {
  const isFocused = useIsFocused();
  const gameId = useSessionStore(({ sessionState }) =>
    isUnfinished(sessionState) ? sessionState.session.gameId : null,
  );
  const hasResult = useSessionStore(({ result }) => result !== null);

  if (!gameId) return hasResult ? <ResultsRedirect /> : <HomeRedirect />;
  // Behind a screen that a link opened, Play must neither block navigation nor show its dialog.
  if (!isFocused) return null;
  return (
    <GameTheme gameId={gameId}>
      <PlayScreen />
    </GameTheme>
  );
}
