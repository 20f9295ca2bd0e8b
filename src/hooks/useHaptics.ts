import { useCallback } from 'react';

import type { HapticKind } from '../services/haptics';
import { useServices, useStores } from './useStores';

/** Returns a stable `triggerHaptic` that obeys the haptics setting. */
export function useHaptics(): (kind: HapticKind) => void {
  const { hapticsService } = useServices();
  const { settingsStore } = useStores();

  return useCallback(
    (kind) => {
      if (settingsStore.getState().settings.haptics) hapticsService.triggerHaptic(kind);
    },
    [hapticsService, settingsStore],
  );
}
