import type { Level } from '../constants/games';
import type { Condition } from '../games/types';
import { buildConditionKey } from '../session/condition';
import { suggestLevel } from '../session/levelSuggestion';
import { useHistoryStore } from './useStores';

export function useSuggestedLevel(condition: Condition): Level | undefined {
  const summary = useHistoryStore(
    (state) => state.conditionSummaries[buildConditionKey(condition)],
  );
  return summary && suggestLevel(condition, summary.recentResults);
}
