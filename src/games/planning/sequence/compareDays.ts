import { formatTime } from '../../../utils/dateFormat';
import { formatList } from '../../../utils/listFormat';
import { sampleElement } from '../../random';
import { formatDay, MAX_START_MINUTES, MIN_START_MINUTES } from '../calendar';
import { createAnswer } from '../choices';
import { createSpan } from '../disclosure';
import {
  BOUNDARIES,
  getBoundaryEvent,
  groupByDay,
  listDayIndexes,
  listIds,
  sortByTimeOfDay,
  type Boundary,
} from '../eventQueries';
import { createStartRow, createTimeline } from '../figures';
import { formatEventWithStart, formatEventWithTime } from '../textFormat';
import type { EventList, PlanTemplate, ScheduledEvent } from '../types';
import { hasHiddenAlternative } from '../uncertainty';

// The day whose first event is latest, or whose last event is earliest.
const TERMS = {
  first: { verb: 'starts', superlative: 'latest', limitMinutes: MIN_START_MINUTES },
  last: { verb: 'ends', superlative: 'earliest', limitMinutes: MAX_START_MINUTES },
} as const;

function listDayBoundaries(events: EventList, boundary: Boundary): EventList {
  return groupByDay(events).map((dayEvents) => getBoundaryEvent(dayEvents, boundary));
}

function getDecidingEvent(events: EventList, boundary: Boundary): ScheduledEvent {
  const sortedEvents = sortByTimeOfDay(listDayBoundaries(events, boundary));
  return getBoundaryEvent(sortedEvents, boundary === 'first' ? 'last' : 'first');
}

export const compareDaysTemplate: PlanTemplate<{ boundary: Boundary }> = {
  id: 'compareDays',
  levels: [4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const boundary = sampleElement(randomSource, BOUNDARIES);
    const choices = listDayIndexes(plan.events);
    const boundaryEvents = listDayBoundaries(plan.events, boundary);
    const { id } = getDecidingEvent(plan.events, boundary);
    const isValid = hasHiddenAlternative(context.disclosure.timeIds, listIds(boundaryEvents), id);
    const spans = boundaryEvents.map((event) =>
      createSpan([event, { ...event, startMinutes: TERMS[boundary].limitMinutes }]),
    );
    const disclosure = { timeIds: listIds(boundaryEvents), spans };
    return { plan, boundary, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, boundary, presentation }) {
    const { verb, superlative } = TERMS[boundary];
    const events = listDayBoundaries(plan.events, boundary);
    const decidingEvent = getDecidingEvent(plan.events, boundary);
    const day = formatDay(decidingEvent.dayIndex);
    return {
      prompt: `Going by the time of its ${boundary} event, which day ${verb} ${superlative}?`,
      answer: createAnswer(decidingEvent.dayIndex, presentation, formatDay),
      explanation: `The ${boundary} events are ${formatList(events.map(formatEventWithStart), 'and')}, so ${day}’s is ${superlative}.`,
      steps: [
        ...events.map(
          (event) => `${formatDay(event.dayIndex)} ${verb} with ${formatEventWithTime(event)}.`,
        ),
        `The ${superlative} of those times is ${formatTime(decidingEvent.startMinutes)}, on ${day}.`,
      ],
      figure: createTimeline(
        `Of each day’s ${boundary} event, ${day}’s is marked as the ${superlative}.`,
        {
          rows: events.map((event) =>
            createStartRow(event, event === decidingEvent ? 'answer' : 'reference'),
          ),
        },
      ),
    };
  },
};
