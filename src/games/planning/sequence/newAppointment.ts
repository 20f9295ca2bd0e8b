import { formatTime } from '../../../utils/dateFormat';
import type { TimelineRow } from '../../figures/timeline';
import { sampleElement } from '../../random';
import { formatDay, listUnusedTimes, type EventStart } from '../calendar';
import { createAnswer, listEventChoices } from '../choices';
import { createSpan } from '../disclosure';
import {
  DIRECTIONS,
  getAdjacentId,
  getEvent,
  NO_EVENT_ID,
  OPPOSITE_DIRECTIONS,
  sortChronologically,
  type Direction,
} from '../eventQueries';
import { createStartRow, createTimeline, formatShortDay } from '../figures';
import { createDirectionMistake } from '../mistakes';
import { attachRow } from '../orderContent';
import { MEDIUM_PRIORITY } from '../priorities';
import { formatEventWithStart, formatLabel } from '../textFormat';
import type { EventList, PlanTemplate } from '../types';
import { dependsOnHiddenOrder, hasHiddenTime } from '../uncertainty';

interface AppointmentQuery {
  start: EventStart;
  direction: Direction;
}

const CALL_ID = -2;

function insertCall(events: EventList, start: EventStart): EventList {
  return sortChronologically([...events, { id: CALL_ID, ...start, priority: MEDIUM_PRIORITY }]);
}

export const newAppointmentTemplate: PlanTemplate<AppointmentQuery> = {
  id: 'newAppointment',
  levels: [1, 2, 3, 4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const start = {
      dayIndex: sampleElement(randomSource, plan.events).dayIndex,
      startMinutes: sampleElement(randomSource, listUnusedTimes(plan.events, plan.stepMinutes)),
    };
    const events = insertCall(plan.events, start);
    const directions = DIRECTIONS.filter(
      (side) => getAdjacentId(events, CALL_ID, side) !== NO_EVENT_ID,
    );
    const direction = sampleElement(randomSource, directions);
    const solveOrder = (order: EventList) => getAdjacentId(order, CALL_ID, direction);
    const event = getEvent(events, solveOrder(events));
    const choices = listEventChoices(
      context,
      directions.map((side) => getAdjacentId(events, CALL_ID, side)),
    );
    const isValid =
      hasHiddenTime(context, event) && dependsOnHiddenOrder(context, events, choices, solveOrder);
    const disclosure = { timeIds: [event.id], spans: [createSpan([start, event])] };
    return { plan, start, direction, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, start, direction, presentation }) {
    const events = insertCall(plan.events, start);
    const event = getEvent(events, getAdjacentId(events, CALL_ID, direction));
    const oppositeId = getAdjacentId(events, CALL_ID, OPPOSITE_DIRECTIONS[direction]);
    const time = formatTime(start.startMinutes);
    const startText = `${formatDay(start.dayIndex)} at ${time}`;
    const callRow: TimelineRow = {
      label: 'Call',
      day: formatShortDay(start.dayIndex),
      time,
      role: 'reference',
      note: 'new',
    };
    return {
      prompt: `You add a call on ${startText}. In the whole plan, which event comes right ${direction} it?`,
      answer: createAnswer(event.id, presentation),
      explanation: `${formatEventWithStart(event)} is the nearest event ${direction} ${startText}.`,
      steps: [
        `Start from the call, on ${startText}.`,
        `The nearest start ${direction} that is ${formatEventWithStart(event)}.`,
      ],
      figure: createTimeline(`${formatLabel(event.id)} comes right ${direction} the new call.`, {
        rows: attachRow(createStartRow(event, 'answer'), direction, [callRow]),
      }),
      mistake: createDirectionMistake(oppositeId, direction, 'the call'),
    };
  },
};
