// Feedback about the order of events, shared by the questions before and after the changes.
import { getElement } from '../../utils/arrays';
import { formatCount } from '../../utils/numberFormat';
import { formatOrdinal } from '../../utils/ordinals';
import type { TimelineRow } from '../figures/timeline';
import { formatDay } from './calendar';
import { discloseSequence } from './disclosure';
import {
  getAdjacentId,
  getBoundaryEvent,
  getEvent,
  listDayIndexes,
  NO_EVENT_ID,
  sliceBetween,
  type Boundary,
  type Direction,
} from './eventQueries';
import { createStartRow, createTimeline } from './figures';
import {
  formatEventWithStart,
  formatEventWithTime,
  formatLabel,
  formatSchedule,
} from './textFormat';
import type { EventList, Plan } from './types';

export interface AdjacencyQuery {
  id: number;
  direction: Direction;
}

type Prefix = '' | 'Now ';

const BOUNDARY_TERMS = {
  first: { direction: 'before', superlative: 'earliest', others: 'later' },
  last: { direction: 'after', superlative: 'latest', others: 'earlier' },
} as const;

export const NOTHING_ROW: TimelineRow = { label: formatLabel(NO_EVENT_ID), role: 'answer' };

/** Puts `row` before or after `rows`. */
export function attachRow(row: TimelineRow, direction: Direction, rows: readonly TimelineRow[]) {
  return direction === 'before' ? [row, ...rows] : [...rows, row];
}

function listSummaryRows(count: number, adjective: string): TimelineRow[] {
  return count > 0 ? [{ label: formatCount(count, `${adjective} event`), role: 'summary' }] : [];
}

export function discloseBoundary(plan: Plan, events: EventList, boundary: Boundary) {
  const event = getBoundaryEvent(events, boundary);
  return discloseSequence(plan, [event], BOUNDARY_TERMS[boundary].direction);
}

export function buildBoundaryFeedback(events: EventList, boundary: Boundary, prefix: Prefix = '') {
  const { direction, superlative, others } = BOUNDARY_TERMS[boundary];
  const event = getBoundaryEvent(events, boundary);
  const day = formatDay(event.dayIndex);
  const otherCount = events.length - 1;
  return {
    explanation: `${prefix}${formatEventWithStart(event)} comes ${direction} every other event.`,
    steps: [
      ...(listDayIndexes(events).length > 1 ? [`The ${boundary} day is ${day}.`] : []),
      `The ${superlative} start on ${day} is ${formatEventWithTime(event)}.`,
    ],
    figure: createTimeline(
      `${formatLabel(event.id)} is marked ${direction} the other ${otherCount} events.`,
      {
        rows: attachRow(
          createStartRow(event, 'answer'),
          direction,
          listSummaryRows(otherCount, others),
        ),
      },
    ),
  };
}

export function discloseAdjacency(
  plan: Plan,
  events: EventList,
  { id, direction }: AdjacencyQuery,
) {
  const adjacentId = getAdjacentId(events, id, direction);
  const openDirection = adjacentId === NO_EVENT_ID ? direction : undefined;
  return discloseSequence(plan, sliceBetween(events, [id, adjacentId]), openDirection);
}

export function buildAdjacencyFeedback(
  events: EventList,
  { id, direction }: AdjacencyQuery,
  prefix: Prefix = '',
) {
  const event = getEvent(events, id);
  const eventText = formatEventWithStart(event);
  const adjacentId = getAdjacentId(events, id, direction);
  const adjacentEvent = events.find((other) => other.id === adjacentId);
  const answerRow = adjacentEvent ? createStartRow(adjacentEvent, 'answer') : NOTHING_ROW;
  const boundaryText = `is ${direction === 'before' ? 'first' : 'last'}, so nothing comes ${direction} it`;
  return {
    explanation: adjacentEvent
      ? `${prefix}${formatEventWithStart(adjacentEvent)} comes right ${direction} ${eventText}.`
      : `${prefix}${eventText} ${boundaryText}.`,
    steps: [
      `Start from ${eventText}.`,
      adjacentEvent
        ? `The nearest start ${direction} that is ${formatEventWithStart(adjacentEvent)}.`
        : `It ${boundaryText}.`,
    ],
    figure: createTimeline(
      `${formatLabel(adjacentId)} comes right ${direction} ${formatLabel(id)}.`,
      {
        rows: attachRow(answerRow, direction, [createStartRow(event, 'reference')]),
      },
    ),
  };
}

/** Counts from the start of the plan to the event at `index`. */
export function buildIndexFeedback(events: EventList, index: number, prefix: Prefix = '') {
  const leadingEvents = events.slice(0, index + 1);
  const conclusion = `${formatLabel(getElement(events, index).id)} is ${formatOrdinal(index)}`;
  const rows = leadingEvents.map((event, rowIndex) => ({
    ...createStartRow(event, rowIndex === index ? 'answer' : undefined),
    note: formatOrdinal(rowIndex),
  }));
  return {
    explanation: `${prefix}${conclusion}: the plan starts with ${formatSchedule(leadingEvents)}.`,
    steps: leadingEvents.map(
      (event, stepIndex) => `${formatEventWithStart(event)} is ${formatOrdinal(stepIndex)}.`,
    ),
    figure: createTimeline(`Counted from the start, ${conclusion}.`, {
      rows: [...rows, ...listSummaryRows(events.length - rows.length, 'later')],
    }),
  };
}
