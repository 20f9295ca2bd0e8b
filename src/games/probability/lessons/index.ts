import type { Lesson } from '../../lesson';

export const PROBABILITY_LESSONS: readonly Lesson[] = [];
