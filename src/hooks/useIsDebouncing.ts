import { useEffect, useState } from 'react';

import { DEBOUNCE_MS } from '../session/phases';

/** True just after mount, while a tap may be the second of a double tap on the previous screen. */
export function useIsDebouncing(): boolean {
  const [isDebouncing, setIsDebouncing] = useState(true);

  useEffect(() => {
    const timerId = setTimeout(() => setIsDebouncing(false), DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, []);

  return isDebouncing;
}
