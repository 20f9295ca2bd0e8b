// A date here is `YYYY-MM-DD`. It has no time zone, and two of them compare as strings.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

export function extractUtcDate(isoTime: string): string {
  return isoTime.slice(0, 'YYYY-MM-DD'.length);
}

/** The date of `time` in the device's time zone. */
export function getLocalDate(time: Date): string {
  const localTimeMs = time.getTime() - time.getTimezoneOffset() * MINUTE_MS;
  return extractUtcDate(new Date(localTimeMs).toISOString());
}

export function addDaysToDate(date: string, dayCount: number): string {
  return extractUtcDate(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}
