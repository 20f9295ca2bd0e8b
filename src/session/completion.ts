import type { FinishedSession, Session } from './records';

export const MIN_OPEN_ENDED_ANSWERS = 5;

/** A full set, or at least five answers where there is no fixed count. */
export function isFullSession({ isFullSet, questionCount, answered }: Session): boolean {
  return isFullSet || (questionCount === null && answered >= MIN_OPEN_ENDED_ANSWERS);
}

export function finishSession(session: Session, endedAt: string): FinishedSession {
  const isCompleted = session.isFullSet || session.questionCount === null;
  return { ...session, status: isCompleted ? 'completed' : 'abandoned', endedAt };
}
