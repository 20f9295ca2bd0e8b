import { useLocalSearchParams } from 'expo-router';

import { GuideScreen } from '../../src/components/guide/GuideScreen';
import { HomeRedirect } from '../../src/components/shell/HomeRedirect';
import { GameTheme } from '../../src/components/ui/GameTheme';
import { GAME_METADATA, isGameId } from '../../src/constants/games';
import { GUIDE_LESSONS } from '../../src/constants/guides';

export default function GuideRoute() {
  const { gameId, lesson } = useLocalSearchParams<{ gameId: string; lesson?: string }>();
  if (!isGameId(gameId)) return <HomeRedirect />;
  const lessons = GUIDE_LESSONS[gameId];
  if (!lessons) return <HomeRedirect />;

  return (
    <GameTheme gameId={gameId}>
      <GuideScreen
        title={`${GAME_METADATA[gameId].name} guide`}
        lessons={lessons}
        initialType={lesson}
      />
    </GameTheme>
  );
}
