import type { PlanTemplate } from '../types';
import { adjacentAfterChangeTemplate } from './adjacentAfterChange';
import { boundaryAfterChangeTemplate } from './boundaryAfterChange';
import { changeOffsetTemplate } from './changeOffset';
import { changedTimeTemplate } from './changedTime';
import { gapAfterChangeTemplate } from './gapAfterChange';
import { gapAfterTwoChangesTemplate } from './gapAfterTwoChanges';
import { indexAfterChangeTemplate } from './indexAfterChange';
import { largestMoveTemplate } from './largestMove';
import { longestGapAfterChangeTemplate } from './longestGapAfterChange';

export const CHANGE_TEMPLATES: readonly PlanTemplate[] = [
  changedTimeTemplate,
  changeOffsetTemplate,
  boundaryAfterChangeTemplate,
  adjacentAfterChangeTemplate,
  indexAfterChangeTemplate,
  gapAfterChangeTemplate,
  gapAfterTwoChangesTemplate,
  longestGapAfterChangeTemplate,
  largestMoveTemplate,
];
