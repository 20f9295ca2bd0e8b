import type { ComponentProps } from 'react';

import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { TimelineFigure, TimelineInterval } from '../../../games/figures/timeline';
import { clampNumber } from '../../../utils/clamp';
import { formatTime } from '../../../utils/dateFormat';
import type { FigureCell } from '../FigureCell';
import type { FigureLabelProps } from '../FigureLabel';
import { getLabelHeight } from '../labelMetrics';
import { estimateColumnWidth } from './labelWidths';
import { createTimeAxis, isPoint, TICK_HEIGHT, type TimeAxis } from './timeAxis';

const LABEL_HEIGHT = getLabelHeight();
const TITLE_HEIGHT = getLabelHeight('value');
const LEADER_HEIGHT = 2 * TICK_HEIGHT;

export interface Track {
  axisPath: string;
  /** From the interval's ends to their labels. */
  leaderPath?: string;
  isMarked: boolean;
  cells: ComponentProps<typeof FigureCell>[];
  labels: FigureLabelProps[];
}

function createTitle({ label, isMarked }: TimelineInterval) {
  return { color: isMarked ? 'accent' : 'textSecondary', children: label } as const;
}

/** The nearest centre to `x` that keeps a box of `boxWidth` inside `width`. */
function clampCenter(x: number, boxWidth: number, width: number): number {
  return clampNumber(x, boxWidth / 2, width - boxWidth / 2);
}

function measureEndpointLabels({ startLabel, endLabel }: TimelineInterval) {
  const startWidth = estimateColumnWidth([startLabel]);
  const endWidth = estimateColumnWidth([endLabel]);
  return { startWidth, endWidth, pairWidth: startWidth + SPACE.xs + endWidth };
}

/** Each label is centred under its end of the bar, unless that would overlap the other or an edge. */
function positionEndpointLabels(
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
function positionAxisLabels(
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
  return [...tickLabels, { x: width / 2, y: y + LABEL_HEIGHT + SPACE.xs, children: startLabel }];
}

/** Each track has its title above it, and its times below. */
function computeLabelledLayout(figure: TimelineFigure, availableWidth: number) {
  const { intervals } = figure;
  const measureTitle = ({ label }: TimelineInterval) => estimateColumnWidth([label], 'value');
  const width = Math.max(
    availableWidth,
    ...intervals.map(measureTitle),
    ...intervals.map((interval) => measureEndpointLabels(interval).pairWidth),
  );
  const axis = createTimeAxis(figure, 0, width);
  const barHeight = intervals.length === 1 ? FIGURE_SIZE.cellMedium : FIGURE_SIZE.cellSmall;
  const trackPitch = TITLE_HEIGHT + barHeight + LEADER_HEIGHT + LABEL_HEIGHT + SPACE.sm;
  const tracks = intervals.map((interval, index): Track => {
    const axisY = index * trackPitch + TITLE_HEIGHT + barHeight;
    const startX = axis.getX(interval.startMinutes);
    const endX = axis.getX(interval.endMinutes);
    const title: FigureLabelProps = {
      ...createTitle(interval),
      x: clampCenter((startX + endX) / 2, measureTitle(interval), width),
      y: index * trackPitch + TITLE_HEIGHT / 2,
      variant: 'value',
    };
    const positionLabels = isPoint(interval) ? positionAxisLabels : positionEndpointLabels;
    return {
      axisPath: axis.buildPath(axisY),
      leaderPath: isPoint(interval)
        ? `M${startX} ${axisY}v${-barHeight / 2}H${title.x}v${SPACE.xs - barHeight / 2}`
        : [startX, endX].map((x) => `M${x} ${axisY}v${LEADER_HEIGHT}`).join(''),
      isMarked: interval.isMarked,
      cells: axis.positionCells(interval, axisY, barHeight),
      labels: [
        title,
        ...positionLabels(interval, axis, axisY + LEADER_HEIGHT + LABEL_HEIGHT / 2, width),
      ],
    };
  });
  return { tracks, width };
}

/** Under rows, which already name the ends, each track is one line with its title beside it. */
function computeCompactLayout(figure: TimelineFigure, availableWidth: number) {
  const titleWidth = estimateColumnWidth(figure.intervals.map(({ label }) => label));
  const width = Math.max(availableWidth, titleWidth + 2 * FIGURE_SIZE.cellLarge);
  const axis = createTimeAxis(figure, titleWidth, width);
  const tracks = figure.intervals.map((interval, index): Track => {
    const y = SPACE.sm + (index + 0.5) * LABEL_HEIGHT;
    const axisY = y + LABEL_HEIGHT / 2 - TICK_HEIGHT;
    return {
      axisPath: axis.buildPath(axisY),
      isMarked: interval.isMarked,
      cells: axis
        .positionCells(interval, axisY, SPACE.md)
        .map((cell) => ({ ...cell, label: undefined })),
      labels: [{ ...createTitle(interval), x: 0, y, anchor: 'start' }],
    };
  });
  return { tracks, width };
}

export function computeIntervalLayout(figure: TimelineFigure, availableWidth: number) {
  const computeLayout = figure.rows.length > 0 ? computeCompactLayout : computeLabelledLayout;
  const { tracks, width } = computeLayout(figure, availableWidth);
  const bottomYs = tracks.flatMap(({ labels }) => labels.map(({ y }) => y + LABEL_HEIGHT / 2));
  return { tracks, width, height: Math.max(0, ...bottomYs) };
}

export type IntervalLayout = ReturnType<typeof computeIntervalLayout>;
