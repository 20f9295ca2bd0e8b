import {
  formatDateTime,
  formatDuration,
  formatLongDate,
  formatSeconds,
  formatWeekday,
} from '../../src/utils/dateFormat';
import { CANONICAL_NOTATION } from '../../src/utils/notation';
import {
  formatAccuracy,
  formatCount,
  formatNumber,
  formatPower,
} from '../../src/utils/numberFormat';

test('a calendar date does not depend on the time zone', () => {
  expect(formatWeekday('2027-01-11')).toBe('Monday');
  expect(formatLongDate('2027-01-11', CANONICAL_NOTATION)).toMatch(/^Monday,? 11 January$/);
});

// A date-time without an offset is local, so these cases hold in every time zone.
test.each([
  ['2027-01-07T00:00', '2027-01-07T23:59', 'Today, 00:00'],
  ['2027-01-06T23:59', '2027-01-07T00:01', 'Yesterday, 23:59'],
  ['2026-12-31T09:05', '2027-01-01T12:00', 'Yesterday, 09:05'],
  ['2027-01-05T18:47', '2027-01-07T00:01', '5 Jan, 18:47'],
  ['2026-01-05T18:47', '2027-01-07T12:00', '5 Jan 2026, 18:47'],
  ['2027-01-08T08:00', '2027-01-07T12:00', '8 Jan, 08:00'],
])('%s seen at %s reads %j', (localTime, localNow, expectedText) => {
  expect(
    formatDateTime(new Date(localTime).toISOString(), new Date(localNow), CANONICAL_NOTATION),
  ).toBe(expectedText);
});

test.each([
  [0, '0:00'],
  [59_499, '0:59'],
  [59_500, '1:00'],
  [402_000, '6:42'],
  [4_503_000, '75:03'],
])('a duration of %i ms reads %j', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0.0 s'],
  [4249, '4.2 s'],
  [1150, '1.2 s'],
  [9960, '10.0 s'],
])('a response time of %i ms reads %j', (durationMs, expectedText) => {
  expect(formatSeconds(durationMs)).toBe(expectedText);
});

test.each([
  [999, '999'],
  [1234.5, '1,234.5'],
  ['-1234567.12345', '-1,234,567.12345'],
  ['0.00045', '0.00045'],
])('the number %s reads %j', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

test.each([
  [0, 0, '0%'],
  [1, 1000, '1%'],
  [16, 18, '89%'],
  [999, 1000, '99%'],
  [10, 10, '100%'],
])('%i correct of %i reads %j', (correct, answered, expectedText) => {
  expect(formatAccuracy({ correct, answered })).toBe(expectedText);
});

test('only a count of 1 takes the singular', () => {
  const texts = [0, 1, 1200].map((count) => formatCount(count, 'answer'));

  expect(texts).toEqual(['0 answers', '1 answer', '1,200 answers']);
});

test('an exponent is written in superscript', () => {
  expect(formatPower(10, 12)).toBe('10¹²');
});

test('a negative exponent starts with a superscript minus', () => {
  expect(formatPower(10, -3)).toBe('10⁻³');
});
