import { BORDER_WIDTH, FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { Bar, BarBracket, BarFigure } from '../../../games/figures/bar';
import { estimateLabelWidth, estimateMaxLabelWidth, getLabelHeight } from '../labelMetrics';
import { arrangeLabelRows, wrapLabel, type RowLabel } from '../labelRows';
import { computeBarLength, layOutBlocks, type BlockLayout } from './blockLayout';

const BRACKET_DEPTH = SPACE.xs + BORDER_WIDTH.hairline;
const BRACKET_INSET = BORDER_WIDTH.emphasis;
// A bracket and the space on both sides of it.
const BRACKET_ROW_HEIGHT = BRACKET_DEPTH + 2 * SPACE.xs;

interface AnchoredLabel extends RowLabel {
  anchor?: 'start' | 'end';
}

/** Built from the top down: each `append` function draws at `height`, and increases it. */
interface BarLayout {
  width: number;
  height: number;
  /** Figure units per unit of value. */
  scale: number;
  blocks: (BlockLayout & { y: number; height: number })[];
  labels: (AnchoredLabel & { y: number })[];
  paths: { data: string; isEmphasized?: boolean }[];
}

function appendLabelRows(layout: BarLayout, rows: readonly AnchoredLabel[][]) {
  for (const row of rows) {
    const y = layout.height + getLabelHeight() / 2;
    layout.labels.push(...row.map((label) => ({ ...label, y })));
    layout.height += getLabelHeight();
  }
}

function appendHeading(layout: BarLayout, { label, valueLabel, isEmphasized }: Bar) {
  const labels: AnchoredLabel[] = [];
  if (label) labels.push({ text: label, x: 0, anchor: 'start', isEmphasized });
  if (valueLabel) labels.push({ text: valueLabel, x: layout.width, anchor: 'end', isEmphasized });
  if (labels.length === 0) return;

  const rowWidth = estimateLabelWidth(labels.map(({ text }) => text).join('')) + SPACE.sm;
  const stackedRows = labels.flatMap((entry) =>
    wrapLabel(entry.text, layout.width).map((text) => [{ ...entry, text }]),
  );
  appendLabelRows(layout, rowWidth <= layout.width ? [labels] : stackedRows);
  layout.height += SPACE.xs;
}

function appendBrackets(layout: BarLayout, bar: Bar, side: BarBracket['side']) {
  const brackets = bar.brackets?.filter((bracket) => bracket.side === side) ?? [];
  if (brackets.length === 0) return;

  const labels = brackets.map(({ start, end, label, isEmphasized }) => ({
    text: label,
    x: Math.round(((start + end) / 2) * layout.scale),
    isEmphasized,
  }));
  const labelRows = arrangeLabelRows(labels, layout.width);
  if (side === 'above') appendLabelRows(layout, labelRows);

  const depth = side === 'above' ? -BRACKET_DEPTH : BRACKET_DEPTH;
  const tipY = layout.height + (BRACKET_ROW_HEIGHT - depth) / 2;
  for (const { start, end, isEmphasized } of brackets) {
    const left = start * layout.scale + BRACKET_INSET;
    const right = Math.max(left, end * layout.scale - BRACKET_INSET);
    layout.paths.push({ data: `M${left} ${tipY}v${depth}H${right}v${-depth}`, isEmphasized });
  }
  layout.height += BRACKET_ROW_HEIGHT;

  if (side === 'below') appendLabelRows(layout, labelRows);
}

function appendBlocks(layout: BarLayout, bar: Bar, height: number) {
  const y = layout.height;
  const blocks = layOutBlocks(bar.segments, layout.scale);
  layout.blocks.push(...blocks.map((block) => ({ ...block, y, height })));
  layout.height += height;
}

function selectBarHeight(bars: readonly Bar[]): number {
  if (bars.length === 1) return FIGURE_SIZE.cellMedium;
  const hasBlockLabels = bars.some(({ segments }) => segments.some(({ blockLabel }) => blockLabel));
  return bars.length <= (hasBlockLabels ? 3 : 2) ? FIGURE_SIZE.cell : FIGURE_SIZE.cellSmall;
}

function computeCanvasWidth({ bars }: BarFigure, availableWidth: number): number {
  const texts = bars.flatMap(({ label, valueLabel, brackets = [] }) => [
    label,
    valueLabel,
    ...brackets.map((bracket) => bracket.label),
  ]);
  const lines = texts.flatMap((text = '') => wrapLabel(text, availableWidth));
  return Math.max(availableWidth, estimateMaxLabelWidth(lines));
}

export function layOutBars(figure: BarFigure, availableWidth: number): BarLayout {
  const { bars } = figure;
  const width = computeCanvasWidth(figure, availableWidth);
  const scale = width / Math.max(...bars.map(({ segments }) => computeBarLength(segments)));
  const layout: BarLayout = { width, height: 0, scale, blocks: [], labels: [], paths: [] };

  bars.forEach((bar, index) => {
    if (index > 0) layout.height += SPACE.md;
    appendHeading(layout, bar);
    appendBrackets(layout, bar, 'above');
    appendBlocks(layout, bar, selectBarHeight(bars));
    appendBrackets(layout, bar, 'below');
  });
  return layout;
}
