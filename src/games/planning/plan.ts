import type { Level } from '../../constants/games';
import { createRange, getElement } from '../../utils/arrays';
import { formatWeekday } from '../../utils/dateFormat';
import {
  sampleElement,
  sampleElements,
  sampleInteger,
  sampleUntil,
  type RandomSource,
} from '../random';
import { EVENT_LABELS } from './eventLabels';
import { listPriorityExtremes, sortChronologically } from './eventQueries';
import { PRIORITIES } from './priorities';
import type { EventMove, Plan, ScheduledEvent } from './types';

interface PlanSize {
  eventCount: number;
  dayCount: number;
  moveCount: number;
  stepMinutes: number;
}

type PlanDay = Pick<ScheduledEvent, 'date' | 'weekday'>;

const PLAN_SIZES: Record<Level, PlanSize> = {
  1: { eventCount: 3, dayCount: 1, moveCount: 1, stepMinutes: 60 },
  2: { eventCount: 4, dayCount: 2, moveCount: 1, stepMinutes: 60 },
  3: { eventCount: 5, dayCount: 2, moveCount: 2, stepMinutes: 30 },
  4: { eventCount: 7, dayCount: 3, moveCount: 3, stepMinutes: 15 },
};

const MIN_START_MINUTES = 7 * 60;
const MAX_START_MINUTES = 20 * 60;
const FIRST_MONDAY_MS = Date.UTC(2027, 0, 4);
const DAY_MS = 24 * 60 * 60 * 1000;
/** Drawn without replacement, so at most three events share a priority. */
const PRIORITY_POOL = [...PRIORITIES, ...PRIORITIES, ...PRIORITIES];

/** Every start time that a plan can have, in minutes after midnight. */
export function listStartTimes(stepMinutes: number): number[] {
  return createRange(MIN_START_MINUTES, MAX_START_MINUTES, stepMinutes);
}

/** Every gap that two start times can have, in minutes. */
export function listGaps(stepMinutes: number): number[] {
  return createRange(stepMinutes, MAX_START_MINUTES - MIN_START_MINUTES, stepMinutes);
}

/** Consecutive days from Monday to Saturday: their order is the same wherever a week starts. */
function sampleDays(randomSource: RandomSource, dayCount: number): PlanDay[] {
  const weekIndex = sampleInteger(randomSource, 0, 50);
  const firstDayIndex = 7 * weekIndex + sampleInteger(randomSource, 0, 6 - dayCount);
  return createRange(firstDayIndex, firstDayIndex + dayCount - 1).map((dayIndex) => {
    const date = new Date(FIRST_MONDAY_MS + dayIndex * DAY_MS).toISOString().slice(0, 10);
    return { date, weekday: formatWeekday(date) };
  });
}

function sampleEvents(
  randomSource: RandomSource,
  { eventCount, stepMinutes }: PlanSize,
  days: readonly PlanDay[],
): ScheduledEvent[] {
  const startTimes = sampleElements(randomSource, listStartTimes(stepMinutes), eventCount);
  const priorities = sampleElements(randomSource, PRIORITY_POOL, eventCount);
  const events = sampleElements(randomSource, EVENT_LABELS, eventCount).map((label, index) => ({
    label,
    // The first events take one day each, so no day is empty.
    ...(days[index] ?? sampleElement(randomSource, days)),
    startMinutes: getElement(startTimes, index),
    priority: getElement(priorities, index),
  }));
  return sortChronologically(events);
}

function sampleMoves(
  randomSource: RandomSource,
  { moveCount, stepMinutes }: PlanSize,
  events: readonly ScheduledEvent[],
): EventMove[] {
  const unusedTimes = listStartTimes(stepMinutes).filter((minutes) =>
    events.every((event) => event.startMinutes !== minutes),
  );
  const newTimes = sampleElements(randomSource, unusedTimes, moveCount);
  return sampleElements(randomSource, events, moveCount).map((event, index) => ({
    label: event.label,
    oldMinutes: event.startMinutes,
    newMinutes: getElement(newTimes, index),
  }));
}

function applyMoves(
  events: readonly ScheduledEvent[],
  moves: readonly EventMove[],
): ScheduledEvent[] {
  const updatedEvents = events.map((event) => {
    const move = moves.find(({ label }) => label === event.label);
    return move ? { ...event, startMinutes: move.newMinutes } : event;
  });
  return sortChronologically(updatedEvents);
}

/** These are the only preconditions of the templates that the plan sizes do not guarantee. */
function isValidPlan({ events, updatedEvents }: Plan): boolean {
  const isReordered = events.some((event, index) => event.label !== updatedEvents[index]?.label);
  return isReordered && listPriorityExtremes(events).length > 0;
}

export function generatePlan(randomSource: RandomSource, level: Level): Plan {
  const size = PLAN_SIZES[level];
  const days = sampleDays(randomSource, size.dayCount);
  return sampleUntil(() => {
    const events = sampleEvents(randomSource, size, days);
    const moves = sampleMoves(randomSource, size, events);
    return {
      events,
      moves,
      updatedEvents: applyMoves(events, moves),
      stepMinutes: size.stepMinutes,
    };
  }, isValidPlan);
}
