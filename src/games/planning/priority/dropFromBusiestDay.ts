import { formatDay } from '../calendar';
import { createAnswer, listEventChoices } from '../choices';
import { getBusiestDayIndex, listIds } from '../eventQueries';
import { createTimeline } from '../figures';
import { describePriorities, formatLabel } from '../textFormat';
import type { EventList, PlanTemplate, ScheduledEvent } from '../types';
import {
  createRankedRows,
  getExtremeEvent,
  hasHiddenExtreme,
  rankDayEvents,
  sortByPriorityAndId,
} from './dayPriorities';

/** The event with the lowest priority on the other days. */
function getMistakenEvent(events: EventList, busiestDayIndex: number): ScheduledEvent {
  const otherEvents = events.filter(({ dayIndex }) => dayIndex !== busiestDayIndex);
  return getExtremeEvent(sortByPriorityAndId(otherEvents), 'lowest');
}

export const dropFromBusiestDayTemplate: PlanTemplate = {
  id: 'dropFromBusiestDay',
  levels: [4],
  sampleParameters(context) {
    const { plan } = context;
    const dayIndex = getBusiestDayIndex(plan.events);
    const events = rankDayEvents(plan.events, dayIndex);
    const ids = listIds(events);
    const choices = listEventChoices(context, [...ids, getMistakenEvent(plan.events, dayIndex).id]);
    const isValid = hasHiddenExtreme(context, events, 'lowest');
    return { plan, presentation: { choices, isValid, disclosure: { priorityIds: ids } } };
  },
  buildContent({ plan, presentation }) {
    const busiestDayIndex = getBusiestDayIndex(plan.events);
    const day = formatDay(busiestDayIndex);
    const events = rankDayEvents(plan.events, busiestDayIndex);
    const { id } = getExtremeEvent(events, 'lowest');
    const label = formatLabel(id);
    return {
      prompt:
        'You drop the lowest priority event from the day with the most events. Which one goes?',
      answer: createAnswer(id, presentation),
      explanation: `${day} is the busiest day. ${describePriorities(events)}, so ${label} goes.`,
      steps: [
        `${day} has the most events: ${events.length}.`,
        `${describePriorities(events)}.`,
        `Drop the lowest: ${label}.`,
      ],
      figure: createTimeline(
        `${label} is marked as the lowest priority of ${day}’s ${events.length} events.`,
        { rows: createRankedRows(events, id) },
      ),
      mistake: {
        value: formatLabel(getMistakenEvent(plan.events, busiestDayIndex).id),
        message: `That is not on ${day}, the busiest day.`,
      },
    };
  },
};
