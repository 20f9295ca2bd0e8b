import { getTimestamp, MAX_TIMESTAMP, type EventStart } from './calendar';
import { getEvent, listIds, type Direction } from './eventQueries';
import type { Disclosure, EventList, Plan, ScheduledEvent, TimeSpan } from './types';

export const EMPTY_DISCLOSURE: Disclosure = { timeIds: [], priorityIds: [], spans: [] };

export function mergeDisclosures(disclosure: Disclosure, added: Partial<Disclosure>): Disclosure {
  return {
    timeIds: disclosure.timeIds.concat(added.timeIds ?? []),
    priorityIds: disclosure.priorityIds.concat(added.priorityIds ?? []),
    spans: disclosure.spans.concat(added.spans ?? []),
  };
}

/** The span that covers `starts`, extended to the end of the plan in `openDirection`. */
export function createSpan(starts: readonly EventStart[], openDirection?: Direction): TimeSpan {
  const timestamps = starts.map(getTimestamp);
  return [
    openDirection === 'before' ? 0 : Math.min(...timestamps),
    openDirection === 'after' ? MAX_TIMESTAMP : Math.max(...timestamps),
  ];
}

/**
 * For feedback that tells the starts of consecutive `events`, and that nothing lies beyond them in
 * `openDirection`. The new start of a moved event does not tell its original start.
 */
export function discloseSequence(plan: Plan, events: EventList, openDirection?: Direction) {
  const hasOriginalStart = ({ id, startMinutes }: ScheduledEvent) =>
    getEvent(plan.events, id).startMinutes === startMinutes;
  return {
    timeIds: listIds(events.filter(hasOriginalStart)),
    spans: [createSpan(events, openDirection)],
  };
}
