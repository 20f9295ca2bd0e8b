import { useRef } from 'react';

import { OPACITY } from '../constants/theme';
import { usePressStyle } from './usePressStyle';
import { useTapGuard } from './useTapGuard';

interface GuardedPressOptions {
  isDisabled: boolean;
  startsTapGuard: boolean;
  onPress?(): void;
}

/**
 * The press handling of every control. A touch that begins while the tap guard is active is ignored,
 * however late it lifts. An activation without a touch, as from TalkBack, always counts.
 */
export function useGuardedPress({ isDisabled, startsTapGuard, onPress }: GuardedPressOptions) {
  const tapGuard = useTapGuard();
  const { pressStyle, setIsPressed } = usePressStyle(isDisabled ? OPACITY.disabled : 1);
  const isTouchIgnoredRef = useRef(false);

  function handleTouchDown() {
    isTouchIgnoredRef.current = tapGuard.isActive();
    setIsPressed(!isTouchIgnoredRef.current && !isDisabled);
  }

  function handleTouchUp() {
    setIsPressed(false);
    if (!isTouchIgnoredRef.current) return;
    // A release calls handlePress before this timer; a cancelled touch never calls it.
    setTimeout(() => {
      isTouchIgnoredRef.current = false;
    });
  }

  function handlePress() {
    if (isTouchIgnoredRef.current || isDisabled) return;
    if (startsTapGuard) tapGuard.start();
    onPress?.();
  }

  return { pressStyle, handleTouchDown, handleTouchUp, handlePress };
}
