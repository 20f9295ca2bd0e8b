import { computeGapMinutes, getBoundaryEvent } from '../eventQueries';
import { formatGap } from '../gapContent';
import {
  buildLongestGapContent,
  listBusiestDayEvents,
  sampleLongestGapParameters,
} from '../longestGapContent';
import type { Plan, PlanTemplate } from '../types';

function computeTotalGap(plan: Plan): number {
  const events = listBusiestDayEvents(plan.events);
  return computeGapMinutes([getBoundaryEvent(events, 'first'), getBoundaryEvent(events, 'last')]);
}

export const longestGapTemplate: PlanTemplate = {
  id: 'longestGap',
  levels: [4],
  sampleParameters(context) {
    return sampleLongestGapParameters(context, context.plan.events, computeTotalGap(context.plan));
  },
  buildContent({ plan, presentation }) {
    return {
      ...buildLongestGapContent(plan.events, presentation),
      mistake: {
        value: formatGap(computeTotalGap(plan)),
        message: 'That runs from the day’s first event to its last, past the one between.',
      },
    };
  },
};
