import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { ItemArrayFigure } from '../../../games/figures/itemArray';
import { getLastElement } from '../../../utils/arrays';
import { estimateMaxLabelWidth } from '../labelMetrics';
import { arrangeColumns, arrangePanels, arrangeRows } from './arrangements';
import type { ItemArrayLayout } from './groupGeometry';

// Largest first.
const LABELLED_HEIGHTS = [FIGURE_SIZE.cell, FIGURE_SIZE.cell - SPACE.xs, FIGURE_SIZE.cellSmall];
const UNLABELLED_HEIGHTS = [FIGURE_SIZE.cellSmall, 2 * FIGURE_SIZE.dot, SPACE.lg, FIGURE_SIZE.dot];

const ARRANGEMENTS = { panels: arrangePanels, columns: arrangeColumns, rows: arrangeRows };

/** Uses the largest items that fit `width` and the maximum height without reflowing, or the smallest. */
export function computeItemArrayLayout(figure: ItemArrayFigure, width: number): ItemArrayLayout {
  const labels = figure.groups.flatMap(({ items }) => items.flatMap(({ label }) => label ?? []));
  const minItemWidth = estimateMaxLabelWidth(labels) + SPACE.xs;
  const itemHeights = labels.length > 0 ? LABELLED_HEIGHTS : UNLABELLED_HEIGHTS;
  const layouts = itemHeights.map((height) =>
    ARRANGEMENTS[figure.arrangement ?? 'panels'](figure, width, {
      width: minItemWidth > height ? minItemWidth + SPACE.xs : height,
      height,
      gap: height > SPACE.lg ? SPACE.xs : SPACE.xs / 2,
    }),
  );
  return (
    layouts.find(
      (layout) =>
        !layout.isReflowed &&
        layout.width <= width &&
        layout.height <= FIGURE_SIZE.itemArrayMaxHeight,
    ) ?? getLastElement(layouts)
  );
}
