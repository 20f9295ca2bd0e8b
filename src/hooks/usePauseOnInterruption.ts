import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { useDispatchEvent } from './useStores';

/** Pauses when the app leaves the foreground or Play unmounts. Nothing resumes by itself. */
export function usePauseOnInterruption(): void {
  const dispatchEvent = useDispatchEvent();

  useEffect(() => {
    const pauseSession = () => dispatchEvent({ type: 'pause' });
    const subscriptions = [
      AppState.addEventListener('change', (status) => {
        if (status !== 'active') pauseSession();
      }),
    ];
    // Android's notification shade emits only `blur`.
    if (Platform.OS === 'android')
      subscriptions.push(AppState.addEventListener('blur', pauseSession));
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      pauseSession();
    };
  }, [dispatchEvent]);
}
