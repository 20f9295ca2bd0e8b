import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange` whenever the app enters or leaves the foreground. */
export function useAppStateChange(onChange: () => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => onChange());
    return () => subscription.remove();
  }, [onChange]);
}
