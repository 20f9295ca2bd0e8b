import { useLocalSearchParams } from 'expo-router';

import { SetupScreen } from '../../src/components/setup/SetupScreen';
import { HomeRedirect } from '../../src/components/shell/HomeRedirect';
import { GameTheme } from '../../src/components/ui/GameTheme';
import { isGameId, parseLevel } from '../../src/constants/games';

export default function SetupRoute() {
  const { gameId, level } = useLocalSearchParams<{ gameId: string; level?: string }>();
  if (!isGameId(gameId)) return <HomeRedirect />;
  return (
    <GameTheme gameId={gameId}>
      <SetupScreen key={`${gameId}:${level}`} gameId={gameId} initialLevel={parseLevel(level)} />
    </GameTheme>
  );
}
