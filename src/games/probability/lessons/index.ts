import type { Lesson } from '../../lesson';
import { BASIC_LESSONS } from './basics';
import { COMBINATION_LESSONS } from './combination';
import { COMBINED_EVENT_LESSONS } from './combinedEvents';
import { COMPARISON_LESSONS } from './comparisons';
import { CONDITION_LESSONS } from './conditions';
import { COUNTED_CHANCE_LESSONS } from './countedChances';
import { NUMBER_PAIR_LESSONS } from './numberPairs';

/** No lesson uses what a later one teaches. */
export const PROBABILITY_LESSONS: readonly Lesson[] = [
  ...BASIC_LESSONS,
  ...COMPARISON_LESSONS,
  ...COMBINED_EVENT_LESSONS,
  ...NUMBER_PAIR_LESSONS,
  ...CONDITION_LESSONS,
  ...COMBINATION_LESSONS,
  ...COUNTED_CHANCE_LESSONS,
];
