import { useEffect, useState } from 'react';

import type { SystemPreferences } from '../services/accessibility';
import { useServices } from './useStores';

const DEFAULT_PREFERENCES: SystemPreferences = {
  isReducedMotion: false,
  isHighContrast: false,
  fontScale: 1,
};

export function useSystemPreferences(): SystemPreferences {
  const { accessibilityService } = useServices();
  const [preferences, setPreferences] = useState(DEFAULT_PREFERENCES);

  useEffect(() => {
    const refreshPreferences = () =>
      void accessibilityService.readPreferences().then(setPreferences);
    refreshPreferences();
    return accessibilityService.subscribeToPreferences(refreshPreferences);
  }, [accessibilityService]);

  return preferences;
}
