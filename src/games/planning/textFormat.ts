import { getElement } from '../../utils/arrays';
import { formatTime } from '../../utils/dateFormat';
import { formatList } from '../../utils/listFormat';
import { formatDay } from './calendar';
import { EVENT_LABELS } from './eventLabels';
import { filterByDay, listDayIndexes, NO_EVENT_ID } from './eventQueries';
import { PRIORITY_LABELS } from './priorities';
import type { EventList, ScheduledEvent } from './types';

export function formatLabel(id: number): string {
  return id === NO_EVENT_ID ? 'Nothing' : getElement(EVENT_LABELS, id);
}

/** Gives `Bank and Gym`. The order is alphabetical, so it tells nothing about the plan. */
export function formatLabels(ids: readonly number[]): string {
  return formatList(ids.map(formatLabel).sort(), 'and');
}

/** Gives `Gym (09:00)`. */
export function formatEventWithTime({ id, startMinutes }: ScheduledEvent): string {
  return `${formatLabel(id)} (${formatTime(startMinutes)})`;
}

/** Gives `Gym (Monday 09:00)`. */
export function formatEventWithStart({ id, dayIndex, startMinutes }: ScheduledEvent): string {
  return `${formatLabel(id)} (${formatDay(dayIndex)} ${formatTime(startMinutes)})`;
}

/** Gives `Gym (High)`. */
export function formatEventWithPriority({ id, priority }: ScheduledEvent): string {
  return `${formatLabel(id)} (${PRIORITY_LABELS[priority]})`;
}

/** Gives `Gym (09:00) and Bank (11:00) on Monday, then Zoo (08:00) on Tuesday`. */
export function formatSchedule(events: EventList): string {
  const dayTexts = listDayIndexes(events).map((dayIndex) => {
    const eventTexts = filterByDay(events, dayIndex).map(formatEventWithTime);
    return `${formatList(eventTexts, 'and')} on ${formatDay(dayIndex)}`;
  });
  return dayTexts.join(', then ');
}

/** Gives `Gym is High and Bank is Low`. */
export function describePriorities(events: EventList): string {
  const clauses = events.map(
    ({ id, priority }) => `${formatLabel(id)} is ${PRIORITY_LABELS[priority]}`,
  );
  return formatList(clauses, 'and');
}
