import type { Lesson } from '../../lesson';

export const PERCENTAGE_LESSONS: readonly Lesson[] = [];
