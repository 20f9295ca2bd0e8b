import { getElement } from '../../utils/arrays';

type SegmentKind = 'correct' | 'swapped' | 'wrong' | 'missing' | 'extra';

/** `shown` is empty if `kind` is `extra`, and `entered` if it is `missing`; else they are equally long. */
export interface Segment {
  kind: SegmentKind;
  shown: string;
  entered: string;
}

interface Alignment {
  editCount: number;
  segments: readonly Segment[];
}

/** The segments that an alignment of the two strings can start with, in order of preference. */
function listFirstSegments(shownDigits: string, enteredDigits: string): Segment[] {
  const shown = shownDigits.charAt(0);
  const entered = enteredDigits.charAt(0);
  const missing: Segment = { kind: 'missing', shown, entered: '' };
  const extra: Segment = { kind: 'extra', shown: '', entered };
  if (entered === '') return [missing];
  if (shown === '') return [extra];
  if (shown === entered) return [{ kind: 'correct', shown, entered }];

  const edits: Segment[] = [{ kind: 'wrong', shown, entered }, missing, extra];
  const isSwap = shownDigits.charAt(1) === entered && enteredDigits.charAt(1) === shown;
  return isSwap
    ? [{ kind: 'swapped', shown: shown + entered, entered: entered + shown }, ...edits]
    : edits;
}

/** Joins `segment` to a following one of its kind. Each swap remains one pair. */
function prependSegment(segment: Segment, segments: readonly Segment[]): Segment[] {
  const { kind, shown, entered } = segment;
  const [next, ...rest] = segments;
  if (next?.kind !== kind || kind === 'swapped') return [segment, ...segments];
  return [{ kind, shown: shown + next.shown, entered: entered + next.entered }, ...rest];
}

/**
 * The optimal string alignment: the fewest substitutions, deletions, insertions and adjacent swaps
 * that turn `shownDigits` into `enteredDigits`. One omission therefore marks no later digit.
 */
export function alignDigits(shownDigits: string, enteredDigits: string): readonly Segment[] {
  const alignmentCache = new Map<string, Alignment>();

  function alignSuffixes(shown: string, entered: string): Alignment {
    if (shown === '' && entered === '') return { editCount: 0, segments: [] };
    const cacheKey = `${shown.length}:${entered.length}`;
    const cachedAlignment = alignmentCache.get(cacheKey);
    if (cachedAlignment) return cachedAlignment;

    const candidates = listFirstSegments(shown, entered).map((segment) => {
      const rest = alignSuffixes(
        shown.slice(segment.shown.length),
        entered.slice(segment.entered.length),
      );
      return {
        editCount: rest.editCount + (segment.kind === 'correct' ? 0 : 1),
        segments: prependSegment(segment, rest.segments),
      };
    });
    const editCounts = candidates.map(({ editCount }) => editCount);
    const alignment = getElement(candidates, editCounts.indexOf(Math.min(...editCounts)));
    alignmentCache.set(cacheKey, alignment);
    return alignment;
  }

  return alignSuffixes(shownDigits, enteredDigits).segments;
}
