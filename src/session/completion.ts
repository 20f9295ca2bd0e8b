import type { FinishedSession, Session } from './records';

export const MIN_OPEN_ENDED_ANSWERS = 5;

/**
 * Required for a best, a trend point and a level suggestion: the game's stop rule is met, or a
 * session without a fixed `questionCount` has `MIN_OPEN_ENDED_ANSWERS` answers.
 */
export function hasRequiredAnswers({ isFullSet, questionCount, answered }: Session): boolean {
  return isFullSet || (questionCount === null && answered >= MIN_OPEN_ENDED_ANSWERS);
}

export function finishSession(session: Session, endedAt: string): FinishedSession {
  const isCompleted = session.isFullSet || session.questionCount === null;
  const status = isCompleted ? 'completed' : 'abandoned';
  return { ...session, status, endedAt, playOrder: Date.parse(endedAt) };
}

/** The id breaks a tie, so the order does not depend on the order of the keys in storage. */
export function compareNewestFirst(first: FinishedSession, second: FinishedSession): number {
  return second.playOrder - first.playOrder || (second.id > first.id ? 1 : -1);
}
