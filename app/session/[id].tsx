import { useLocalSearchParams } from 'expo-router';

import { DeleteSessionButton } from '../../src/components/detail/DeleteSessionButton';
import { SessionNotFound } from '../../src/components/detail/SessionNotFound';
import { SessionDetail } from '../../src/components/detail/SessionDetail';
import { LoadingState } from '../../src/components/ui/LoadingState';
import { BackHeader } from '../../src/components/ui/BackHeader';
import { GameTheme } from '../../src/components/ui/GameTheme';
import { ScreenFrame } from '../../src/components/ui/ScreenFrame';
import { useSessionDetail } from '../../src/hooks/useSessionDetail';

export default function SessionDetailRoute() {
  const { id, section } = useLocalSearchParams<{ id: string; section?: string }>();
  const detail = useSessionDetail(id);
  const isLoaded = detail !== 'loading' && detail !== 'notFound';
  const deleteButton = isLoaded && <DeleteSessionButton session={detail.session} />;

  return (
    <ScreenFrame header={<BackHeader title="Session" action={deleteButton} />}>
      {detail === 'loading' && <LoadingState label="Loading session" />}
      {detail === 'notFound' && <SessionNotFound />}
      {isLoaded && (
        <GameTheme gameId={detail.session.gameId}>
          <SessionDetail record={detail} startsAtAnswers={section === 'answers'} />
        </GameTheme>
      )}
    </ScreenFrame>
  );
}
