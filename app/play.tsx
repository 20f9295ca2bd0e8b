import { router, useFocusEffect, useIsFocused } from 'expo-router';

import { PlayScreen } from '../src/components/play/PlayScreen';
import { navigateBack, navigateHome } from '../src/components/shell/navigation';
import { GameTheme } from '../src/components/ui/GameTheme';
import { useSessionStore } from '../src/hooks/useStores';
import { isUnfinished } from '../src/session/state';
import type { SessionStoreState } from '../src/store/sessionStore';

/** Pops back to Results if it is in the stack, and otherwise replaces Play with it. */
function navigateToResults() {
  router.dismissTo('/results');
}

function selectExitNavigation({ sessionState, result }: SessionStoreState): () => void {
  const session = sessionState?.session;
  if (session?.answered === 0) return session.mode === 'standard' ? navigateHome : navigateBack;
  return result ? navigateToResults : navigateHome;
}

function ExitRedirect() {
  useFocusEffect(useSessionStore(selectExitNavigation));
  return null;
}

export default function PlayRoute() {
  const isFocused = useIsFocused();
  const gameId = useSessionStore(({ sessionState }) =>
    isUnfinished(sessionState) ? sessionState.session.gameId : null,
  );

  if (!gameId) return <ExitRedirect />;
  // Behind a screen that a link opened, Play must neither block navigation nor show its dialog.
  if (!isFocused) return null;
  return (
    <GameTheme gameId={gameId}>
      <PlayScreen />
    </GameTheme>
  );
}
