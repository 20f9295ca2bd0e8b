import { LEVELS, type Level } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import type { Condition, ResultRating } from '../games/types';
import type { RecentResult } from './records';

const HIGH_RESULT_COUNT = 2;
const LOW_RESULT_COUNT = 3;

/** `recentResults` are the condition's latest standard sessions, newest first. */
export function suggestLevel(
  { gameId, level, options }: Condition,
  recentResults: readonly RecentResult[],
): Level | undefined {
  const { scoring } = GAME_DEFINITIONS[gameId];
  const areLatestRated = (count: number, rating: ResultRating) =>
    recentResults.length >= count &&
    recentResults
      .slice(0, count)
      .every((result) => result.isFullSession && scoring.rateResult(options, result) === rating);

  if (areLatestRated(HIGH_RESULT_COUNT, 'high')) return LEVELS.find((other) => other === level + 1);
  if (areLatestRated(LOW_RESULT_COUNT, 'low')) return LEVELS.find((other) => other === level - 1);
  return undefined;
}
