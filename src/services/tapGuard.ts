export const TAP_GUARD_MS = 300;

/** Active just after a tap that may have put another control under the finger. */
export interface TapGuard {
  start(): void;
  isActive(): boolean;
}

/**
 * Ends on a timer, not at a clock time: a touch that waits behind a slow render is still handled
 * before that timer.
 */
export function createTapGuard(): TapGuard {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  return {
    start() {
      clearTimeout(timerId);
      timerId = setTimeout(() => {
        timerId = undefined;
      }, TAP_GUARD_MS);
    },
    isActive: () => timerId !== undefined,
  };
}
