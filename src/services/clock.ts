import type { Instant } from '../session/state';

export function readClock(): Instant {
  return { monotonicMs: Math.round(performance.now()), isoTime: new Date().toISOString() };
}
