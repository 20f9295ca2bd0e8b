import { useEffect } from 'react';

import { ResultsScreen } from '../src/components/results/ResultsScreen';
import { HomeRedirect } from '../src/components/shell/HomeRedirect';
import { GameTheme } from '../src/components/ui/GameTheme';
import { useSessionStore } from '../src/hooks/useStores';

export default function ResultsRoute() {
  const result = useSessionStore((state) => state.result);
  const clearResult = useSessionStore((state) => state.clearResult);

  // The result lasts only as long as this screen, so a later link to it leads Home.
  useEffect(() => clearResult, [clearResult]);

  if (!result) return <HomeRedirect />;
  return (
    <GameTheme gameId={result.session.gameId}>
      <ResultsScreen key={result.session.id} result={result} />
    </GameTheme>
  );
}
