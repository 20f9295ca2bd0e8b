import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { SkillStates } from '../session/skillStates';
import { useStores } from './useStores';

/** Null while the states are computed, and after a failed read; each focus then tries again. */
export function useSkillStates(): SkillStates | null {
  const { skillStore } = useStores();

  useFocusEffect(
    useCallback(() => {
      void skillStore.getState().loadSkillStates();
    }, [skillStore]),
  );

  return useStore(skillStore, (state) => state.skillStates);
}
