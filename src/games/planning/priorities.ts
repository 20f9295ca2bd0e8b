import type { Priority } from '../types';

export const PRIORITIES: readonly Priority[] = [1, 2, 3];
export const HIGH_PRIORITY = 1;
export const MEDIUM_PRIORITY = 2;
export const LOW_PRIORITY = 3;

export const PRIORITY_LABELS: Record<Priority, string> = { 1: 'High', 2: 'Medium', 3: 'Low' };
