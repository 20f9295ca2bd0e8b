import { createRange, getElement } from '../../utils/arrays';
import { formatTime } from '../../utils/dateFormat';
import { formatCount } from '../../utils/numberFormat';
import { sampleElement, sampleInteger } from '../random';
import type { QuestionContent } from '../types';
import {
  createAdjacentAnswer,
  createEventAnswer,
  createGapAnswer,
  createNumericAnswer,
  createTimeAnswer,
  MAX_CHOICE_COUNT,
} from './choices';
import {
  BOUNDARIES,
  computeGapMinutes,
  DIRECTIONS,
  findAdjacentEvent,
  getBoundaryEvent,
  listSameDayPairs,
  sortByTimeOfDay,
} from './eventQueries';
import {
  describeAdjacency,
  describeBoundary,
  describeGap,
  describeIgnoredDay,
  formatEventWithStart,
  formatLabels,
  formatOrdinal,
} from './textFormat';
import type { PlanContext, PlanTemplate } from './types';

function generateEventTimeQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const { label, weekday, startMinutes } = sampleElement(randomSource, plan.events);
  const plannedTimes = plan.events.map((event) => event.startMinutes);
  return {
    prompt: `What time does ${label} start?`,
    answer: createTimeAnswer(context, startMinutes, plannedTimes),
    explanation: `The plan has ${label} on ${weekday} at ${formatTime(startMinutes)}.`,
  };
}

function generateBoundaryEventQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const boundary = sampleElement(randomSource, BOUNDARIES);
  const event = getBoundaryEvent(plan.events, boundary);
  const mistakenEvent = getBoundaryEvent(sortByTimeOfDay(plan.events), boundary);
  return {
    prompt: `Which event is ${boundary} in the plan?`,
    answer: createEventAnswer(context, event, [mistakenEvent]),
    explanation: `${describeBoundary(plan.events, boundary)}.`,
    mistake: { value: mistakenEvent.label, message: describeIgnoredDay(mistakenEvent, boundary) },
  };
}

function generateAdjacentEventQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const event = sampleElement(randomSource, plan.events);
  const direction = sampleElement(randomSource, DIRECTIONS);
  const oppositeDirection = direction === 'before' ? 'after' : 'before';
  const adjacentEvent = findAdjacentEvent(plan.events, event.label, direction);
  const mistakenEvent = findAdjacentEvent(plan.events, event.label, oppositeDirection);
  return {
    prompt: `In the whole plan, what comes right ${direction} ${event.label}?`,
    answer: createAdjacentAnswer(context, event.label, adjacentEvent, mistakenEvent),
    explanation: `${describeAdjacency(event, direction, adjacentEvent)}.`,
    mistake: mistakenEvent && {
      value: mistakenEvent.label,
      message: `That comes right ${oppositeDirection} ${event.label}, not ${direction} it.`,
    },
  };
}

function generateEventAtIndexQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const index = sampleInteger(randomSource, 1, plan.events.length - 2);
  const ordinal = formatOrdinal(index + 1);
  const event = getElement(plan.events, index);
  const mistakenEvent = getElement(sortByTimeOfDay(plan.events), index);
  return {
    prompt: `Which event is ${ordinal} in the whole plan?`,
    answer: createEventAnswer(context, event, [mistakenEvent]),
    explanation: `${formatEventWithStart(event)} is ${ordinal}, after ${formatLabels(plan.events.slice(0, index))}.`,
    mistake: { value: mistakenEvent.label, message: describeIgnoredDay(mistakenEvent, ordinal) },
  };
}

function generateCountBetweenQuestion({ randomSource, plan }: PlanContext): QuestionContent {
  const maxCount = plan.events.length - 2;
  // The choices are drawn before the answer, so each is equally likely to be correct.
  const maxChoice = sampleInteger(randomSource, MAX_CHOICE_COUNT - 1, maxCount);
  const counts = createRange(maxChoice - MAX_CHOICE_COUNT + 1, maxChoice);
  const count = sampleElement(randomSource, counts);
  const startIndex = sampleInteger(randomSource, 0, maxCount - count);
  const endIndex = startIndex + count + 1;
  const startLabel = getElement(plan.events, startIndex).label;
  const endLabel = getElement(plan.events, endIndex).label;
  const innerLabels = formatLabels(plan.events.slice(startIndex + 1, endIndex));
  return {
    prompt: `In the whole plan, how many events come after ${startLabel} and before ${endLabel}?`,
    answer: createNumericAnswer(count, counts, String),
    explanation:
      count === 0
        ? `${endLabel} comes right after ${startLabel}, with 0 events between them.`
        : `The plan has ${formatCount(count, 'event')} between ${startLabel} and ${endLabel}: ${innerLabels}.`,
    mistake: counts.includes(count + 2)
      ? { value: String(count + 2), message: `That counts ${startLabel} and ${endLabel} too.` }
      : undefined,
  };
}

function generateTimeGapQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const [earlier, later] = sampleElement(randomSource, listSameDayPairs(plan.events));
  return {
    prompt: `How long is it from the start of ${earlier.label} to the start of ${later.label}?`,
    answer: createGapAnswer(context, computeGapMinutes(earlier, later)),
    explanation: `${describeGap(earlier, later)}.`,
  };
}

export const SEQUENCE_TEMPLATES: readonly PlanTemplate[] = [
  { id: 'eventTime', levels: [1, 2], generateContent: generateEventTimeQuestion },
  { id: 'timeGap', levels: [3, 4], generateContent: generateTimeGapQuestion },
  { id: 'adjacentEvent', levels: [1, 2, 3], generateContent: generateAdjacentEventQuestion },
  { id: 'countBetween', levels: [3, 4], generateContent: generateCountBetweenQuestion },
  { id: 'eventAtIndex', levels: [2, 3, 4], generateContent: generateEventAtIndexQuestion },
  { id: 'boundaryEvent', levels: [1, 2], generateContent: generateBoundaryEventQuestion },
];
