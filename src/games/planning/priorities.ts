import type { Priority } from '../types';

export const PRIORITIES: readonly Priority[] = [1, 2, 3];

export const PRIORITY_LABELS: Record<Priority, string> = { 1: 'High', 2: 'Medium', 3: 'Low' };
