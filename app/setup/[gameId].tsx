import { useLocalSearchParams } from 'expo-router';

import { SetupScreen } from '../../src/components/setup/SetupScreen';
import { HomeRedirect } from '../../src/components/shell/HomeRedirect';
import { GameTheme } from '../../src/components/ui/GameTheme';
import { isGameId } from '../../src/constants/games';

export default function SetupRoute() {
  const { gameId } = useLocalSearchParams();
  if (!isGameId(gameId)) return <HomeRedirect />;
  return (
    <GameTheme gameId={gameId}>
      <SetupScreen key={gameId} gameId={gameId} />
    </GameTheme>
  );
}
