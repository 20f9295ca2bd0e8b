import { computeAccuracy } from '../utils/accuracy';
import { computeSum } from '../utils/arrays';
import { computeMedian } from '../utils/median';
import type { Pace, Session } from './records';
import { hasSkills } from './skillStates';

const MIN_GAIN_PERCENT = 10;
// The mean of two accuracies can exceed an equal accuracy by a rounding error.
const ACCURACY_TOLERANCE = 1e-9;

/** The mean response time. It excludes stimuli, feedback and pauses. */
export function computeTimePerQuestionMs({ totalsByType, answered }: Session): number {
  return computeSum(Object.values(totalsByType).map((totals) => totals.totalResponseMs)) / answered;
}

export function computePace(session: Session): Pace {
  const { score, answered, correct } = session;
  const timePerQuestionMs = Math.round(computeTimePerQuestionMs(session));
  return { score, answered, correct, timePerQuestionMs };
}

/**
 * The time per question that `session` saved against the median of `earlierPaces`. Undefined if
 * that is under 10%, or if accuracy is 0 or below its median.
 */
export function findPaceGainMs(
  session: Session,
  earlierPaces: readonly Pace[],
): number | undefined {
  if (earlierPaces.length === 0 || session.correct === 0) return undefined;
  const computeBaseline = (getValue: (pace: Pace) => number) =>
    computeMedian(earlierPaces.map(getValue));

  const meetsBaselineAccuracy =
    computeAccuracy(session) >= computeBaseline(computeAccuracy) - ACCURACY_TOLERANCE;
  // In a memory game, a lower score means shorter questions, which are quicker to answer.
  const isMemoryGame = !hasSkills(session.gameId);
  const isEasier = isMemoryGame && session.score < computeBaseline((pace) => pace.score);
  if (!meetsBaselineAccuracy || isEasier) return undefined;

  const baselineMs = computeBaseline((pace) => pace.timePerQuestionMs);
  const gainMs = baselineMs - computePace(session).timePerQuestionMs;
  return gainMs * 100 >= baselineMs * MIN_GAIN_PERCENT ? gainMs : undefined;
}
