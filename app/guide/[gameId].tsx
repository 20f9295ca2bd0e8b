import { useLocalSearchParams } from 'expo-router';

import { GuideScreen } from '../../src/components/guide/GuideScreen';
import { HomeRedirect } from '../../src/components/shell/HomeRedirect';
import { GameTheme } from '../../src/components/ui/GameTheme';
import { isGameId, parseLevel } from '../../src/constants/games';
import { GUIDE_LESSONS } from '../../src/games/guides';

export default function GuideRoute() {
  const { gameId, lesson, level } = useLocalSearchParams<{
    gameId: string;
    lesson?: string;
    level?: string;
  }>();
  if (!isGameId(gameId)) return <HomeRedirect />;
  const lessons = GUIDE_LESSONS[gameId];
  if (!lessons) return <HomeRedirect />;

  return (
    <GameTheme gameId={gameId}>
      <GuideScreen gameId={gameId} lessons={lessons} lessonId={lesson} level={parseLevel(level)} />
    </GameTheme>
  );
}
