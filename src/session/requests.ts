import type { Condition, PracticeOptions } from '../games/types';
import { hasCurrentGenerator } from './questions';
import type { Session, SessionMode } from './records';

export interface SessionRequest extends PracticeOptions {
  condition: Condition;
  mode: SessionMode;
  /** A new seed is drawn if this is absent. */
  seed?: number;
  /** The player's setting applies if this is absent. */
  digitSpeedSec?: number;
}

/** Returns null if the current generator would not reproduce the session's questions. */
export function createReplayRequest(session: Session): SessionRequest | null {
  if (!hasCurrentGenerator(session)) return null;
  const { seed, digitSpeedSec, practiceTargets, excludedSignatures } = session.options;
  return {
    condition: session,
    mode: 'replay',
    seed,
    digitSpeedSec,
    practiceTargets,
    excludedSignatures,
  };
}
