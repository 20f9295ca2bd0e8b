import { FIGURE_SIZE } from '../../../constants/figureTheme';
import { SPACE } from '../../../constants/theme';
import type { TimelineFigure, TimelineInterval } from '../../../games/figures/timeline';
import { createRange } from '../../../utils/arrays';
import { getLabelHeight } from '../labelMetrics';
import { estimateColumnWidth } from './labelWidths';

export const BAR_HEIGHT = FIGURE_SIZE.dot + SPACE.xs;
const LABEL_HEIGHT = getLabelHeight();
const LABEL_OFFSET = (BAR_HEIGHT + LABEL_HEIGHT + SPACE.xs) / 2;

interface PositionedLabel {
  text: string;
  x: number;
  y: number;
  anchor?: 'start';
}

export interface Track {
  /** The vertical centre of the axis. */
  y: number;
  startX: number;
  endX: number;
  isMarked: boolean;
  title: PositionedLabel;
  endpointLabels: readonly PositionedLabel[];
}

function createScale(
  { minMinutes, maxMinutes }: TimelineFigure['axis'],
  left: number,
  right: number,
) {
  const unitsPerMinute = (right - left - BAR_HEIGHT) / (maxMinutes - minMinutes);
  const computeX = (minutes: number) =>
    left + BAR_HEIGHT / 2 + (minutes - minMinutes) * unitsPerMinute;
  return {
    tickXs: createRange(minMinutes, maxMinutes, 60).map(computeX),
    positionBar: ({ startMinutes, endMinutes, isMarked }: TimelineInterval) => ({
      startX: computeX(startMinutes),
      endX: computeX(endMinutes),
      isMarked,
    }),
  };
}

/** The nearest centre to `x` that keeps a box of `boxWidth` inside `width`. */
function clampCenter(x: number, boxWidth: number, width: number): number {
  return Math.min(Math.max(x, boxWidth / 2), width - boxWidth / 2);
}

function measureEndpointLabels({ startLabel, endLabel }: TimelineInterval) {
  const startWidth = estimateColumnWidth([startLabel]);
  const endWidth = estimateColumnWidth([endLabel]);
  return { startWidth, endWidth, pairWidth: startWidth + SPACE.xs + endWidth };
}

/** Each label is centred under its end of the bar, unless that would overlap the other or an edge. */
function positionEndpointLabels(
  interval: TimelineInterval,
  { startX, endX }: Pick<Track, 'startX' | 'endX'>,
  y: number,
  width: number,
): PositionedLabel[] {
  const { startLabel, endLabel } = interval;
  const { startWidth, endWidth, pairWidth } = measureEndpointLabels(interval);
  const startCenter = clampCenter(startX, startWidth, width);
  if (endLabel === undefined) return [{ text: startLabel, x: startCenter, y }];

  const pairCenter = clampCenter((startX + endX) / 2, pairWidth, width);
  const endCenter = clampCenter(endX, endWidth, width);
  return [
    { text: startLabel, x: Math.min(startCenter, pairCenter - (pairWidth - startWidth) / 2), y },
    { text: endLabel, x: Math.max(endCenter, pairCenter + (pairWidth - endWidth) / 2), y },
  ];
}

/** Each track has its title above it, and its two ends named below. */
function computeLabelledLayout({ intervals, axis }: TimelineFigure, availableWidth: number) {
  const width = Math.max(
    availableWidth,
    estimateColumnWidth(intervals.map(({ label }) => label)),
    ...intervals.map((interval) => measureEndpointLabels(interval).pairWidth),
  );
  const { tickXs, positionBar } = createScale(axis, 0, width);
  const trackHeight = 2 * LABEL_OFFSET + LABEL_HEIGHT;
  const tracks = intervals.map((interval, index): Track => {
    const bar = positionBar(interval);
    const y = index * (trackHeight + SPACE.md) + trackHeight / 2;
    const titleX = clampCenter(
      (bar.startX + bar.endX) / 2,
      estimateColumnWidth([interval.label]),
      width,
    );
    return {
      ...bar,
      y,
      title: { text: interval.label, x: titleX, y: y - LABEL_OFFSET },
      endpointLabels: positionEndpointLabels(interval, bar, y + LABEL_OFFSET, width),
    };
  });
  return { tracks, tickXs, width, height: tracks.length * (trackHeight + SPACE.md) - SPACE.md };
}

/** Under rows, which already name the ends, each track is one line with its title beside it. */
function computeCompactLayout({ intervals, axis }: TimelineFigure, availableWidth: number) {
  const titleWidth = estimateColumnWidth(intervals.map(({ label }) => label));
  const width = Math.max(availableWidth, titleWidth + 2 * FIGURE_SIZE.cellLarge);
  const { tickXs, positionBar } = createScale(axis, titleWidth, width);
  const tracks = intervals.map((interval, index): Track => {
    const y = SPACE.sm + (index + 0.5) * LABEL_HEIGHT;
    const title = { text: interval.label, x: 0, y, anchor: 'start' } as const;
    return { ...positionBar(interval), y, title, endpointLabels: [] };
  });
  const height = Math.max(0, ...tracks.map(({ y }) => y + LABEL_HEIGHT / 2));
  return { tracks, tickXs, width, height };
}

export function computeIntervalLayout(figure: TimelineFigure, availableWidth: number) {
  return figure.rows.length > 0
    ? computeCompactLayout(figure, availableWidth)
    : computeLabelledLayout(figure, availableWidth);
}

export type IntervalLayout = ReturnType<typeof computeIntervalLayout>;
