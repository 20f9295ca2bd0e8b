import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { selectRecommendation, type Recommendation } from '../session/recommendation';
import { getLocalDate } from '../utils/isoDates';
import { useAppStateChange } from './useAppStateChange';
import { useSkillStates } from './useSkillStates';
import { useHistoryStore, useStores } from './useStores';
import { useTheme } from './useTheme';

/** True if the skill states were missing when the screen last came into view. */
function useAreSkillsLate(): boolean {
  const { skillStore } = useStores();
  const [areSkillsLate, setAreSkillsLate] = useState(!skillStore.getState().skillStates);
  const checkSkills = useCallback(
    () => setAreSkillsLate(!skillStore.getState().skillStates),
    [skillStore],
  );

  useFocusEffect(checkSkills);
  useAppStateChange(checkSkills);
  return areSkillsLate;
}

/**
 * Skill states that arrive late must not move the game tiles. They replace a card of the same
 * height at once, and otherwise take effect when Home next comes into view.
 */
export function useRecommendation(today: Date): Recommendation | undefined {
  const { isLargeText } = useTheme();
  const summaries = useHistoryStore((state) => state.conditionSummaries);
  const skillStates = useSkillStates();
  const areSkillsLate = useAreSkillsLate();

  const date = getLocalDate(today);
  const fallback = selectRecommendation(summaries, {}, date);
  // Large text wraps, so the card's height depends on its words.
  const isHeightStable = fallback !== undefined && !isLargeText;
  if (!skillStates || (areSkillsLate && !isHeightStable)) return fallback;
  return selectRecommendation(summaries, skillStates, date);
}
