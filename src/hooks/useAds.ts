import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';

import type { ConsentState } from '../services/ads';
import { readClock } from '../services/clock';
import { useServices, useSettingsStore } from './useStores';

/** Checks consent each time the screen gains focus. Null while unfocused, pending or failed. */
export function useConsentState(): ConsentState | null {
  const { adService } = useServices();
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const [consentState, setConsentState] = useState<ConsentState | null>(null);

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      adService.getConsentState().then(
        (currentState) => {
          if (!isFocused) return;
          setConsentState(currentState);
          updateSettings({ lastConsentCheck: readClock().isoTime });
        },
        // Without a consent state there is no ad and no privacy entry.
        () => {},
      );
      return () => {
        isFocused = false;
        setConsentState(null);
      };
    }, [adService, updateSettings]),
  );

  return consentState;
}

/** The loaded banner. Null unless the screen is focused, consent is granted and the load succeeded. */
export function useAdBanner(): ReactElement | null {
  const { adService } = useServices();
  const canRequestAds = useConsentState()?.canRequestAds ?? false;
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    if (!canRequestAds) return undefined;
    const controller = new AbortController();
    adService.loadBanner(controller.signal).then(
      (loadedBanner) => {
        if (!controller.signal.aborted) setBanner(loadedBanner);
      },
      // A failed load leaves the slot collapsed.
      () => {},
    );
    return () => {
      controller.abort();
      setBanner(null);
    };
  }, [adService, canRequestAds]);

  return banner;
}
