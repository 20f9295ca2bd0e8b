import { useRef } from 'react';

// Larger than any screen: a finger that left the control and returned would call onPressIn again.
const PRESS_RETENTION_OFFSET = 10_000;

/**
 * Press handlers that call `onActivate` on touch-down and ignore that touch's release. A screen
 * reader or keyboard activation has no touch-down, so it counts as a press.
 */
export function useTouchDown(onActivate: () => void) {
  const isTouchActiveRef = useRef(false);

  return {
    pressRetentionOffset: PRESS_RETENTION_OFFSET,
    onPressIn() {
      isTouchActiveRef.current = true;
      onActivate();
    },
    onPress() {
      if (!isTouchActiveRef.current) onActivate();
      isTouchActiveRef.current = false;
    },
    onPressOut() {
      // A release calls onPress directly after onPressOut; a cancelled touch never calls it.
      setTimeout(() => {
        isTouchActiveRef.current = false;
      });
    },
  };
}
