import { formatCount, NO_BREAK_SPACE } from '../../utils/numberFormat';
import { alignDigits, type Segment } from './alignment';
import { MAX_MISSES_PER_LENGTH, type SpanProgression } from './progression';

/** The spaces make a screen reader speak single digits. */
function formatDigits(digits: string): string {
  return [...digits].join(NO_BREAK_SPACE);
}

/** Gives `a 4`, `an 8` or `3 digits`. */
function formatDigitsBriefly(digits: string): string {
  if (digits.length > 1) return `${digits.length} digits`;
  return digits === '8' ? 'an 8' : `a ${digits}`;
}

function sortDigits(digits: string): string {
  return [...digits].sort().join('');
}

/** Splits into groups of three, with groups of two in place of a final single digit. */
function splitIntoGroups(digits: string): string[] {
  const groups = [];
  let remainingDigits = digits;
  while (remainingDigits !== '') {
    const groupLength = remainingDigits.length === 4 ? 2 : 3;
    groups.push(remainingDigits.slice(0, groupLength));
    remainingDigits = remainingDigits.slice(groupLength);
  }
  return groups;
}

export function explainSequence(digits: string): string {
  const groups = splitIntoGroups(digits).map(formatDigits);
  if (groups.length === 1) return `The digits were ${formatDigits(digits)}.`;
  return `Hold them in groups: ${groups.join(', then ')}.`;
}

function describeOnlyError({ kind, shown, entered }: Segment): string {
  if (kind === 'swapped') return `You had every digit, but swapped ${[...shown].join(' and ')}.`;
  if (kind === 'missing') return `You left out ${formatDigitsBriefly(shown)}.`;
  if (kind === 'extra') return `You added ${formatDigitsBriefly(entered)}.`;
  return `You entered ${formatDigits(entered)} instead of ${formatDigits(shown)}.`;
}

/**
 * Several errors can have more than one alignment, so the sentence then states only what is
 * independent of the alignment. Undefined if there is no error, or no such statement.
 */
export function describeRecallError(shown: string, entered: string): string | undefined {
  const errors = alignDigits(shown, entered).filter(({ kind }) => kind !== 'correct');
  const [firstError] = errors;
  if (!firstError) return undefined;
  if (errors.length === 1) return describeOnlyError(firstError);
  if (sortDigits(shown) === sortDigits(entered)) return 'You had every digit, but not in order.';
  const prefixLength = [...shown].findIndex((digit, index) => digit !== entered.charAt(index));
  return prefixLength > 1 ? `You had the first ${prefixLength} digits right.` : undefined;
}

/** Says what comes next and how many misses are left, or that the session is over. */
export function describeProgression({ length, missCount, isOver }: SpanProgression): string {
  if (isOver) return `The session is over: ${missCount} misses at ${length} digits.`;
  const remainingCount = MAX_MISSES_PER_LENGTH - missCount;
  const missText =
    missCount === 0
      ? `${remainingCount} misses`
      : formatCount(remainingCount, 'more miss', 'more misses');
  return `Next: ${length} digits. The session ends after ${missText} at that length.`;
}
