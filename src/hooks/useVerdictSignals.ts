import { useEffect } from 'react';

import { useHaptics } from './useHaptics';
import { useAnnouncement } from './useScreenReader';

/** Triggers the verdict's haptic, and announces the verdict followed by `sentences`. */
export function useVerdictSignals(
  isCorrect: boolean,
  spokenAnswer: string,
  sentences: readonly (string | undefined)[],
): void {
  const triggerHaptic = useHaptics();
  const spokenVerdict = isCorrect ? 'Correct.' : `Incorrect. The answer is ${spokenAnswer}.`;
  useAnnouncement([spokenVerdict, ...sentences].join(' '));
  useEffect(() => triggerHaptic(isCorrect ? 'success' : 'failure'), [triggerHaptic, isCorrect]);
}
