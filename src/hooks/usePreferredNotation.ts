import { useCallback, useMemo, useState } from 'react';
import { shallow } from 'zustand/shallow';

import type { Notation } from '../utils/notation';
import { buildNotation } from '../utils/region';
import { useAppStateChange } from './useAppStateChange';
import { useServices, useSettingsStore } from './useStores';

/** For `ThemeProvider`. Other components read the theme's `notation`. */
export function usePreferredNotation(): Notation {
  const { regionService } = useServices();
  const numberFormat = useSettingsStore(({ settings }) => settings.numberFormat);
  const [region, setRegion] = useState(() => regionService.readRegion());

  // Android sends expo-localization no event for its 24-hour switch, so a return to the app is used.
  const refreshRegion = useCallback(() => {
    const currentRegion = regionService.readRegion();
    if (!shallow(currentRegion, region)) setRegion(currentRegion);
  }, [regionService, region]);
  useAppStateChange(refreshRegion);

  return useMemo(() => buildNotation(region, numberFormat), [region, numberFormat]);
}
