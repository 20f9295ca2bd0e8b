import type { TimelineFigure } from '../../../games/figures/timeline';
import { computeIntervalLayout } from './intervalLayout';
import { computeRowLayout } from './rowLayout';

export function computeTimelineLayout(figure: TimelineFigure, availableWidth: number) {
  const rowLayout = computeRowLayout(figure.rows, availableWidth);
  const intervalLayout = computeIntervalLayout(
    figure,
    figure.rows.length > 0 ? rowLayout.width : availableWidth,
  );
  return {
    rowLayout,
    intervalLayout,
    width: intervalLayout.width,
    height: rowLayout.height + intervalLayout.height,
  };
}
