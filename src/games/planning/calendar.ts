import { createRange, getElement } from '../../utils/arrays';
import { WEEKDAY_NAMES } from '../../utils/dateFormat';
import { sampleInteger, type RandomSource } from '../random';
import type { ScheduledEvent } from './types';

export const MIN_START_MINUTES = 7 * 60;
export const MAX_START_MINUTES = 20 * 60;

const DAY_MINUTES = 24 * 60;
const WEEK_COUNT = 51;
const FIRST_MONDAY_MS = Date.UTC(2027, 0, 4);

export const MAX_TIMESTAMP = 7 * WEEK_COUNT * DAY_MINUTES;

export type EventStart = Pick<ScheduledEvent, 'dayIndex' | 'startMinutes'>;

/** Every start time that a plan can have, in minutes after midnight. */
export function listStartTimes(stepMinutes: number): number[] {
  return createRange(MIN_START_MINUTES, MAX_START_MINUTES, stepMinutes);
}

export function listUnusedTimes(events: readonly EventStart[], stepMinutes: number): number[] {
  const usedTimes = events.map((event) => event.startMinutes);
  return listStartTimes(stepMinutes).filter((minutes) => !usedTimes.includes(minutes));
}

/** Minutes after the start of the calendar. */
export function getTimestamp({ dayIndex, startMinutes }: EventStart): number {
  return dayIndex * DAY_MINUTES + startMinutes;
}

export function formatIsoDate(dayIndex: number): string {
  return new Date(FIRST_MONDAY_MS + dayIndex * DAY_MINUTES * 60_000).toISOString().slice(0, 10);
}

/** Gives `Monday`. */
export function formatDay(dayIndex: number): string {
  return getElement(WEEKDAY_NAMES, (dayIndex + 1) % WEEKDAY_NAMES.length);
}

/** The days stay within Monday to Saturday, whose order is the same wherever a week starts. */
export function sampleFirstDayIndex(randomSource: RandomSource, dayCount: number): number {
  const weekIndex = sampleInteger(randomSource, 0, WEEK_COUNT - 1);
  return 7 * weekIndex + sampleInteger(randomSource, 0, 6 - dayCount);
}
