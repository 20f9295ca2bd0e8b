import { formatTime } from '../../utils/dateFormat';
import { sampleElements, sampleInteger, shuffleElements } from '../random';
import type { AnswerSpec } from '../types';
import { listGaps, listStartTimes } from './plan';
import { formatGap } from './textFormat';
import type { PlanContext, ScheduledEvent } from './types';

export const MAX_CHOICE_COUNT = 4;
const NOTHING_CHOICE = 'Nothing';
const MAX_GAP_ERROR_MINUTES = 4 * 60;

/** The first `count` distinct values, so earlier candidates take precedence. */
function takeDistinct<T>(candidates: readonly (T | undefined)[], count = MAX_CHOICE_COUNT): T[] {
  return [...new Set(candidates)].filter((candidate) => candidate !== undefined).slice(0, count);
}

/** Lists the choices in ascending order, so the rank of `value` among them must be random. */
export function createNumericAnswer(
  value: number,
  distractors: readonly number[],
  formatValue: (value: number) => string,
): AnswerSpec {
  const values = takeDistinct([value, ...distractors]).sort((left, right) => left - right);
  return { kind: 'choice', value: formatValue(value), choices: values.map(formatValue) };
}

function sampleLabels(
  { randomSource }: PlanContext,
  requiredEvents: readonly (ScheduledEvent | undefined)[],
  optionalEvents: readonly ScheduledEvent[],
  count: number,
): string[] {
  const events = [...requiredEvents, ...shuffleElements(randomSource, optionalEvents)];
  const labels = events.map((event) => event?.label);
  return shuffleElements(randomSource, takeDistinct(labels, count));
}

/** Offers `distractors` in their order as far as they fit, then other events of the plan. */
export function createEventAnswer(
  context: PlanContext,
  event: ScheduledEvent,
  distractors: readonly ScheduledEvent[],
): AnswerSpec {
  const choices = sampleLabels(
    context,
    [event, ...distractors],
    context.plan.events,
    MAX_CHOICE_COUNT,
  );
  return { kind: 'choice', value: event.label, choices };
}

export function formatAdjacentChoice(adjacentEvent: ScheduledEvent | undefined): string {
  return adjacentEvent?.label ?? NOTHING_CHOICE;
}

/** Always offers Nothing, and never `promptLabel`, the event that the prompt names. */
export function createAdjacentAnswer(
  context: PlanContext,
  promptLabel: string,
  adjacentEvent: ScheduledEvent | undefined,
  distractor: ScheduledEvent | undefined,
): AnswerSpec {
  const otherEvents = context.plan.events.filter((event) => event.label !== promptLabel);
  const labels = sampleLabels(
    context,
    [adjacentEvent, distractor],
    otherEvents,
    MAX_CHOICE_COUNT - 1,
  );
  return {
    kind: 'choice',
    value: formatAdjacentChoice(adjacentEvent),
    choices: [...labels, NOTHING_CHOICE],
  };
}

/** The added choices have the same uniform distribution as `startMinutes`. */
export function createTimeAnswer(
  { randomSource, plan }: PlanContext,
  startMinutes: number,
  distractors: readonly number[],
): AnswerSpec {
  const otherTimes = sampleElements(
    randomSource,
    listStartTimes(plan.stepMinutes),
    MAX_CHOICE_COUNT,
  );
  return createNumericAnswer(startMinutes, [...distractors, ...otherTimes], formatTime);
}

/** Of the added choices, the number below `gapMinutes` is uniform as far as such gaps exist. */
export function createGapAnswer(
  { randomSource, plan }: PlanContext,
  gapMinutes: number,
  distractors: readonly number[] = [],
): AnswerSpec {
  const nearbyGaps = shuffleElements(
    randomSource,
    listGaps(plan.stepMinutes).filter((gap) => Math.abs(gap - gapMinutes) <= MAX_GAP_ERROR_MINUTES),
  );
  const shorterGaps = nearbyGaps.filter((gap) => gap < gapMinutes);
  const longerGaps = nearbyGaps.filter((gap) => gap > gapMinutes);
  const addedCount = MAX_CHOICE_COUNT - new Set([gapMinutes, ...distractors]).size;
  const shorterCount = sampleInteger(randomSource, 0, addedCount);
  const otherGaps = [...shorterGaps.slice(0, shorterCount), ...longerGaps, ...shorterGaps];
  return createNumericAnswer(gapMinutes, [...distractors, ...otherGaps], formatGap);
}
