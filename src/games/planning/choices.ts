import { sampleElements, sampleInteger } from '../random';
import type { AnswerSpec } from '../types';
import { NO_EVENT_ID } from './eventQueries';
import { formatLabel } from './textFormat';
import type { EventPair, PlanContext, PlanParameters, ScheduledEvent } from './types';
import { listAlternativeTimes } from './uncertainty';

export const MAX_CHOICE_COUNT = 4;
export const INVALID_CHOICES = { choices: [], isValid: false };

/** The first `count` distinct values, in ascending order. */
function takeChoices(candidates: readonly number[], count = MAX_CHOICE_COUNT): number[] {
  return [...new Set(candidates)].slice(0, count).sort((left, right) => left - right);
}

/** Offers `preferredIds` as far as they fit, then other events of the plan. */
export function listEventChoices({ fillerIds }: PlanContext, preferredIds: readonly number[]) {
  return takeChoices(preferredIds.concat(fillerIds));
}

/** Always offers Nothing, and never `promptId`, the event that the prompt names. */
export function listAdjacentChoices(
  { fillerIds }: PlanContext,
  promptId: number,
  preferredIds: readonly number[],
): number[] {
  const ids = preferredIds.concat(fillerIds).filter((id) => id !== NO_EVENT_ID && id !== promptId);
  return [...takeChoices(ids, MAX_CHOICE_COUNT - 1), NO_EVENT_ID];
}

/**
 * `computeValue` gives the answer from the original start of `event`. The wrong choices come from
 * its other possible starts, so earlier feedback rules none out. The number of them below the
 * answer is uniform as far as such values exist.
 */
export function sampleNumericChoices(
  context: PlanContext,
  event: ScheduledEvent,
  computeValue: (startMinutes: number) => number,
  mistakenValues: readonly number[] = [],
) {
  const { randomSource } = context;
  const answer = computeValue(event.startMinutes);
  if (mistakenValues.includes(answer)) return INVALID_CHOICES;

  const values = [...new Set(listAlternativeTimes(context, event).map(computeValue))].filter(
    (value) => !mistakenValues.includes(value),
  );
  const lowerValues = values.filter((value) => value < answer);
  const higherValues = values.filter((value) => value > answer);
  const addedCount = MAX_CHOICE_COUNT - 1 - mistakenValues.length;
  if (lowerValues.length + higherValues.length < addedCount) return INVALID_CHOICES;

  const lowerCount = Math.max(
    addedCount - higherValues.length,
    Math.min(sampleInteger(randomSource, 0, addedCount), lowerValues.length),
  );
  const choices = takeChoices([
    answer,
    ...mistakenValues,
    ...sampleElements(randomSource, lowerValues, lowerCount),
    ...sampleElements(randomSource, higherValues, addedCount - lowerCount),
  ]);
  return { choices, isValid: true };
}

/** For the gap between the original start of `pair[0]` and the start of `pair[1]`. */
export function sampleGapChoices(
  context: PlanContext,
  [event, otherEvent]: EventPair,
  mistakenValues?: readonly number[],
) {
  const computeGap = (startMinutes: number) => Math.abs(startMinutes - otherEvent.startMinutes);
  return sampleNumericChoices(context, event, computeGap, mistakenValues);
}

export function createAnswer(
  value: number,
  { choices }: PlanParameters['presentation'],
  formatValue: (value: number) => string = formatLabel,
): AnswerSpec {
  return { kind: 'choice', value: formatValue(value), choices: choices.map(formatValue) };
}
