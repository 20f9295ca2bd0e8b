import { formatList } from '../../../utils/listFormat';
import { sampleElement } from '../../random';
import { formatDay } from '../calendar';
import { createAnswer, listEventChoices } from '../choices';
import { listIds } from '../eventQueries';
import { createTimeline } from '../figures';
import {
  describePriorities,
  formatEventWithPriority,
  formatLabel,
  formatLabels,
} from '../textFormat';
import type { PlanTemplate } from '../types';
import {
  createRankedRows,
  EXTREMES,
  getExtremeEvent,
  hasHiddenExtreme,
  rankDayEvents,
  type Extreme,
} from './dayPriorities';

export const priorityExtremeTemplate: PlanTemplate<{ dayIndex: number; extreme: Extreme }> = {
  id: 'priorityExtreme',
  levels: [1, 2, 3],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const { dayIndex } = sampleElement(randomSource, plan.events);
    const extreme = sampleElement(randomSource, EXTREMES);
    const events = rankDayEvents(plan.events, dayIndex);
    const choices = listEventChoices(context, listIds(events));
    const isValid = hasHiddenExtreme(context, events, extreme);
    const disclosure = { priorityIds: listIds(events) };
    return { plan, dayIndex, extreme, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, dayIndex, extreme, presentation }) {
    const events = rankDayEvents(plan.events, dayIndex);
    const event = getExtremeEvent(events, extreme);
    const label = formatLabel(event.id);
    const day = formatDay(dayIndex);
    const oppositeExtreme = extreme === 'highest' ? 'lowest' : 'highest';
    const otherTexts = events.filter((other) => other !== event).map(formatEventWithPriority);
    return {
      prompt: `Which ${day} event has the ${extreme} priority?`,
      answer: createAnswer(event.id, presentation),
      explanation: `On ${day}, ${formatEventWithPriority(event)} ranks ${extreme === 'highest' ? 'above' : 'below'} ${formatList(otherTexts, 'and')}.`,
      steps: [
        `${day} has ${formatLabels(listIds(events))}.`,
        `${describePriorities(events)}.`,
        `The ${extreme} is ${label}.`,
      ],
      figure: createTimeline(`${label} is marked as ${day}’s ${extreme} priority.`, {
        rows: createRankedRows(events, event.id),
      }),
      mistake: {
        value: formatLabel(getExtremeEvent(events, oppositeExtreme).id),
        message: `That has the day’s ${oppositeExtreme} priority, not its ${extreme}.`,
      },
    };
  },
};
