import { formatTime } from '../../utils/dateFormat';
import { formatList } from '../../utils/listFormat';
import { computeGapMinutes, getBoundaryEvent, type Boundary, type Direction } from './eventQueries';
import { PRIORITY_LABELS } from './priorities';
import type { ScheduledEvent } from './types';

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

/** Gives `45 min`, `2 h` or `2 h 30 min`. */
export function formatGap(gapMinutes: number): string {
  const hours = Math.floor(gapMinutes / 60);
  const minutes = gapMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** `position` is from 1 to 20. */
export function formatOrdinal(position: number): string {
  return `${position}${ORDINAL_SUFFIXES[position] ?? 'th'}`;
}

export function formatLabels(events: readonly ScheduledEvent[]): string {
  return formatList(
    events.map((event) => event.label),
    'and',
  );
}

/** Gives `Gym (Monday 09:00)`. */
export function formatEventWithStart({ label, weekday, startMinutes }: ScheduledEvent): string {
  return `${label} (${weekday} ${formatTime(startMinutes)})`;
}

/** Gives `Gym (High)`. */
export function formatEventWithPriority({ label, priority }: ScheduledEvent): string {
  return `${label} (${PRIORITY_LABELS[priority]})`;
}

export function describeBoundary(events: readonly ScheduledEvent[], boundary: Boundary): string {
  const event = getBoundaryEvent(events, boundary);
  const otherEvents = events.filter((other) => other !== event);
  const direction = boundary === 'first' ? 'before' : 'after';
  return `${formatEventWithStart(event)} comes ${direction} ${formatLabels(otherEvents)}`;
}

export function describeAdjacency(
  event: ScheduledEvent,
  direction: Direction,
  adjacentEvent: ScheduledEvent | undefined,
): string {
  const eventText = formatEventWithStart(event);
  if (adjacentEvent)
    return `${formatEventWithStart(adjacentEvent)} comes right ${direction} ${eventText}`;
  const boundary = direction === 'before' ? 'first' : 'last';
  return `${eventText} is ${boundary}, so nothing comes ${direction} it`;
}

export function describeGap(earlier: ScheduledEvent, later: ScheduledEvent): string {
  const gapText = formatGap(computeGapMinutes(earlier, later));
  return `${earlier.label} starts at ${formatTime(earlier.startMinutes)} and ${later.label} at ${formatTime(later.startMinutes)}, which is ${gapText} later`;
}

/** Names the mistake of sorting by time of day, which puts `event` at `position`. */
export function describeIgnoredDay({ label, weekday }: ScheduledEvent, position: string): string {
  return `${label} is ${position} only if you ignore the days. It is on ${weekday}.`;
}
