import { getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { formatCount } from '../../../utils/numberFormat';
import { formatOrdinal } from '../../../utils/ordinals';
import { sampleInteger } from '../../random';
import { createAnswer, listEventChoices } from '../choices';
import { filterByPriority, listIds, sortByPriority } from '../eventQueries';
import { createFullRow, createPriorityRow, createTimeline } from '../figures';
import { HIGH_PRIORITY, PRIORITIES, PRIORITY_LABELS } from '../priorities';
import {
  formatEventWithPriority,
  formatEventWithStart,
  formatLabel,
  formatSchedule,
} from '../textFormat';
import type { EventList, PlanContext, PlanTemplate } from '../types';
import { sortByPriorityAndId } from './dayPriorities';

/** The event at `index` in priority order, and the events up to it, split by priority. */
function rankEvents(events: EventList, index: number) {
  const leadingEvents = sortByPriority(events).slice(0, index + 1);
  const event = getElement(leadingEvents, index);
  return {
    event,
    higherEvents: sortByPriorityAndId(
      leadingEvents.filter(({ priority }) => priority < event.priority),
    ),
    tiedEvents: filterByPriority(leadingEvents, event.priority),
  };
}

/** True if the answer's priority is hidden, and another value of it would give another choice. */
function hasOtherPossibleAnswer(
  { plan, disclosure }: PlanContext,
  index: number,
  choices: readonly number[],
): boolean {
  const getRankedId = (events: EventList) => getElement(sortByPriority(events), index).id;
  const answerId = getRankedId(plan.events);
  if (disclosure.priorityIds.includes(answerId)) return false;
  return PRIORITIES.some((priority) => {
    const id = getRankedId(
      plan.events.map((event) => (event.id === answerId ? { ...event, priority } : event)),
    );
    return id !== answerId && choices.includes(id);
  });
}

export const priorityRankTemplate: PlanTemplate<{ index: number }> = {
  id: 'priorityRank',
  levels: [3, 4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const index = sampleInteger(randomSource, 1, 3);
    const { event, tiedEvents } = rankEvents(plan.events, index);
    const mistakenId = getElement(plan.events, index).id;
    const choices = listEventChoices(context, [event.id, mistakenId]);
    const isValid = mistakenId !== event.id && hasOtherPossibleAnswer(context, index, choices);
    const { priorityIds } = context.disclosure;
    // An event that is known to share the priority is now known to come later.
    const laterIds = listIds(filterByPriority(plan.events, event.priority)).filter((id) =>
      priorityIds.includes(id),
    );
    const disclosure = {
      timeIds: [...listIds(tiedEvents), ...laterIds],
      // Once every High event is named, elimination tells too much about the others.
      priorityIds: listIds(event.priority === HIGH_PRIORITY ? tiedEvents : plan.events),
    };
    return { plan, index, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, index, presentation }) {
    const { event, higherEvents, tiedEvents } = rankEvents(plan.events, index);
    const ordinal = formatOrdinal(index);
    const conclusion = `${formatLabel(event.id)} is ${ordinal}`;
    const priorityLabel = PRIORITY_LABELS[event.priority];
    const higherCount = higherEvents.length;
    const higherText = formatList(higherEvents.map(formatEventWithPriority), 'and');
    const tiedText = `${priorityLabel} starts with ${formatSchedule(tiedEvents)}`;
    const tiedRows = tiedEvents.map((tiedEvent, offset) => ({
      ...createFullRow(tiedEvent, tiedEvent === event ? 'answer' : undefined),
      note: formatOrdinal(higherCount + offset),
    }));
    return {
      prompt: `Sort the events from High to Low priority, keeping ties in day and time order. Which is ${ordinal}?`,
      answer: createAnswer(event.id, presentation),
      explanation: `${conclusion}: ${higherCount > 0 ? `after ${higherText}, ` : ''}${tiedText}.`,
      steps: [
        ...(higherCount > 0
          ? [`Higher priorities fill ${formatCount(higherCount, 'place')}: ${higherText}.`]
          : []),
        ...tiedEvents.map(
          (tiedEvent, offset) =>
            `The ${offset === 0 ? 'earliest' : 'next'} ${priorityLabel} event, ${formatEventWithStart(tiedEvent)}, is ${formatOrdinal(higherCount + offset)}.`,
        ),
      ],
      figure: createTimeline(`In priority order, ${conclusion}.`, {
        rows: [...higherEvents.map((higherEvent) => createPriorityRow(higherEvent)), ...tiedRows],
      }),
      mistake: {
        value: formatLabel(getElement(plan.events, index).id),
        message: `That is ${ordinal} by day and time alone. Sort by priority first.`,
      },
    };
  },
};
