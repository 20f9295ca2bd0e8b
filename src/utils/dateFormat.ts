import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** `2027-01-11` gives `Monday`, in every time zone. */
export function formatWeekday(isoDate: string): string {
  return format(parseISO(isoDate), 'EEEE');
}

/** `2027-01-11` gives `Monday 11 January`, in every time zone. */
export function formatLongDate(isoDate: string): string {
  return format(parseISO(isoDate), 'EEEE d MMMM');
}

/** Gives `5 Jan`, or `5 Jan 2026` outside the year of `now`. */
export function formatShortDate(isoTime: string, now: Date): string {
  const date = new Date(isoTime);
  return format(date, date.getFullYear() === now.getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** Gives `Today`, `Yesterday` or the short date. */
export function formatRelativeDate(isoTime: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, isoTime);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatShortDate(isoTime, now);
}

/** Gives `Today, 09:32` or `5 Jan, 18:47`. */
export function formatDateTime(isoTime: string, now: Date): string {
  return `${formatRelativeDate(isoTime, now)}, ${format(isoTime, 'HH:mm')}`;
}

/** Gives minutes and seconds: `6:42`, `75:03`. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Gives seconds to one decimal place: `4.2 s`. */
export function formatSeconds(durationMs: number): string {
  return `${(Math.round(durationMs / 100) / 10).toFixed(1)} s`;
}
