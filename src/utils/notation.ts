// Logic, grading and storage write `1,234.5` and `18:30`. `localizeText` converts that for display.
import { NO_BREAK_SPACE } from './numberFormat';

export interface Notation {
  decimalSeparator: '.' | ',';
  groupSeparator: string;
  uses12HourClock: boolean;
  /** Selects the order of day and month. */
  regionCode: string;
  /** True where `HH:mm` in prose is a time of day, which is only in Planning. */
  hasClockTimes: boolean;
}

/**
 * In `prose`, a point or comma is a separator only between digits. In `numeric` text, such as the
 * input `5.` or the duration `12:05`, each one is, and nothing is a time of day. `verbatim` text is
 * not converted.
 */
export type TextKind = 'prose' | 'numeric' | 'verbatim';

export const CANONICAL_NOTATION: Notation = {
  decimalSeparator: '.',
  groupSeparator: ',',
  uses12HourClock: false,
  regionCode: 'GB',
  hasClockTimes: false,
};

const SEPARATOR_PATTERN = /[.,]/g;
const PROSE_SEPARATOR_PATTERN = /(?<=\d)[.,](?=\d)/g;
// The lookahead skips a timestamp, which `formatDateTime` has converted.
const CLOCK_TIME_PATTERN = /\b([01]\d|2[0-3]):([0-5]\d)\b(?!\s[AP]M\b)/g;
const LIST_ITEM = '[$−]?\\d+(?:[.,/]\\d+)*%?(?:\\s(?:thousand|[a-z]+illion))?';
// Three or more numbers. The lookahead excludes `Jan 5, 2026, 18:47`.
const NUMBER_LIST_PATTERN = new RegExp(
  `${LIST_ITEM}(?:, ${LIST_ITEM})+(?:,| and| or) (?!\\d+:\\d)${LIST_ITEM}`,
  'g',
);

function replaceSeparators(text: string, pattern: RegExp, notation: Notation): string {
  const { decimalSeparator, groupSeparator } = notation;
  if (decimalSeparator === '.' && groupSeparator === ',') return text;
  return text.replace(pattern, (separator) =>
    separator === '.' ? decimalSeparator : groupSeparator,
  );
}

/** `0, 4 or 5` gives `0; 4 or 5`, which cannot be read as `0,4 or 5`. */
function replaceListCommas(text: string): string {
  return text.replace(NUMBER_LIST_PATTERN, (list) => list.replaceAll(', ', '; '));
}

/** On a 12-hour clock, `18:30` gives `6:30 PM`. Idempotent. */
export function localizeClockTimes(text: string, notation: Notation): string {
  if (!notation.hasClockTimes || !notation.uses12HourClock) return text;
  return text.replace(CLOCK_TIME_PATTERN, (_match, hourText: string, minuteText: string) => {
    const hour = Number(hourText);
    return `${hour % 12 || 12}:${minuteText}${NO_BREAK_SPACE}${hour < 12 ? 'AM' : 'PM'}`;
  });
}

/** `text` must be in the canonical notation: a second conversion would swap the separators back. */
export function localizeText(text: string, notation: Notation, kind: TextKind = 'prose'): string {
  if (kind === 'verbatim') return text;
  if (kind === 'numeric') return replaceSeparators(text, SEPARATOR_PATTERN, notation);
  const prose = notation.decimalSeparator === ',' ? replaceListCommas(text) : text;
  return localizeClockTimes(replaceSeparators(prose, PROSE_SEPARATOR_PATTERN, notation), notation);
}
