import { SPACE } from '../../../constants/theme';
import type { TimelineInterval } from '../../../games/figures/timeline';
import { clampNumber } from '../../../utils/clamp';
import { formatTime } from '../../../utils/dateFormat';
import type { FigureLabelProps } from '../FigureLabel';
import { getLabelHeight } from '../labelMetrics';
import { estimateColumnWidth } from './labelWidths';
import type { TimeAxis } from './timeAxis';

/** The nearest centre to `x` that keeps a box of `boxWidth` inside `width`. */
function clampCenter(x: number, boxWidth: number, width: number): number {
  return clampNumber(x, boxWidth / 2, width - boxWidth / 2);
}

export function measureEndpointLabels({ startLabel, endLabel }: TimelineInterval) {
  const startWidth = estimateColumnWidth([startLabel]);
  const endWidth = estimateColumnWidth([endLabel]);
  return { startWidth, endWidth, pairWidth: startWidth + SPACE.xs + endWidth };
}

/** Each label is centred under its end of the bar, unless that would overlap the other or an edge. */
export function positionEndpointLabels(
  interval: TimelineInterval,
  { getX }: TimeAxis,
  y: number,
  width: number,
): FigureLabelProps[] {
  const { startLabel, endLabel = '' } = interval;
  const { startWidth, endWidth, pairWidth } = measureEndpointLabels(interval);
  const startX = clampCenter(getX(interval.startMinutes), startWidth, width);
  const endX = clampCenter(getX(interval.endMinutes), endWidth, width);
  const pairX = clampCenter((startX + endX) / 2, pairWidth, width);
  return [
    { x: Math.min(startX, pairX - (pairWidth - startWidth) / 2), y, children: startLabel },
    { x: Math.max(endX, pairX + (pairWidth - endWidth) / 2), y, children: endLabel },
  ];
}

/** As many hours as fit give the axis its scale, and `startLabel` is its title. */
export function positionAxisLabels(
  { startLabel }: TimelineInterval,
  axis: TimeAxis,
  y: number,
  width: number,
): FigureLabelProps[] {
  const labelWidth = estimateColumnWidth(axis.tickMinutes.map(formatTime));
  const stride = Math.ceil(labelWidth / axis.tickSpacing);
  const tickLabels = axis.tickMinutes
    .map((minutes): FigureLabelProps => ({
      x: axis.getX(minutes),
      y,
      variant: 'note',
      color: 'textSecondary',
      children: formatTime(minutes),
    }))
    .filter(({ x }) => x === clampCenter(x, labelWidth, width))
    .filter((_label, index) => index % stride === 0);
  return [
    ...tickLabels,
    { x: width / 2, y: y + getLabelHeight() + SPACE.xs, children: startLabel },
  ];
}

/** A title is centred on `x`, or aligned with the edge that it would cross. */
export function alignTitle(
  x: number,
  titleWidth: number,
  width: number,
): Pick<FigureLabelProps, 'x' | 'anchor'> {
  if (x === clampCenter(x, titleWidth, width)) return { x };
  return x < width / 2 ? { x: 0, anchor: 'start' } : { x: width, anchor: 'end' };
}
