import { LEVELS } from '../../../src/constants/games';
import { createRange } from '../../../src/utils/arrays';
import { groupByPlan, replaySession } from './sessionReplay';

/** The questions of each plan, from 50 standard sessions at every level. */
export const PLANS = LEVELS.flatMap((level) =>
  createRange(1, 50).flatMap((seed) =>
    groupByPlan(replaySession({ level, seed, questionCount: 20 })),
  ),
);
