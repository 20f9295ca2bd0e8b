import { formatList } from '../../../utils/listFormat';
import { sampleElements } from '../../random';
import { createAnswer } from '../choices';
import {
  getEvent,
  getPair,
  listIds,
  NO_EVENT_ID,
  sortByPriority,
  sortChronologically,
} from '../eventQueries';
import { createPriorityRow, createTimeline } from '../figures';
import { MEDIUM_PRIORITY } from '../priorities';
import { describePriorities, formatLabel, formatLabels } from '../textFormat';
import type { PlanTemplate, ScheduledEvent } from '../types';

function formatChoice(id: number): string {
  return id === NO_EVENT_ID ? 'Same' : formatLabel(id);
}

export const comparePriorityTemplate: PlanTemplate<{ ids: readonly number[] }> = {
  id: 'comparePriority',
  levels: [1, 2, 3],
  sampleParameters({ randomSource, plan, disclosure }) {
    // Only a Medium event leaves all three choices possible once its priority is disclosed.
    const isHidden = ({ id }: ScheduledEvent) => !disclosure.priorityIds.includes(id);
    const candidates = plan.events.filter(
      (event) => isHidden(event) || event.priority === MEDIUM_PRIORITY,
    );
    const hasPair = candidates.length >= 2;
    const events = sampleElements(randomSource, hasPair ? candidates : plan.events, 2);
    const ids = listIds(sortChronologically(events));
    const isValid = hasPair && events.some(isHidden);
    const choices = [...listIds(events), NO_EVENT_ID];
    return { plan, ids, presentation: { choices, isValid, disclosure: { priorityIds: ids } } };
  },
  buildContent({ plan, presentation }) {
    // In the order of the choices: chronological order would tell which event comes first.
    const ids = presentation.choices.filter((id) => id !== NO_EVENT_ID);
    const events = ids.map((id) => getEvent(plan.events, id));
    const [higher, lower] = getPair(sortByPriority(events), ids);
    const isSame = higher.priority === lower.priority;
    const conclusion = isSame ? 'they are the same' : `${formatLabel(higher.id)} is higher`;
    return {
      prompt: `Which has the higher priority, ${formatList(ids.map(formatLabel), 'or')}, or are they the same?`,
      answer: createAnswer(isSame ? NO_EVENT_ID : higher.id, presentation, formatChoice),
      explanation: `${describePriorities(events)}, so ${conclusion}.`,
      steps: [...events.map((event) => `${describePriorities([event])}.`), `So ${conclusion}.`],
      figure: createTimeline(`${formatLabels(ids)} are compared by priority, and ${conclusion}.`, {
        rows: [
          createPriorityRow(higher, 'answer'),
          createPriorityRow(lower, isSame ? 'answer' : 'reference'),
        ],
      }),
    };
  },
};
