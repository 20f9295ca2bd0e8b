import { GAME_METADATA } from '../../constants/games';
import { useStartSession } from '../../hooks/useStartSession';
import type { Session } from '../../session/records';
import { createReplayRequest } from '../../session/requests';
import { ActionButton } from '../ui/ActionButton';
import { IconNote } from '../ui/IconNote';
import { InfoIcon, RepeatIcon } from '../ui/icons';

export function ReplayButton({ session }: { session: Session }) {
  const startSession = useStartSession();
  const request = createReplayRequest(session);
  if (!request) {
    return (
      <IconNote icon={InfoIcon}>
        This session cannot be replayed, because an update has changed the game’s questions.
      </IconNote>
    );
  }

  const { replayHint } = GAME_METADATA[session.gameId];
  return (
    <>
      <ActionButton
        label="Replay"
        accessibilityHint={replayHint ?? 'Plays the same questions again'}
        icon={RepeatIcon}
        variant="secondary"
        onPress={() => startSession(request)}
      />
      {replayHint !== undefined && <IconNote icon={InfoIcon}>{replayHint}</IconNote>}
    </>
  );
}
