import { estimateLabelWidth } from '../../src/components/figures/labelMetrics';
import { formatDateTime, formatLongDate, formatShortDate } from '../../src/utils/dateFormat';
import { localizeText } from '../../src/utils/notation';
import { buildNotation } from '../../src/utils/region';
import { REGIONS } from '../support/regions';

const GERMAN = buildNotation(REGIONS.DE, 'system');
const AMERICAN = buildNotation(REGIONS.US, 'system');
const AMERICAN_PLANNING = { ...AMERICAN, hasClockTimes: true };
const NOW = new Date('2027-01-07T12:00');

describe('separators', () => {
  test.each([
    [',', '.', '1,234,567.5'],
    ['.', ',', '1.234.567,5'],
    ['\u202f', ',', '1\u00a0234\u00a0567,5'],
    [' ', '.', '1\u00a0234\u00a0567.5'],
    ['', ',', '1\u00a0234\u00a0567,5'],
    ['’', '.', '1’234’567.5'],
    ["'", '.', "1'234'567.5"],
    ['\u066c', '\u066b', '1\u00a0234\u00a0567.5'],
    [',', ',', '1\u00a0234\u00a0567,5'],
    [null, ',', '1\u00a0234\u00a0567,5'],
    [null, null, '1,234,567.5'],
  ])(
    'group %j and decimal %j give %j, at the same estimated width',
    (groupSeparator, decimalSeparator, expectedText) => {
      const notation = buildNotation({ ...REGIONS.GB, groupSeparator, decimalSeparator }, 'system');
      expect(localizeText('1,234,567.5', notation)).toBe(expectedText);
      expect(estimateLabelWidth(expectedText)).toBe(estimateLabelWidth('1,234,567.5'));
    },
  );

  test('the setting overrides the region', () => {
    expect(localizeText('1,234.5', buildNotation(REGIONS.DE, 'decimalPoint'))).toBe('1,234.5');
    expect(localizeText('1,234.5', buildNotation(REGIONS.US, 'decimalComma'))).toBe('1.234,5');
  });

  test.each([
    ['Convert 3,700 mm to m.', 'Convert 3.700 mm to m.'],
    ['It is 3.7. So 1,000, not 5.', 'It is 3,7. So 1.000, not 5.'],
    ['such as 3.2e6.', 'such as 3,2e6.'],
    ['0, 4 or 5', '0; 4 or 5'],
    ['1, 4, 6, 4, 1', '1; 4; 6; 4; 1'],
    ['0.5, 1.25 and 2, in order', '0,5; 1,25 and 2, in order'],
    ['98,000, 0.18 billion or 27 million', '98.000; 0,18 billion or 27 million'],
    ['Of 360, 25% is left', 'Of 360, 25% is left'],
    ['Jan 5, 2026, 18:47', 'Jan 5, 2026, 18:47'],
    ['The digits were 7 0 7.', 'The digits were 7 0 7.'],
  ])('under a decimal comma, the prose %j reads %j', (text, expectedText) => {
    expect(localizeText(text, GERMAN)).toBe(expectedText);
  });

  test.each([
    ['5.', '5,'],
    ['.5', ',5'],
    ['.', ','],
    ['1,234.', '1.234,'],
    ['5. + .5', '5, + ,5'],
  ])('under a decimal comma, the input %j reads %j', (text, expectedText) => {
    expect(localizeText(text, GERMAN, 'numeric')).toBe(expectedText);
  });
});

describe('a 12-hour clock', () => {
  test.each([
    ['00:05', '12:05\u00a0AM'],
    ['Gym (09:00).', 'Gym (9:00\u00a0AM).'],
    ['11:59 to 12:00', '11:59\u00a0AM to 12:00\u00a0PM'],
    ['18:30', '6:30\u00a0PM'],
    ['Today, 10:30\u00a0PM', 'Today, 10:30\u00a0PM'],
  ])('shows %j as %j in Planning', (text, expectedText) => {
    expect(localizeText(text, AMERICAN_PLANNING)).toBe(expectedText);
  });

  test('leaves a duration as it is', () => {
    expect(localizeText('12:05', AMERICAN)).toBe('12:05');
    expect(localizeText('12:05', AMERICAN_PLANNING, 'numeric')).toBe('12:05');
  });

  test('applies to a timestamp', () => {
    const isoTime = new Date('2027-01-05T18:47').toISOString();
    expect(formatDateTime(isoTime, NOW, AMERICAN)).toBe('Jan 5, 6:47\u00a0PM');
  });

  test('is not used if the phone reports no clock format', () => {
    const region = { ...REGIONS.US, uses24HourClock: null };
    expect(buildNotation(region, 'system').uses12HourClock).toBe(false);
  });
});

describe('dates', () => {
  test.each([
    ['US', /^Jan 5, 2026$/],
    ['JP', /^Jan 5, 2026$/],
    ['DE', /^5\.? Jan 2026$/],
    ...['GB', 'BR', 'TH', 'SA', 'IR', '419', 'global', null].map((code) => [code, /^5 Jan 2026$/]),
  ])('region %j gives English, Gregorian %s', (regionCode, expectedPattern) => {
    const notation = buildNotation({ ...REGIONS.GB, regionCode }, 'system');
    const isoTime = new Date('2026-01-05T23:59').toISOString();
    expect(formatShortDate(isoTime, NOW, notation)).toMatch(expectedPattern);
  });

  test('a day of a plan follows the region', () => {
    expect(formatLongDate('2027-01-11', AMERICAN)).toBe('Monday, January 11');
  });
});
