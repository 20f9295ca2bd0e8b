import { getElement } from '../../utils/arrays';
import type { Priority } from '../types';
import { PRIORITIES } from './priorities';
import type { EventList, EventPair, Plan, ScheduledEvent } from './types';

export const BOUNDARIES = ['first', 'last'] as const;
export type Boundary = (typeof BOUNDARIES)[number];

export const DIRECTIONS = ['before', 'after'] as const;
export type Direction = (typeof DIRECTIONS)[number];
export const OPPOSITE_DIRECTIONS = { before: 'after', after: 'before' } as const;

/** The id of the choice Nothing. */
export const NO_EVENT_ID = -1;

export function listIds(events: EventList): number[] {
  return events.map((event) => event.id);
}

export function sortChronologically(events: EventList): ScheduledEvent[] {
  return [...events].sort(
    (left, right) => left.dayIndex - right.dayIndex || left.startMinutes - right.startMinutes,
  );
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

export function filterByDay(events: EventList, dayIndex: number): ScheduledEvent[] {
  return events.filter((event) => event.dayIndex === dayIndex);
}

export function listDayIndexes(events: EventList): number[] {
  return [...new Set(events.map((event) => event.dayIndex))];
}

export function groupByDay(events: EventList): ScheduledEvent[][] {
  return listDayIndexes(events).map((dayIndex) => filterByDay(events, dayIndex));
}

export function getBusiestDayIndex(events: EventList): number {
  const days = groupByDay(events).sort((left, right) => right.length - left.length);
  return getElement(getElement(days, 0), 0).dayIndex;
}

function findEventIndex(events: EventList, id: number): number {
  return events.findIndex((event) => event.id === id);
}

export function getEvent(events: EventList, id: number): ScheduledEvent {
  return getElement(events, findEventIndex(events, id));
}

export function getBoundaryEvent(events: EventList, boundary: Boundary): ScheduledEvent {
  return getElement(events, boundary === 'first' ? 0 : events.length - 1);
}

/** `NO_EVENT_ID` at either end of `events`. */
export function getAdjacentId(events: EventList, id: number, direction: Direction): number {
  return events[findEventIndex(events, id) + (direction === 'before' ? -1 : 1)]?.id ?? NO_EVENT_ID;
}

/** The events from the earliest to the latest of `ids`, inclusive. */
export function sliceBetween(events: EventList, ids: readonly number[]): ScheduledEvent[] {
  const indexes = ids.map((id) => findEventIndex(events, id)).filter((index) => index >= 0);
  return events.slice(Math.min(...indexes), Math.max(...indexes) + 1);
}

export function getPair(events: EventList, ids: readonly number[]): EventPair {
  const pair = events.filter((event) => ids.includes(event.id));
  return [getElement(pair, 0), getElement(pair, 1)];
}

/** The event before and after its move. */
export function getMove({ events, updatedEvents }: Plan, id: number): EventPair {
  return [getEvent(events, id), getEvent(updatedEvents, id)];
}

export function listSameDayPairs(events: EventList): EventPair[] {
  return events.flatMap((earlier, index) =>
    filterByDay(events.slice(index + 1), earlier.dayIndex).map((later): EventPair => [
      earlier,
      later,
    ]),
  );
}

export function computeGapMinutes(pair: EventPair): number {
  return Math.abs(pair[0].startMinutes - pair[1].startMinutes);
}

export function isReordered(events: EventList, otherEvents: EventList): boolean {
  return events.some((event, index) => event.id !== otherEvents[index]?.id);
}

/** At their original starts. */
export function listMovedEvents({ events, movedIds }: Plan): EventList {
  return events.filter(({ id }) => movedIds.includes(id));
}

/** The events that keep their start on a day when another event moves. */
export function listFixedEvents(plan: Plan): EventList {
  const dayIndexes = listMovedEvents(plan).map((event) => event.dayIndex);
  return plan.events.filter(
    ({ id, dayIndex }) => dayIndexes.includes(dayIndex) && !plan.movedIds.includes(id),
  );
}
