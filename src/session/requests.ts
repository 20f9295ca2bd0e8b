import { GAME_DEFINITIONS } from '../games/definitions';
import type { Condition, PracticeTarget } from '../games/types';
import { hasCurrentGenerator } from './questions';
import type { Session, SessionMode, SessionWithItems } from './records';

const MAX_PRACTICE_QUESTIONS = 20;

export interface SessionRequest {
  condition: Condition;
  mode: SessionMode;
  /** A new seed is drawn if this is absent. */
  seed?: number;
  practiceTargets?: readonly PracticeTarget[];
}

/** Returns null if the current generator would not reproduce the session's questions. */
export function createReplayRequest(session: Session): SessionRequest | null {
  if (!hasCurrentGenerator(session)) return null;
  const { seed, practiceTargets } = session.options;
  return { condition: session, mode: 'replay', seed, practiceTargets };
}

/** Empty if the game has no practice, or if another generator version named the templates. */
export function listPracticeTargets({ session, items }: SessionWithItems): PracticeTarget[] {
  const hasPractice = GAME_DEFINITIONS[session.gameId].questionTypes.length > 0;
  if (!hasPractice || !hasCurrentGenerator(session)) return [];
  return items
    .filter((item) => !item.isCorrect)
    .slice(0, MAX_PRACTICE_QUESTIONS)
    .map((item) => ({ templateId: item.templateId }));
}
