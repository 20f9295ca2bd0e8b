import { GAME_METADATA } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import type { Condition } from '../games/types';
import { getElement, getLastElement } from '../utils/arrays';
import { formatSeconds } from '../utils/dateFormat';
import { formatAccuracy, formatCount, formatNumber } from '../utils/numberFormat';
import { hasSkills } from './skillStates';
import type { TrendMetric, TrendPoint } from './trend';

export interface Trend {
  condition: Condition;
  /** At least one, oldest first. */
  points: readonly TrendPoint[];
  sessionCount: number;
}

/** A mean that is not whole keeps its decimal place, so that 9.96 does not read as 10/10. */
function formatMeanScore(point: TrendPoint, { gameId, options }: Condition): string {
  const scoreText = formatNumber(point.score.toFixed(Number.isInteger(point.score) ? 0 : 1));
  const totals = { ...point, answered: Number(point.answered.toFixed(1)) };
  return `${scoreText}${GAME_DEFINITIONS[gameId].scoring.formatScoreSuffix(totals, options)}`;
}

function formatPoint(point: TrendPoint, metric: TrendMetric, condition: Condition): string {
  switch (metric) {
    case 'accuracy':
      return formatAccuracy(point);
    case 'score':
      return formatMeanScore(point, condition);
    case 'time':
      return formatSeconds(point.timePerQuestionMs);
  }
}

/** Compares the texts, so that it never gives "from 4.2 s to 4.2 s". */
function describeChange({ condition, points }: Trend, metric: TrendMetric): string {
  const texts = points.map((point) => formatPoint(point, metric, condition));
  const firstText = getElement(texts, 0);
  const lastText = getLastElement(texts);
  if (texts.length === 1) return `was ${firstText}`;
  if (firstText !== lastText) return `went from ${firstText} to ${lastText}`;
  const isConstant = texts.every((text) => text === firstText);
  return `${isConstant ? 'stayed' : 'began and ended'} at ${firstText}`;
}

function describeRange({ points, sessionCount }: Trend): string {
  const countText = formatCount(sessionCount, 'full session');
  if (sessionCount === 1) return `in ${countText}`;
  const isPooled = points.length < sessionCount;
  return `over ${countText}${isPooled ? `, averaged into ${points.length} points` : ''}`;
}

/** One sentence. In a memory game, where accuracy says little, it always includes the score. */
export function describeTrend(trend: Trend, metric: TrendMetric): string {
  const { gameId } = trend.condition;
  const subject = {
    accuracy: 'Accuracy',
    score: 'Your score',
    time: `Time per ${GAME_METADATA[gameId].questionNoun.toLowerCase()}`,
  }[metric];
  const clauses = [`${subject} ${describeChange(trend, metric)}`];
  if (metric !== 'score' && !hasSkills(gameId)) {
    clauses.push(`your score ${describeChange(trend, 'score')}`);
  }
  return `${clauses.join(' and ')} ${describeRange(trend)}.`;
}
