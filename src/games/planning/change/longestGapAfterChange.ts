import { formatGap } from '../gapContent';
import {
  buildLongestGapContent,
  computeBusiestDayGap,
  sampleLongestGapParameters,
} from '../longestGapContent';
import { createOutdatedMistake } from '../mistakes';
import type { PlanTemplate } from '../types';

export const longestGapAfterChangeTemplate: PlanTemplate = {
  id: 'longestGapAfterChange',
  levels: [4],
  sampleParameters(context) {
    const { events, updatedEvents } = context.plan;
    return sampleLongestGapParameters(context, updatedEvents, computeBusiestDayGap(events));
  },
  buildContent({ plan, presentation }) {
    return {
      ...buildLongestGapContent(plan.updatedEvents, presentation, ' now'),
      mistake: createOutdatedMistake(formatGap(computeBusiestDayGap(plan.events))),
    };
  },
};
