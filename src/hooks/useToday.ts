import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

/** A time on the current date; refreshed at midnight, and when the screen or the app returns. */
export function useToday(): Date {
  const [today, setToday] = useState(() => new Date());
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Each refresh restarts the timer, because the clock or the time zone may have changed.
  const refreshDate = useCallback(
    function refreshDate() {
      const now = new Date();
      if (now.toDateString() !== today.toDateString()) setToday(now);
      const midnightMs = new Date(now).setHours(24, 0, 0, 0);
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(refreshDate, midnightMs - now.getTime());
    },
    [today],
  );

  useFocusEffect(refreshDate);
  useAppStateChange(refreshDate);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return today;
}
