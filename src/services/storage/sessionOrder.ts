import type { FinishedSession } from '../../session/records';
import { getElement } from '../../utils/arrays';

/** The id breaks a tie, so the order does not depend on the order of the keys in storage. */
function isNewer(session: FinishedSession, other: FinishedSession): boolean {
  return session.endedAt === other.endedAt
    ? session.id > other.id
    : session.endedAt > other.endedAt;
}

/** Mutates `sessions`, which must be ordered newest first, unless it already has `session`. */
export function insertNewestFirst(sessions: FinishedSession[], session: FinishedSession): void {
  let lowIndex = 0;
  let highIndex = sessions.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (isNewer(session, getElement(sessions, middleIndex))) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  if (sessions[lowIndex - 1]?.id !== session.id) sessions.splice(lowIndex, 0, session);
}
