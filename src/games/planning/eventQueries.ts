import { getElement } from '../../utils/arrays';
import type { Priority } from '../types';
import { PRIORITIES } from './priorities';
import type { ScheduledEvent } from './types';

type EventList = readonly ScheduledEvent[];
type EventPair = readonly [earlier: ScheduledEvent, later: ScheduledEvent];

export const BOUNDARIES = ['first', 'last'] as const;
export type Boundary = (typeof BOUNDARIES)[number];

export const DIRECTIONS = ['before', 'after'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export function sortChronologically(events: EventList): ScheduledEvent[] {
  return [...events].sort((left, right) => {
    if (left.date === right.date) return left.startMinutes - right.startMinutes;
    return left.date < right.date ? -1 : 1;
  });
}

export function sortByTimeOfDay(events: EventList): ScheduledEvent[] {
  return [...events].sort((left, right) => left.startMinutes - right.startMinutes);
}

/** Highest first. Events of equal priority keep their order. */
export function sortByPriority(events: EventList): ScheduledEvent[] {
  return PRIORITIES.flatMap((priority) => filterByPriority(events, priority));
}

export function filterByPriority(events: EventList, priority: Priority): ScheduledEvent[] {
  return events.filter((event) => event.priority === priority);
}

function findEventIndex(events: EventList, label: string): number {
  return events.findIndex((event) => event.label === label);
}

export function getEvent(events: EventList, label: string): ScheduledEvent {
  return getElement(events, findEventIndex(events, label));
}

export function getBoundaryEvent(events: EventList, boundary: Boundary): ScheduledEvent {
  return getElement(events, boundary === 'first' ? 0 : events.length - 1);
}

export function findAdjacentEvent(
  events: EventList,
  label: string,
  direction: Direction,
): ScheduledEvent | undefined {
  return events[findEventIndex(events, label) + (direction === 'before' ? -1 : 1)];
}

export function listSameDayPairs(events: EventList): EventPair[] {
  return events
    .flatMap((earlier, index) =>
      events.slice(index + 1).map((later): EventPair => [earlier, later]),
    )
    .filter(([earlier, later]) => earlier.date === later.date);
}

export function computeGapMinutes(event: ScheduledEvent, otherEvent: ScheduledEvent): number {
  return Math.abs(event.startMinutes - otherEvent.startMinutes);
}

export function listOtherEventsOfDay(events: EventList, event: ScheduledEvent): ScheduledEvent[] {
  return events.filter((other) => other !== event && other.date === event.date);
}

/** The events with strictly the highest or the lowest priority of a day that has several. */
export function listPriorityExtremes(events: EventList): ScheduledEvent[] {
  return events.filter((event) => {
    const otherEvents = listOtherEventsOfDay(events, event);
    const isHighest = otherEvents.every((other) => event.priority < other.priority);
    const isLowest = otherEvents.every((other) => event.priority > other.priority);
    return otherEvents.length > 0 && (isHighest || isLowest);
  });
}
