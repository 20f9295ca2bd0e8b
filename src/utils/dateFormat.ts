import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { getElement } from './arrays';
import { localizeClockTimes, type Notation } from './notation';
import { formatNumber } from './numberFormat';
import { formatRegionalDate } from './regionalDates';

// Generators use these names, because a seed must give the same question on every phone.
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `2027-01-11` gives `Monday`, in every time zone. */
export function formatWeekday(isoDate: string): string {
  return getElement(WEEKDAY_NAMES, parseISO(isoDate).getDay());
}

/** `2027-01-11` gives `Monday 11 January` or `Monday, January 11`, in every time zone. */
export function formatLongDate(isoDate: string, notation: Notation): string {
  return formatRegionalDate(parseISO(isoDate), 'long', notation.regionCode);
}

/** Gives `5 Jan` or `Jan 5`, with the year outside that of `now`. */
export function formatShortDate(isoTime: string, now: Date, notation: Notation): string {
  const date = new Date(isoTime);
  const style = date.getFullYear() === now.getFullYear() ? 'short' : 'shortWithYear';
  return formatRegionalDate(date, style, notation.regionCode);
}

/** Gives `Today`, `Yesterday` or the short date. */
export function formatRelativeDate(isoTime: string, now: Date, notation: Notation): string {
  const dayCount = differenceInCalendarDays(now, isoTime);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatShortDate(isoTime, now, notation);
}

/** `570` gives `09:30`. */
export function formatTime(minutesAfterMidnight: number): string {
  const hours = Math.floor(minutesAfterMidnight / 60);
  return `${padToTwoDigits(hours)}:${padToTwoDigits(minutesAfterMidnight % 60)}`;
}

/** Gives `Today, 09:32` or `Jan 5, 6:47 PM`. */
export function formatDateTime(isoTime: string, now: Date, notation: Notation): string {
  const date = new Date(isoTime);
  // Hermes's Intl gives `0:30 PM` or `24:30` when `hour12` differs from the region's own clock.
  const timeText = localizeClockTimes(formatTime(date.getHours() * 60 + date.getMinutes()), {
    ...notation,
    hasClockTimes: true,
  });
  return `${formatRelativeDate(isoTime, now, notation)}, ${timeText}`;
}

/** Gives minutes and seconds: `6:42`, `75:03`. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${padToTwoDigits(totalSeconds % 60)}`;
}

/** Gives seconds to one decimal place: `4.2 s`. */
export function formatSeconds(durationMs: number): string {
  return `${(Math.round(durationMs / 100) / 10).toFixed(1)} s`;
}

/** Gives `45 s` or `131 min`. */
export function formatPlayTime(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds > 0 && totalSeconds < 60) return `${totalSeconds} s`;
  return `${formatNumber(Math.round(totalSeconds / 60))} min`;
}
