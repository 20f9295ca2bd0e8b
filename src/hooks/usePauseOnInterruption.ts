import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useDispatchEvent } from './useStores';

/** Pauses when the app or the Play screen leaves the foreground. Nothing resumes by itself. */
export function usePauseOnInterruption(): void {
  const dispatchEvent = useDispatchEvent();
  const navigation = useNavigation();

  useEffect(() => {
    const pauseSession = () => dispatchEvent({ type: 'pause' });
    const subscriptions = [
      AppState.addEventListener('change', (status) => {
        if (status !== 'active') pauseSession();
      }),
      { remove: navigation.addListener('blur', pauseSession) },
    ];
    // Android's notification shade emits only `blur`.
    if (Platform.OS === 'android')
      subscriptions.push(AppState.addEventListener('blur', pauseSession));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [dispatchEvent, navigation]);
}
