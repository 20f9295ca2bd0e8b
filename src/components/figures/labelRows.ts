import { SPACE } from '../../constants/theme';
import { getElement } from '../../utils/arrays';
import { estimateLabelWidth } from './labelMetrics';

const LABEL_GAP = SPACE.md;

export interface RowLabel {
  text: string;
  /** The horizontal centre. */
  x: number;
  isEmphasized?: boolean;
}

/** Moves each label right just far enough to clear the left edge and the label before it. */
function shiftRight(labels: readonly RowLabel[]): RowLabel[] {
  let minLeft = 0;
  return labels.map((label) => {
    const halfWidth = estimateLabelWidth(label.text) / 2;
    const x = Math.max(label.x, minLeft + halfWidth);
    minLeft = x + halfWidth + LABEL_GAP;
    return { ...label, x };
  });
}

function mirrorLabels(labels: readonly RowLabel[], width: number): RowLabel[] {
  return labels.map((label) => ({ ...label, x: width - label.x })).reverse();
}

function separateLabels(labels: readonly RowLabel[], width: number): RowLabel[] {
  return mirrorLabels(shiftRight(mirrorLabels(shiftRight(labels), width)), width);
}

/** Breaks `text` after its colon if it is wider than `width`. */
export function wrapLabel(text: string, width: number): string[] {
  return estimateLabelWidth(text) > width ? text.replace(': ', ':\n').split('\n') : [text];
}

/**
 * Arranges `labels`, given from left to right, in one row if each then still covers its `x`.
 * Otherwise each label has rows of its own.
 */
export function arrangeLabelRows(labels: readonly RowLabel[], width: number): RowLabel[][] {
  const row = separateLabels(labels, width);
  const isInPosition = ({ text, x }: RowLabel, index: number) => {
    const halfWidth = estimateLabelWidth(text) / 2;
    return x >= halfWidth && Math.abs(x - getElement(labels, index).x) <= halfWidth;
  };
  if (row.length > 0 && row.every(isInPosition)) return [row];

  return labels.flatMap((label) =>
    wrapLabel(label.text, width).map((text) => separateLabels([{ ...label, text }], width)),
  );
}
