import { router } from 'expo-router';

import { GAME_METADATA, type GameId } from '../../constants/games';
import { navigateHome } from '../shell/navigation';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { GAME_ICONS } from '../ui/gameIcons';
import { ClockCounterClockwiseIcon } from '../ui/icons';
import { ScrollBody } from '../ui/ScrollBody';

export function EmptyHistory() {
  return (
    <ScrollBody footer={<ActionButton label="Choose a game" onPress={navigateHome} />}>
      <EmptyState
        icon={ClockCounterClockwiseIcon}
        title="Play a session to see history"
        message="Your scores, answers and trends will appear here."
      />
    </ScrollBody>
  );
}

/** For a game without skills, which has nothing to practise before its first session. */
export function EmptyGameHistory({ gameId }: { gameId: GameId }) {
  const { name, tagline } = GAME_METADATA[gameId];
  return (
    <ScrollBody
      footer={
        <ActionButton label={`Play ${name}`} onPress={() => router.navigate(`/setup/${gameId}`)} />
      }
    >
      <EmptyState icon={GAME_ICONS[gameId]} title={`No ${name} sessions yet`} message={tagline} />
    </ScrollBody>
  );
}
