import type { ComponentProps } from 'react';

import { SPACE } from '../../../constants/theme';
import type { TimelineFigure, TimelineInterval } from '../../../games/figures/timeline';
import { createRange } from '../../../utils/arrays';
import { layOutBlocks } from '../bar/blockLayout';
import type { FigureCell } from '../FigureCell';

type Cell = ComponentProps<typeof FigureCell>;

const MINUTES_PER_HOUR = 60;
const POINT_SIZE = SPACE.lg;
export const TICK_HEIGHT = SPACE.xs;

export function isPoint({ startMinutes, endMinutes }: TimelineInterval): boolean {
  return startMinutes === endMinutes;
}

/** Bars are magnified to the hours that they cover, and one more each side. A point keeps the whole axis. */
function selectVisibleRange({ axis, intervals }: TimelineFigure): TimelineFigure['axis'] {
  if (intervals.every(isPoint)) return axis;
  const hours = intervals
    .flatMap(({ startMinutes, endMinutes }) => [startMinutes, endMinutes])
    .map((minutes) => minutes / MINUTES_PER_HOUR);
  return {
    minMinutes: (Math.round(Math.min(...hours)) - 1) * MINUTES_PER_HOUR,
    maxMinutes: (Math.round(Math.max(...hours)) + 1) * MINUTES_PER_HOUR,
  };
}

/** The horizontal scale that all tracks of `figure` share. Each track has its own `axisY`. */
export function createTimeAxis(figure: TimelineFigure, left: number, right: number) {
  const { minMinutes, maxMinutes } = selectVisibleRange(figure);
  const unitsPerMinute = (right - left - POINT_SIZE) / (maxMinutes - minMinutes);
  const getX = (minutes: number) => left + POINT_SIZE / 2 + (minutes - minMinutes) * unitsPerMinute;
  const tickMinutes = createRange(minMinutes, maxMinutes, MINUTES_PER_HOUR);

  function buildPath(axisY: number): string {
    const ticks = tickMinutes.map((minutes) => `M${getX(minutes)} ${axisY}v${TICK_HEIGHT}`);
    return `M${getX(minMinutes)} ${axisY}H${getX(maxMinutes)}${ticks.join('')}`;
  }

  /** A bar stands above the axis, with one block for each whole hour and one for the remainder. */
  function positionCells(interval: TimelineInterval, axisY: number, height: number): Cell[] {
    const { startMinutes, endMinutes, isMarked } = interval;
    const variant = isMarked ? 'solid' : 'outlined';
    if (isPoint(interval)) {
      const origin = { x: getX(startMinutes) - POINT_SIZE / 2, y: axisY - POINT_SIZE / 2 };
      return [{ ...origin, width: POINT_SIZE, height: POINT_SIZE, variant, isRound: true }];
    }
    const hourCount = Math.floor((endMinutes - startMinutes) / MINUTES_PER_HOUR);
    const remainder = (endMinutes - startMinutes) % MINUTES_PER_HOUR;
    const blocks = layOutBlocks(
      [
        { value: hourCount * MINUTES_PER_HOUR, variant, blockCount: hourCount, blockLabel: '1 h' },
        { value: remainder, variant, blockLabel: String(remainder) },
      ],
      unitsPerMinute,
    );
    return blocks.map((block) => ({
      ...block,
      x: getX(startMinutes) + block.x,
      y: axisY - height,
      height: height - SPACE.xs / 2,
      labelVariant: 'label',
    }));
  }

  return {
    tickMinutes,
    tickSpacing: unitsPerMinute * MINUTES_PER_HOUR,
    getX,
    buildPath,
    positionCells,
  };
}

export type TimeAxis = ReturnType<typeof createTimeAxis>;
