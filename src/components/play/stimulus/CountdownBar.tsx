import { useEffect, useState } from 'react';
import { Easing } from 'react-native';

import { MOTION, SIZE } from '../../../constants/theme';
import { useSessionState, useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { isResuming, selectStimulusRemainingMs } from '../../../session/state';
import { formatCount } from '../../../utils/numberFormat';
import { toSpokenNumbers } from '../../../utils/spokenNumbers';
import { ProgressBar } from '../../ui/ProgressBar';

/** Mounted once per stimulus and again on Resume. Runs one native animation to zero. */
export function CountdownBar({ totalMs }: { totalMs: number }) {
  const isStopped = useSessionState(isResuming);
  const { isReducedMotion } = useTheme();
  const { sessionStore } = useStores();
  const [initialRemainingMs] = useState(() => {
    const { sessionState } = sessionStore.getState();
    return sessionState ? selectStimulusRemainingMs(sessionState) : 0;
  });
  const [targetRemainingMs, setTargetRemainingMs] = useState(initialRemainingMs);

  useEffect(() => {
    if (isStopped) return undefined;
    if (!isReducedMotion) {
      // eslint-disable-next-line react-hooks/set-state-in-effect -- The bar animates only when `progress` changes after mount.
      setTargetRemainingMs(0);
      return undefined;
    }
    const intervalId = setInterval(
      () =>
        setTargetRemainingMs((remainingMs) => Math.max(0, remainingMs - MOTION.countdownStepMs)),
      MOTION.countdownStepMs,
    );
    return () => clearInterval(intervalId);
  }, [isReducedMotion, isStopped]);

  return (
    <ProgressBar
      label="Timer"
      valueText={toSpokenNumbers(`${formatCount(totalMs / 1000, 'second')} in all`)}
      progress={targetRemainingMs / totalMs}
      height={SIZE.timerBar}
      animationType="timing"
      animationConfig={{ duration: initialRemainingMs, easing: Easing.linear }}
    />
  );
}
