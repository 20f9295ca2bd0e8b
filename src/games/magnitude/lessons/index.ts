import type { Lesson } from '../../lesson';

export const MAGNITUDE_LESSONS: readonly Lesson[] = [];
