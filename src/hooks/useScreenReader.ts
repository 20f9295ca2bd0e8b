import { useEffect, useMemo, useRef, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

import { localizeClockTimes } from '../utils/notation';
import { toSpokenMath } from '../utils/speech';
import { useServices } from './useStores';
import { useTheme } from './useTheme';

// A view takes focus only after it is mounted natively, which follows React's commit.
const FOCUS_DELAY_MS = 100;

/** Moves the screen reader's focus to the returned ref's element each time `isEnabled` turns true. */
export function useInitialFocus<Element extends HostInstance>(
  isEnabled = true,
): RefObject<Element | null> {
  const { accessibilityService } = useServices();
  const elementRef = useRef<Element>(null);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const timerId = setTimeout(() => {
      if (elementRef.current) accessibilityService.moveFocus(elementRef.current);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [accessibilityService, isEnabled]);

  return elementRef;
}

/** The speech for `text`, for an announcement or the label of a plain `View`. */
export function useSpokenText(text: string): string {
  const { notation } = useTheme();
  return useMemo(() => localizeClockTimes(toSpokenMath(text), notation), [text, notation]);
}

/** Speaks `text` whenever it changes, after any focus move, which would interrupt it. */
export function useAnnouncement(text: string | undefined): void {
  const { accessibilityService } = useServices();
  const spokenText = useSpokenText(text ?? '');

  useEffect(() => {
    if (spokenText === '') return undefined;
    const timerId = setTimeout(
      () => accessibilityService.announceText(spokenText, { queue: true }),
      2 * FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timerId);
  }, [accessibilityService, spokenText]);
}
