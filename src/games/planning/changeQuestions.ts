import { formatTime } from '../../utils/dateFormat';
import { sampleElement } from '../random';
import type { QuestionContent } from '../types';
import {
  createAdjacentAnswer,
  createEventAnswer,
  createGapAnswer,
  createTimeAnswer,
  formatAdjacentChoice,
} from './choices';
import {
  BOUNDARIES,
  computeGapMinutes,
  DIRECTIONS,
  findAdjacentEvent,
  getBoundaryEvent,
  getEvent,
  listSameDayPairs,
} from './eventQueries';
import { describeAdjacency, describeBoundary, describeGap, formatGap } from './textFormat';
import type { PlanContext, PlanTemplate } from './types';

function createOutdatedMistake(value: string): QuestionContent['mistake'] {
  return { value, message: 'That was the answer before the plan changed.' };
}

function generateChangedTimeQuestion(context: PlanContext): QuestionContent {
  const { label, oldMinutes, newMinutes } = sampleElement(context.randomSource, context.plan.moves);
  return {
    prompt: `What time does ${label} start now?`,
    answer: createTimeAnswer(context, newMinutes, [oldMinutes]),
    // The old time is omitted because the next question can ask for the offset of this move.
    explanation: `The change moved ${label} to ${formatTime(newMinutes)}.`,
    mistake: createOutdatedMistake(formatTime(oldMinutes)),
  };
}

function generateChangeOffsetQuestion(context: PlanContext): QuestionContent {
  const { label, oldMinutes, newMinutes } = sampleElement(context.randomSource, context.plan.moves);
  const offsetMinutes = Math.abs(newMinutes - oldMinutes);
  const offsetText = `${formatGap(offsetMinutes)} ${newMinutes > oldMinutes ? 'later' : 'earlier'}`;
  return {
    prompt: `By how much time did ${label} move?`,
    answer: createGapAnswer(context, offsetMinutes),
    explanation: `${label} moved from ${formatTime(oldMinutes)} to ${formatTime(newMinutes)}, which is ${offsetText}.`,
  };
}

function generateGapAfterChangeQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const movedLabels = plan.moves.map((move) => move.label);
  const affectedPairs = listSameDayPairs(plan.updatedEvents).filter((pair) =>
    pair.some((event) => movedLabels.includes(event.label)),
  );
  const [earlier, later] = sampleElement(randomSource, affectedPairs);
  const oldGapMinutes = computeGapMinutes(
    getEvent(plan.events, earlier.label),
    getEvent(plan.events, later.label),
  );
  return {
    prompt: `How long is it now from the start of ${earlier.label} to the start of ${later.label}?`,
    answer: createGapAnswer(context, computeGapMinutes(earlier, later), [oldGapMinutes]),
    explanation: `Now ${describeGap(earlier, later)}.`,
    mistake: {
      value: formatGap(oldGapMinutes),
      message: 'That was the gap between them before the plan changed.',
    },
  };
}

function generateAdjacentAfterChangeQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const direction = sampleElement(randomSource, DIRECTIONS);
  // The moves alter the order, so in each direction some event has a new adjacent event.
  const affectedCases = plan.updatedEvents
    .map((event) => ({
      event,
      oldAdjacent: findAdjacentEvent(plan.events, event.label, direction),
      newAdjacent: findAdjacentEvent(plan.updatedEvents, event.label, direction),
    }))
    .filter(({ oldAdjacent, newAdjacent }) => oldAdjacent?.label !== newAdjacent?.label);
  const { event, oldAdjacent, newAdjacent } = sampleElement(randomSource, affectedCases);
  return {
    prompt: `In the whole plan, what now comes right ${direction} ${event.label}?`,
    answer: createAdjacentAnswer(context, event.label, newAdjacent, oldAdjacent),
    explanation: `Now ${describeAdjacency(event, direction, newAdjacent)}.`,
    mistake: createOutdatedMistake(formatAdjacentChoice(oldAdjacent)),
  };
}

function generateBoundaryAfterChangeQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const cases = BOUNDARIES.map((boundary) => ({
    boundary,
    oldEvent: getBoundaryEvent(plan.events, boundary),
    newEvent: getBoundaryEvent(plan.updatedEvents, boundary),
  }));
  const affectedCases = cases.filter(({ oldEvent, newEvent }) => oldEvent.label !== newEvent.label);
  const { boundary, oldEvent, newEvent } = sampleElement(
    randomSource,
    affectedCases.length > 0 ? affectedCases : cases,
  );
  return {
    prompt: `Which event is now ${boundary} in the plan?`,
    answer: createEventAnswer(context, newEvent, [oldEvent]),
    explanation: `Now ${describeBoundary(plan.updatedEvents, boundary)}.`,
    mistake: createOutdatedMistake(oldEvent.label),
  };
}

export const CHANGE_TEMPLATES: readonly PlanTemplate[] = [
  { id: 'changedTime', levels: [1, 2], generateContent: generateChangedTimeQuestion },
  { id: 'changeOffset', levels: [2, 3, 4], generateContent: generateChangeOffsetQuestion },
  { id: 'gapAfterChange', levels: [4], generateContent: generateGapAfterChangeQuestion },
  {
    id: 'adjacentAfterChange',
    levels: [3, 4],
    generateContent: generateAdjacentAfterChangeQuestion,
  },
  {
    id: 'boundaryAfterChange',
    levels: [1, 2, 3],
    generateContent: generateBoundaryAfterChangeQuestion,
  },
];
