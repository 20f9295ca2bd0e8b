import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

/** The reference date for "Today" and "Yesterday"; refreshed when the screen or the app returns. */
export function useToday(): Date {
  const [today, setToday] = useState(() => new Date());
  const refreshDate = useCallback(() => {
    const now = new Date();
    if (now.toDateString() !== today.toDateString()) setToday(now);
  }, [today]);

  useFocusEffect(refreshDate);
  useAppStateChange(refreshDate);
  return today;
}
