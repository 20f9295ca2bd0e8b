import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useStores } from './useStores';

/** True once the fonts and the launch records are loaded; then hides the splash screen. */
export function useAppReady(): boolean {
  const { recordsLoaded } = useStores();
  const [areFontsLoaded, fontError] = useFonts({
    Geist_400Regular,
    Geist_500Medium,
    Geist_600SemiBold,
  });
  const [areRecordsLoaded, setAreRecordsLoaded] = useState(false);
  const isReady = areRecordsLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void recordsLoaded.finally(() => setAreRecordsLoaded(true));
  }, [recordsLoaded]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
