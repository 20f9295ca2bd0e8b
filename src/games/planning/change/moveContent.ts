import { formatTime } from '../../../utils/dateFormat';
import { formatList } from '../../../utils/listFormat';
import type { TimelineInterval } from '../../figures/timeline';
import { getEvent } from '../eventQueries';
import { formatLabel } from '../textFormat';
import type { EventPair, Plan } from '../types';

/** Gives `Gym moved from 09:00 to 14:00`. */
export function describeMove([original, updated]: EventPair): string {
  return `${formatLabel(original.id)} moved from ${formatTime(original.startMinutes)} to ${formatTime(updated.startMinutes)}`;
}

/** Repeats only what the changes showed. */
export function buildChangesStep({ movedIds, updatedEvents }: Plan): string {
  const clauses = movedIds.map(
    (id) => `${formatLabel(id)} to ${formatTime(getEvent(updatedEvents, id).startMinutes)}`,
  );
  return `Move ${formatList(clauses, 'and')}.`;
}

export function createMoveInterval(
  [original, updated]: EventPair,
  label: string,
  isMarked = true,
): TimelineInterval {
  const originalLabel = `was ${formatTime(original.startMinutes)}`;
  const updatedLabel = `now ${formatTime(updated.startMinutes)}`;
  const isLater = updated.startMinutes > original.startMinutes;
  return {
    label,
    startMinutes: Math.min(original.startMinutes, updated.startMinutes),
    endMinutes: Math.max(original.startMinutes, updated.startMinutes),
    startLabel: isLater ? originalLabel : updatedLabel,
    endLabel: isLater ? updatedLabel : originalLabel,
    eventLabels: [formatLabel(original.id)],
    isMarked,
  };
}
