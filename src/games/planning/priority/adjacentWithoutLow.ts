import { getElement } from '../../../utils/arrays';
import { formatList } from '../../../utils/listFormat';
import { sampleElement } from '../../random';
import { createAnswer, listAdjacentChoices } from '../choices';
import { discloseSequence } from '../disclosure';
import {
  getAdjacentId,
  getBoundaryEvent,
  listIds,
  NO_EVENT_ID,
  sliceBetween,
} from '../eventQueries';
import { createPriorityRow, createStartRow, createTimeline } from '../figures';
import {
  attachRow,
  buildAdjacencyFeedback,
  NOTHING_ROW,
  type AdjacencyQuery,
} from '../orderContent';
import { LOW_PRIORITY } from '../priorities';
import { formatLabel } from '../textFormat';
import type { EventList, PlanTemplate, ScheduledEvent } from '../types';

function isKept({ priority }: ScheduledEvent): boolean {
  return priority !== LOW_PRIORITY;
}

/** The answer, and the events from `id` to it; to the end of the plan if the answer is Nothing. */
function findKeptNeighbour(events: EventList, { id, direction }: AdjacencyQuery) {
  const answerId = getAdjacentId(events.filter(isKept), id, direction);
  const boundaryId = getBoundaryEvent(events, direction === 'before' ? 'first' : 'last').id;
  const endId = answerId === NO_EVENT_ID ? boundaryId : answerId;
  return { answerId, sequence: sliceBetween(events, [id, endId]) };
}

/** Each kept event beside a Low one. Seven events always include a Low one and a kept one. */
function listQueries(events: EventList): AdjacencyQuery[] {
  return events.slice(1).flatMap((later, index): AdjacencyQuery[] => {
    const earlier = getElement(events, index);
    if (isKept(earlier) === isKept(later)) return [];
    return [
      isKept(earlier)
        ? { id: earlier.id, direction: 'after' }
        : { id: later.id, direction: 'before' },
    ];
  });
}

export const adjacentWithoutLowTemplate: PlanTemplate<AdjacencyQuery> = {
  id: 'adjacentWithoutLow',
  levels: [4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const query = sampleElement(randomSource, listQueries(plan.events));
    const { answerId, sequence } = findKeptNeighbour(plan.events, query);
    const cancelledId = getAdjacentId(plan.events, query.id, query.direction);
    const choices = listAdjacentChoices(context, query.id, [answerId, cancelledId]);
    const isValid = !context.disclosure.priorityIds.includes(cancelledId);
    const openDirection = answerId === NO_EVENT_ID ? query.direction : undefined;
    const disclosure = {
      ...discloseSequence(plan, sequence, openDirection),
      priorityIds: listIds(sequence),
    };
    return { plan, ...query, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan: { events }, id, direction, presentation }) {
    const { answerId, sequence } = findKeptNeighbour(events, { id, direction });
    const { explanation, steps } = buildAdjacencyFeedback(events.filter(isKept), { id, direction });
    const cancelledIds = listIds(sequence.filter((event) => !isKept(event)));
    const cancelledText = formatList(cancelledIds.map(formatLabel), 'and');
    const rows = sequence.map((event) =>
      isKept(event)
        ? createStartRow(event, event.id === id ? 'reference' : 'answer')
        : createPriorityRow(event, 'excluded'),
    );
    return {
      prompt: `If every Low priority event were cancelled, what would come right ${direction} ${formatLabel(id)} in the whole plan?`,
      answer: createAnswer(answerId, presentation),
      explanation: `Without ${cancelledText} (Low), ${explanation}`,
      steps: [`Leave out ${cancelledText} (Low).`, ...steps],
      figure: createTimeline(
        `${formatLabel(answerId)} comes right ${direction} ${formatLabel(id)}, skipping ${cancelledText}.`,
        {
          rows: answerId === NO_EVENT_ID ? attachRow(NOTHING_ROW, direction, rows) : rows,
        },
      ),
      mistake: {
        value: formatLabel(getAdjacentId(events, id, direction)),
        message: 'That has Low priority, so it would be cancelled.',
      },
    };
  },
};
