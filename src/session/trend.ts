import { computeAccuracy } from '../utils/accuracy';
import { createRange, getElement } from '../utils/arrays';
import { computeTimePerQuestionMs } from './pace';
import type { FinishedSession } from './records';

const MAX_POINT_COUNT = 50;
const AXIS_STEP = 5;

export const TREND_METRICS = ['accuracy', 'score', 'time'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

/** The means of one or more consecutive sessions. */
export interface TrendPoint {
  score: number;
  answered: number;
  correct: number;
  /** Equal in every full session of a condition. */
  maxScore: number | undefined;
  timePerQuestionMs: number;
}

function poolSessions(sessions: readonly FinishedSession[]): TrendPoint {
  const totals = { score: 0, answered: 0, correct: 0, responseMs: 0 };
  for (const session of sessions) {
    totals.score += session.score;
    totals.answered += session.answered;
    totals.correct += session.correct;
    totals.responseMs += computeTimePerQuestionMs(session) * session.answered;
  }
  return {
    score: totals.score / sessions.length,
    answered: totals.answered / sessions.length,
    correct: totals.correct / sessions.length,
    maxScore: getElement(sessions, 0).maxScore,
    timePerQuestionMs: totals.responseMs / totals.answered,
  };
}

/**
 * Oldest first, for `sessions` ordered newest first. More than 50 points overlap at a phone's width,
 * so beyond that each point pools a run of consecutive sessions.
 */
export function computeTrendPoints(sessions: readonly FinishedSession[]): TrendPoint[] {
  const pointCount = Math.min(sessions.length, MAX_POINT_COUNT);
  const getStartIndex = (pointIndex: number) =>
    Math.floor((pointIndex * sessions.length) / pointCount);
  return createRange(0, pointCount - 1)
    .map((pointIndex) => sessions.slice(getStartIndex(pointIndex), getStartIndex(pointIndex + 1)))
    .map(poolSessions)
    .reverse();
}

/** In the unit of the chart's axis: percent, points or seconds. */
export function getTrendValue(point: TrendPoint, metric: TrendMetric): number {
  switch (metric) {
    case 'accuracy':
      return computeAccuracy(point) * 100;
    case 'score':
      return point.score;
    case 'time':
      return point.timePerQuestionMs / 1000;
  }
}

/** The top of an axis from 0 that covers every point, and whose middle is a round number. */
export function computeAxisMax(points: readonly TrendPoint[], metric: TrendMetric): number {
  if (metric === 'accuracy') return 100;
  const middle = Math.max(1, ...points.map((point) => getTrendValue(point, metric) / 2));
  const step = middle > AXIS_STEP ? AXIS_STEP : 1;
  return 2 * step * Math.ceil(middle / step);
}
