import type { GameId } from '../constants/games';
import { selectLastPlayedAt } from '../session/conditionSummaries';
import { useHistoryStore } from './useStores';

export function useHasPlayed(gameId: GameId): boolean {
  return useHistoryStore(
    (state) => selectLastPlayedAt(state.conditionSummaries, gameId) !== undefined,
  );
}
