import type { Lesson } from '../../lesson';
import { COMBINATION_LESSONS } from './combination';
import { BASIC_CHANCE_LESSONS } from './exactChanceBasics';
import { CONDITIONAL_CHANCE_LESSONS } from './exactChanceConditions';
import { COMBINED_EVENT_LESSONS } from './exactChanceEvents';
import { SEQUENCE_CHANCE_LESSON } from './exactChanceSequences';
import { LIKELIHOOD_LESSONS } from './likelihood';
import { MOST_LIKELY_LESSONS } from './mostLikely';
import { STRATEGY_COMPARISON_LESSONS } from './strategyComparison';

/** No lesson uses what a later one teaches. */
export const PROBABILITY_LESSONS: readonly Lesson[] = [
  ...BASIC_CHANCE_LESSONS,
  ...COMBINED_EVENT_LESSONS,
  ...CONDITIONAL_CHANCE_LESSONS,
  ...COMBINATION_LESSONS,
  SEQUENCE_CHANCE_LESSON,
  ...MOST_LIKELY_LESSONS,
  ...STRATEGY_COMPARISON_LESSONS,
  ...LIKELIHOOD_LESSONS,
];
