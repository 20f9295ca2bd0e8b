import type { Lesson } from '../../lesson';
import { ESTIMATE_LESSONS } from './estimates';
import { LARGE_NUMBER_LESSONS } from './largeNumbers';
import { POWER_LESSONS } from './powers';
import { UNIT_LESSONS } from './units';

export const MAGNITUDE_LESSONS: readonly Lesson[] = [
  ...LARGE_NUMBER_LESSONS,
  ...POWER_LESSONS,
  ...UNIT_LESSONS,
  ...ESTIMATE_LESSONS,
];
