import type { PlanTemplate } from '../types';
import { adjacentWithoutLowTemplate } from './adjacentWithoutLow';
import { comparePriorityTemplate } from './comparePriority';
import { dropFromBusiestDayTemplate } from './dropFromBusiestDay';
import { eventPriorityTemplate } from './eventPriority';
import { firstWithPriorityTemplate } from './firstWithPriority';
import { priorityExtremeTemplate } from './priorityExtreme';
import { priorityRankTemplate } from './priorityRank';

export const PRIORITY_TEMPLATES: readonly PlanTemplate[] = [
  eventPriorityTemplate,
  comparePriorityTemplate,
  priorityExtremeTemplate,
  firstWithPriorityTemplate,
  priorityRankTemplate,
  dropFromBusiestDayTemplate,
  adjacentWithoutLowTemplate,
];
