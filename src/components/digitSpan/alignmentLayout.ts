import { SIZE, SPACE } from '../../constants/theme';
import type { Segment } from '../../games/digitSpan/alignment';
import { computeSum } from '../../utils/arrays';

export const TILE_GAP = SPACE.xs;
const MIN_COLUMN_WIDTH = SIZE.digitTileMinWidth + TILE_GAP;
const MAX_COLUMN_WIDTH = SIZE.digitTileMaxWidth + TILE_GAP;
const SWAP_COLUMN_COUNT = 2;

export function countColumns({ shown, entered }: Segment): number {
  return Math.max(shown.length, entered.length);
}

/** The fewest columns that need no more rows than `maxColumnCount` does. */
export function balanceColumns(cellCount: number, maxColumnCount: number): number {
  return Math.ceil(cellCount / Math.ceil(cellCount / maxColumnCount));
}

function sliceSegment({ kind, shown, entered }: Segment, start: number, end?: number): Segment {
  return { kind, shown: shown.slice(start, end), entered: entered.slice(start, end) };
}

/** A segment continues on the next line, except a swap, which moves there whole. */
function wrapSegments(segments: readonly Segment[], columnCount: number): Segment[][] {
  const lines: Segment[][] = [];
  let line: Segment[] = [];
  let freeColumnCount = 0;
  for (const segment of segments) {
    let remainder = segment;
    while (countColumns(remainder) > 0) {
      if (freeColumnCount < (segment.kind === 'swapped' ? SWAP_COLUMN_COUNT : 1)) {
        line = [];
        lines.push(line);
        freeColumnCount = columnCount;
      }
      const part = sliceSegment(remainder, 0, freeColumnCount);
      line.push(part);
      remainder = sliceSegment(remainder, freeColumnCount);
      freeColumnCount -= countColumns(part);
    }
  }
  return lines;
}

export function layOutAlignment(segments: readonly Segment[], width: number, fontScale: number) {
  const maxColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = balanceColumns(
    computeSum(segments.map(countColumns)),
    Math.max(SWAP_COLUMN_COUNT, maxColumnCount),
  );
  const columnWidth = Math.floor(Math.min(MAX_COLUMN_WIDTH * fontScale, width / columnCount));
  return { lines: wrapSegments(segments, columnCount), columnWidth };
}
