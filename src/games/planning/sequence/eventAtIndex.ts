import { getElement } from '../../../utils/arrays';
import { formatOrdinal } from '../../../utils/ordinals';
import { sampleInteger } from '../../random';
import { createAnswer, listEventChoices } from '../choices';
import { discloseSequence } from '../disclosure';
import { sortByTimeOfDay } from '../eventQueries';
import { createIgnoredDayMistake } from '../mistakes';
import { buildIndexFeedback } from '../orderContent';
import type { EventList, PlanTemplate } from '../types';
import { dependsOnHiddenOrder } from '../uncertainty';

export const eventAtIndexTemplate: PlanTemplate<{ index: number }> = {
  id: 'eventAtIndex',
  levels: [2, 3],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const index = sampleInteger(randomSource, 1, plan.events.length - 2);
    const solveOrder = (events: EventList) => getElement(events, index).id;
    const answerId = solveOrder(plan.events);
    const mistakenId = solveOrder(sortByTimeOfDay(plan.events));
    const choices = listEventChoices(context, [answerId, mistakenId]);
    const isValid =
      mistakenId !== answerId && dependsOnHiddenOrder(context, plan.events, choices, solveOrder);
    const disclosure = discloseSequence(plan, plan.events.slice(0, index + 1), 'before');
    return { plan, index, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan: { events }, index, presentation }) {
    const event = getElement(events, index);
    const mistakenEvent = getElement(sortByTimeOfDay(events), index);
    return {
      prompt: `By day and time, which event is ${formatOrdinal(index)} in the whole plan?`,
      answer: createAnswer(event.id, presentation),
      ...buildIndexFeedback(events, index),
      mistake: createIgnoredDayMistake(mistakenEvent, event, formatOrdinal(index)),
    };
  },
};
