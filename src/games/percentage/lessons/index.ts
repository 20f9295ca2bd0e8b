import type { Lesson } from '../../lesson';
import { PART_LESSONS } from './partLessons';
import { RATE_LESSONS } from './rateLessons';
import { REVERSE_LESSONS } from './reverseLessons';
import { SEQUENCE_LESSONS } from './sequenceLessons';

export const PERCENTAGE_LESSONS: readonly Lesson[] = [
  ...PART_LESSONS,
  ...RATE_LESSONS,
  ...SEQUENCE_LESSONS,
  ...REVERSE_LESSONS,
];
