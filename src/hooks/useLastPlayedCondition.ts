import type { GameId } from '../constants/games';
import type { Condition } from '../games/types';
import { getDefaultCondition, parseConditionKey } from '../session/condition';
import { selectLastPlayedConditionKey } from '../session/conditionSummaries';
import { useHistoryStore } from './useStores';

/** The game's default condition until it has been played. */
export function useLastPlayedCondition(gameId: GameId): Condition {
  const conditionKey = useHistoryStore((state) =>
    selectLastPlayedConditionKey(state.conditionSummaries, gameId),
  );
  return conditionKey ? parseConditionKey(conditionKey) : getDefaultCondition(gameId);
}
