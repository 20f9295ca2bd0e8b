import { router, usePathname } from 'expo-router';
import { BackHandler } from 'react-native';

import { GAME_METADATA } from '../../constants/games';
import { useDispatchEvent, useSessionStore } from '../../hooks/useStores';
import { describeSessionCondition, listSessionLabels } from '../../session/sessionText';
import { isPaused, isUnfinished } from '../../session/state';
import { formatNumber } from '../../utils/numberFormat';
import { ActionButton } from '../ui/ActionButton';
import { Dialog } from '../ui/Dialog';
import { GameTheme } from '../ui/GameTheme';

/** Covers every screen but Play while a session is unfinished, so that no second one can start. */
export function ResumePrompt() {
  const pathname = usePathname();
  const dispatchEvent = useDispatchEvent();
  const discardSession = useSessionStore((state) => state.discardSession);
  const session = useSessionStore(({ sessionState }) =>
    isUnfinished(sessionState) && isPaused(sessionState) ? sessionState.session : null,
  );
  if (!session || pathname === '/play') return null;

  function resumeSession() {
    dispatchEvent({ type: 'resume' });
    router.navigate('/play');
  }

  const sessionName = [
    ...listSessionLabels(session),
    GAME_METADATA[session.gameId].name,
    describeSessionCondition(session),
  ].join(' · ');
  return (
    <GameTheme gameId={session.gameId}>
      <Dialog
        title="Resume your session?"
        message={`${sessionName}\n${formatNumber(session.answered)} answered`}
        onDismiss={() => BackHandler.exitApp()}
      >
        <ActionButton label="Resume" onPress={resumeSession} />
        <ActionButton label="Discard" variant="danger" onPress={discardSession} />
      </Dialog>
    </GameTheme>
  );
}
