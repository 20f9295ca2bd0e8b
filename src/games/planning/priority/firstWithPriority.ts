import { getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleElement } from '../../random';
import type { Priority } from '../../types';
import { createAnswer, listEventChoices } from '../choices';
import { filterByPriority, listIds, sortByTimeOfDay } from '../eventQueries';
import { createFullRow, createTimeline } from '../figures';
import { createIgnoredDayMistake } from '../mistakes';
import { PRIORITY_LABELS } from '../priorities';
import { formatEventWithStart, formatLabel, formatLabels } from '../textFormat';
import type { PlanTemplate } from '../types';
import { hasHiddenAlternative } from '../uncertainty';

export const firstWithPriorityTemplate: PlanTemplate<{ priority: Priority }> = {
  id: 'firstWithPriority',
  levels: [3],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const { priority } = sampleElement(randomSource, plan.events);
    const events = filterByPriority(plan.events, priority);
    const ids = listIds(events);
    const answerId = getElement(ids, 0);
    const mistakenId = getElement(sortByTimeOfDay(events), 0).id;
    const choices = listEventChoices(context, ids);
    const isValid =
      mistakenId !== answerId &&
      hasHiddenAlternative(context.disclosure.priorityIds, ids, answerId);
    const disclosure = { timeIds: ids, priorityIds: ids };
    return { plan, priority, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, priority, presentation }) {
    const events = filterByPriority(plan.events, priority);
    const firstEvent = getElement(events, 0);
    const noun = `${PRIORITY_LABELS[priority]} priority event`;
    return {
      prompt: `By day and time, which ${noun} comes first?`,
      answer: createAnswer(firstEvent.id, presentation),
      explanation: `In order, the ${noun}s are ${formatList(events.map(formatEventWithStart), 'and')}.`,
      steps: [
        `The ${noun}s are ${formatLabels(listIds(events))}.`,
        `Compare days, then times: ${formatEventWithStart(firstEvent)} is first.`,
      ],
      figure: createTimeline(`${formatLabel(firstEvent.id)} is marked as the first ${noun}.`, {
        rows: events.map((event) =>
          createFullRow(event, event === firstEvent ? 'answer' : 'reference'),
        ),
      }),
      mistake: createIgnoredDayMistake(
        getElement(sortByTimeOfDay(events), 0),
        firstEvent,
        'the first of them',
      ),
    };
  },
};
