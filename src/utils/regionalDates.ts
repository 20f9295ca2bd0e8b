import { NO_BREAK_SPACE } from './numberFormat';

const OPTIONS_BY_STYLE = {
  short: { day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof OPTIONS_BY_STYLE;

const MONTH_FIRST_REGION_CODES = ['CN', 'HU', 'JP', 'KP', 'KR', 'LT', 'MN', 'TW', 'US'];
// Geist lacks the thin and narrow spaces that Intl may write.
const NARROW_SPACE_PATTERN = /[\u2009\u202f]/g;

// Constructing a formatter is a slow native call on Hermes.
const formattersByKey = new Map<string, Intl.DateTimeFormat>();

/** Intl has no English for some regions, such as Brazil, and would use American order for them all. */
function selectEnglishLocale(regionCode: string): string {
  const locale = `en-${regionCode}`;
  if (new Intl.DateTimeFormat(locale).resolvedOptions().locale === locale) return locale;
  return MONTH_FIRST_REGION_CODES.includes(regionCode) ? 'en-US' : 'en-GB';
}

function getFormatter(style: DateStyle, regionCode: string): Intl.DateTimeFormat {
  const key = `${style}:${regionCode}`;
  const formatter =
    formattersByKey.get(key) ??
    // Hermes on iOS builds its formatter from the locale tag, so the calendar goes there.
    new Intl.DateTimeFormat(`${selectEnglishLocale(regionCode)}-u-ca-gregory`, {
      ...OPTIONS_BY_STYLE[style],
      timeZone: 'UTC',
    });
  formattersByKey.set(key, formatter);
  return formatter;
}

/** The local day of `date`, in English and in the order of `regionCode`. */
export function formatRegionalDate(date: Date, style: DateStyle, regionCode: string): string {
  // A formatter keeps its time zone when the phone's changes, so it is given the local day in UTC.
  const utcTimeMs = Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
  return getFormatter(style, regionCode)
    .format(utcTimeMs)
    .replace(NARROW_SPACE_PATTERN, NO_BREAK_SPACE);
}
