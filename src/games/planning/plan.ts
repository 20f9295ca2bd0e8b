import type { Level } from '../../constants/games';
import { createRange, getElement } from '../../utils/arrays';
import {
  sampleElement,
  sampleElements,
  sampleUntil,
  shuffleElements,
  type RandomSource,
} from '../random';
import { listStartTimes, listUnusedTimes, sampleFirstDayIndex } from './calendar';
import { EVENT_LABELS } from './eventLabels';
import {
  groupByDay,
  isReordered,
  listFixedEvents,
  listIds,
  sortChronologically,
} from './eventQueries';
import { PRIORITIES } from './priorities';
import type { EventList, Plan } from './types';

interface PlanRules {
  /** Each entry is one way to distribute the events among the days. */
  daySizes: readonly (readonly number[])[];
  moveCount: number;
  stepMinutes: number;
  isShuffled: boolean;
}

// From level 3, one day has strictly the most events, and at least three.
const PLAN_RULES: Record<Level, PlanRules> = {
  1: { daySizes: [[3]], moveCount: 1, stepMinutes: 60, isShuffled: false },
  2: {
    daySizes: [
      [2, 2],
      [3, 1],
    ],
    moveCount: 1,
    stepMinutes: 60,
    isShuffled: false,
  },
  3: { daySizes: [[3, 2]], moveCount: 2, stepMinutes: 30, isShuffled: true },
  4: { daySizes: [[3, 2, 2]], moveCount: 3, stepMinutes: 15, isShuffled: true },
};

/** Drawn without replacement, so at most three events share a priority. */
const PRIORITY_POOL = [...PRIORITIES, ...PRIORITIES, ...PRIORITIES];

function sampleEvents(
  randomSource: RandomSource,
  daySizes: readonly number[],
  startTimes: readonly number[],
): EventList {
  const firstDayIndex = sampleFirstDayIndex(randomSource, daySizes.length);
  const dayIndexes = shuffleElements(randomSource, daySizes).flatMap((size, offset) =>
    Array<number>(size).fill(firstDayIndex + offset),
  );
  const eventCount = dayIndexes.length;
  const ids = sampleElements(randomSource, createRange(0, EVENT_LABELS.length - 1), eventCount);
  const times = sampleElements(randomSource, startTimes, eventCount);
  const priorities = sampleElements(randomSource, PRIORITY_POOL, eventCount);
  return sortChronologically(
    dayIndexes.map((dayIndex, index) => ({
      id: getElement(ids, index),
      dayIndex,
      startMinutes: getElement(times, index),
      priority: getElement(priorities, index),
    })),
  );
}

function sampleMoves(
  randomSource: RandomSource,
  events: EventList,
  unusedTimes: readonly number[],
  moveCount: number,
): Pick<Plan, 'movedIds' | 'updatedEvents'> {
  const movedIds = sampleElements(randomSource, listIds(events), moveCount);
  const times = sampleElements(randomSource, unusedTimes, 2 * moveCount);
  const updatedEvents = events.map((event) => {
    if (!movedIds.includes(event.id)) return event;
    // The nearer of two times: the moves that alter the order would otherwise mostly be long.
    const computeOffset = (minutes: number) => Math.abs(minutes - event.startMinutes);
    const candidates = times
      .splice(0, 2)
      .sort((left, right) => computeOffset(left) - computeOffset(right));
    return { ...event, startMinutes: getElement(candidates, 0) };
  });
  return { movedIds, updatedEvents: sortChronologically(updatedEvents) };
}

/** Shuffles the days, and the events within each day. */
function shuffleArrivals(randomSource: RandomSource, events: EventList): EventList {
  return shuffleElements(randomSource, groupByDay(events)).flatMap((dayEvents) =>
    sampleUntil(
      () => shuffleElements(randomSource, dayEvents),
      // A pair that was always reversed would be as easy to read as one in order.
      (shuffledEvents) => dayEvents.length < 3 || isReordered(dayEvents, shuffledEvents),
    ),
  );
}

function samplePlan(randomSource: RandomSource, rules: PlanRules): Plan {
  const { daySizes, moveCount, stepMinutes, isShuffled } = rules;
  const startTimes = listStartTimes(stepMinutes);
  const events = sampleEvents(randomSource, sampleElement(randomSource, daySizes), startTimes);
  const moves = sampleMoves(randomSource, events, listUnusedTimes(events, stepMinutes), moveCount);
  const arrivalIds = listIds(isShuffled ? shuffleArrivals(randomSource, events) : events);
  return { events, ...moves, arrivalIds, stepMinutes };
}

/** The only preconditions of the templates that `PLAN_RULES` does not guarantee. */
function isValidPlan(plan: Plan): boolean {
  return isReordered(plan.events, plan.updatedEvents) && listFixedEvents(plan).length > 0;
}

export function generatePlan(randomSource: RandomSource, level: Level): Plan {
  return sampleUntil(() => samplePlan(randomSource, PLAN_RULES[level]), isValidPlan);
}
