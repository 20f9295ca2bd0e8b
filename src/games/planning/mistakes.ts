import type { QuestionContent } from '../types';
import { formatDay } from './calendar';
import { NO_EVENT_ID, OPPOSITE_DIRECTIONS, type Direction } from './eventQueries';
import { formatLabel } from './textFormat';
import type { ScheduledEvent } from './types';

type Mistake = QuestionContent['mistake'];

/**
 * Sorting by time of day puts `mistakenEvent` at `position`. If it shares its day with
 * `correctEvent`, naming that day would explain nothing, so there is no line.
 */
export function createIgnoredDayMistake(
  mistakenEvent: ScheduledEvent,
  correctEvent: ScheduledEvent,
  position: string,
): Mistake {
  if (mistakenEvent.dayIndex === correctEvent.dayIndex) return undefined;
  const value = formatLabel(mistakenEvent.id);
  const day = formatDay(mistakenEvent.dayIndex);
  return {
    value,
    message: `${value} is ${position} only if you ignore the days. It is on ${day}.`,
  };
}

export function createDirectionMistake(
  oppositeId: number,
  direction: Direction,
  subject: string,
): Mistake {
  if (oppositeId === NO_EVENT_ID) return undefined;
  return {
    value: formatLabel(oppositeId),
    message: `That comes ${OPPOSITE_DIRECTIONS[direction]} ${subject}, not ${direction} it.`,
  };
}

export function createOutdatedMistake(value: string): Mistake {
  return { value, message: 'That was the answer before the plan changed.' };
}
