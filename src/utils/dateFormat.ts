import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { getElement } from './arrays';

// date-fns's `format` bundles a locale and every token, and Intl's names vary with the platform.
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function getMonthName(date: Date): string {
  return getElement(MONTH_NAMES, date.getMonth());
}

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `2027-01-11` gives `Monday`, in every time zone. */
export function formatWeekday(isoDate: string): string {
  return getElement(WEEKDAY_NAMES, parseISO(isoDate).getDay());
}

/** `2027-01-11` gives `Monday 11 January`, in every time zone. */
export function formatLongDate(isoDate: string): string {
  const date = parseISO(isoDate);
  return `${formatWeekday(isoDate)} ${date.getDate()} ${getMonthName(date)}`;
}

/** Gives `5 Jan`, or `5 Jan 2026` outside the year of `now`. */
export function formatShortDate(isoTime: string, now: Date): string {
  const date = new Date(isoTime);
  const dayAndMonth = `${date.getDate()} ${getMonthName(date).slice(0, 3)}`;
  const year = date.getFullYear();
  return year === now.getFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** Gives `Today`, `Yesterday` or the short date. */
export function formatRelativeDate(isoTime: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, isoTime);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatShortDate(isoTime, now);
}

/** `570` gives `09:30`. */
export function formatTime(minutesAfterMidnight: number): string {
  const hours = Math.floor(minutesAfterMidnight / 60);
  return `${padToTwoDigits(hours)}:${padToTwoDigits(minutesAfterMidnight % 60)}`;
}

/** Gives `Today, 09:32` or `5 Jan, 18:47`. */
export function formatDateTime(isoTime: string, now: Date): string {
  const date = new Date(isoTime);
  const timeText = formatTime(date.getHours() * 60 + date.getMinutes());
  return `${formatRelativeDate(isoTime, now)}, ${timeText}`;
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
