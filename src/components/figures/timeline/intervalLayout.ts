import type { ComponentProps } from 'react';

import { FIGURE_SIZE, SPACE } from '../../../constants/theme';
import type { TimelineFigure, TimelineInterval } from '../../../games/figures/timeline';
import type { FigureCell } from '../FigureCell';
import type { FigureLabelProps } from '../FigureLabel';
import { getLabelHeight } from '../labelMetrics';
import { estimateColumnWidth } from './labelWidths';
import { createTimeAxis, isPoint, TICK_HEIGHT } from './timeAxis';
import {
  alignTitle,
  measureEndpointLabels,
  positionAxisLabels,
  positionEndpointLabels,
} from './trackLabels';

const LABEL_HEIGHT = getLabelHeight();
const TITLE_HEIGHT = getLabelHeight('value') + SPACE.xs;
const LEADER_HEIGHT = 2 * TICK_HEIGHT;

export interface Track {
  axisPath?: string;
  /** From the interval's ends to their labels. */
  leaderPath?: string;
  isMarked: boolean;
  cells: ComponentProps<typeof FigureCell>[];
  labels: FigureLabelProps[];
}

function createTitle({ label, isMarked }: TimelineInterval) {
  return { color: isMarked ? 'accent' : 'textSecondary', children: label } as const;
}

/** Each track has its title above it, and its times below. */
function computeLabelledLayout(figure: TimelineFigure, availableWidth: number) {
  const { intervals } = figure;
  const titles = intervals.map(({ label }) => label);
  const titleVariant = estimateColumnWidth(titles, 'value') <= availableWidth ? 'value' : 'label';
  const measureTitle = ({ label }: TimelineInterval) => estimateColumnWidth([label], titleVariant);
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
      ...alignTitle((startX + endX) / 2, measureTitle(interval), width),
      y: index * trackPitch + TITLE_HEIGHT / 2,
      variant: titleVariant,
    };
    const positionLabels = isPoint(interval) ? positionAxisLabels : positionEndpointLabels;
    return {
      axisPath: axis.buildPath(axisY),
      leaderPath: isPoint(interval)
        ? `M${startX} ${axisY}v${-barHeight}`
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

/** Under rows, which already name the ends, the tracks have titles beside them and share one axis. */
function computeCompactLayout(figure: TimelineFigure, availableWidth: number) {
  const titleWidth = estimateColumnWidth(figure.intervals.map(({ label }) => label));
  const width = Math.max(availableWidth, titleWidth + 2 * FIGURE_SIZE.cellLarge);
  const axis = createTimeAxis(figure, titleWidth, width);
  const tracks = figure.intervals.map((interval, index): Track => {
    const y = SPACE.sm + (index + 0.5) * LABEL_HEIGHT;
    const axisY = y + LABEL_HEIGHT / 2 - TICK_HEIGHT;
    return {
      axisPath: index === figure.intervals.length - 1 ? axis.buildPath(axisY) : undefined,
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
