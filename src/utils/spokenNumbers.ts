// A screen reader's voice need not match the phone's region, and a German one reads `3,700` as 3.7.
// A spoken number therefore has no separator.

const SEPARATOR_PATTERN = /\d[.,]\d/;
const GROUPED_INTEGER_PATTERN = /\d{1,3}(?:,\d{3})+/g;
const DECIMAL_PART_PATTERN = /\.(\d+)/g;
const SCALE_SUFFIXES = ['', ' thousand', ' million', ' billion', ' trillion', ' quadrillion'];

/** `0421` gives `0 4 2 1`. */
export function toSpokenDigits(digits: string): string {
  return [...digits].join(' ');
}

/** From a million up, scale words stop a voice from reading the digits as a phone number. */
function toSpokenInteger(groupedText: string): string {
  const groups = groupedText.split(',');
  if (groups.length <= 2) return groups.join('');
  if (groups.length > SCALE_SUFFIXES.length) return toSpokenDigits(groups.join(''));
  return groups
    .map(Number)
    .flatMap((count, index) =>
      count === 0 ? [] : `${count}${SCALE_SUFFIXES[groups.length - 1 - index]}`,
    )
    .join(' ');
}

export function hasNumberSeparator(text: string): boolean {
  return SEPARATOR_PATTERN.test(text);
}

/** `3,700.25` gives `3700 point 2 5`. Idempotent. */
export function toSpokenNumbers(text: string): string {
  return text
    .replace(GROUPED_INTEGER_PATTERN, toSpokenInteger)
    .replace(DECIMAL_PART_PATTERN, (_match, digits: string) => ` point ${toSpokenDigits(digits)}`);
}
