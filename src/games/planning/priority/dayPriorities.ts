import type { TimelineRow } from '../../figures/timeline';
import { filterByDay, filterByPriority, getBoundaryEvent, listIds } from '../eventQueries';
import { createPriorityRow, formatShortDay } from '../figures';
import type { EventList, PlanContext, ScheduledEvent } from '../types';
import { hasHiddenAlternative } from '../uncertainty';

export const EXTREMES = ['highest', 'lowest'] as const;
export type Extreme = (typeof EXTREMES)[number];

/** Highest first. Ties are in id order, which tells nothing about their times. */
export function sortByPriorityAndId(events: EventList): EventList {
  return [...events].sort((left, right) => left.priority - right.priority || left.id - right.id);
}

export function rankDayEvents(events: EventList, dayIndex: number): EventList {
  return sortByPriorityAndId(filterByDay(events, dayIndex));
}

export function getExtremeEvent(rankedEvents: EventList, extreme: Extreme): ScheduledEvent {
  return getBoundaryEvent(rankedEvents, extreme === 'highest' ? 'first' : 'last');
}

/** True if one event alone has the `extreme` priority, and feedback has not told which. */
export function hasHiddenExtreme(
  context: PlanContext,
  rankedEvents: EventList,
  extreme: Extreme,
): boolean {
  const { id, priority } = getExtremeEvent(rankedEvents, extreme);
  return (
    filterByPriority(rankedEvents, priority).length === 1 &&
    hasHiddenAlternative(context.disclosure.priorityIds, listIds(rankedEvents), id)
  );
}

export function createRankedRows(rankedEvents: EventList, answerId: number): TimelineRow[] {
  return rankedEvents.map((event) => ({
    ...createPriorityRow(event, event.id === answerId ? 'answer' : undefined),
    day: formatShortDay(event.dayIndex),
  }));
}
