// Planning is a memory game, so no answer may follow from earlier feedback or from the changes
// alone. A question is asked only if another plan, which agrees with both, has another answer.
import { getElement } from '../../utils/arrays';
import { sampleElement } from '../random';
import { getTimestamp, listUnusedTimes } from './calendar';
import type { EventList, EventPair, PlanContext, ScheduledEvent } from './types';

/** Of an event's possible starts, the fraction that must give another answer. */
export const MIN_ALTERNATIVE_RATIO = 1 / 3;

/** False for a disclosed start, and for one that is not in the original plan, such as a new start. */
export function hasHiddenTime(
  { plan, disclosure }: PlanContext,
  { id, startMinutes }: ScheduledEvent,
): boolean {
  return (
    !disclosure.timeIds.includes(id) &&
    plan.events.some((event) => event.id === id && event.startMinutes === startMinutes)
  );
}

/** Draws one of `events` whose start is hidden, or any if there is none. */
export function sampleHiddenEvent(context: PlanContext, events: EventList): ScheduledEvent {
  const hiddenEvents = events.filter((event) => hasHiddenTime(context, event));
  return sampleElement(context.randomSource, hiddenEvents.length > 0 ? hiddenEvents : events);
}

/** The other starts that `event` could have, as far as feedback and the changes have told. */
export function listAlternativeTimes(context: PlanContext, event: ScheduledEvent): number[] {
  if (!hasHiddenTime(context, event)) return [];
  const { plan, disclosure } = context;
  const midnight = getTimestamp(event) - event.startMinutes;
  let times = listUnusedTimes(plan.events.concat(plan.updatedEvents), plan.stepMinutes);
  for (const [min, max] of disclosure.spans) {
    times = times.filter((minutes) => midnight + minutes < min || midnight + minutes > max);
  }
  return times;
}

/** True if `event` could well lie beyond `neighbour`, and could do so without passing `nextEvent`. */
function canPass(
  context: PlanContext,
  [event, neighbour]: EventPair,
  nextEvent?: ScheduledEvent,
): boolean {
  const sign = Math.sign(neighbour.startMinutes - event.startMinutes);
  const times = listAlternativeTimes(context, event);
  const passingTimes = times.filter((minutes) => sign * (minutes - neighbour.startMinutes) > 0);
  const isBeforeNext = (minutes: number) =>
    nextEvent?.dayIndex !== event.dayIndex || sign * (nextEvent.startMinutes - minutes) > 0;
  return (
    passingTimes.length / (times.length + 1) >= MIN_ALTERNATIVE_RATIO &&
    passingTimes.some(isBeforeNext)
  );
}

/** True if the events at `index` and `index + 1` could exchange their indexes. */
function canSwap(context: PlanContext, events: EventList, index: number): boolean {
  const earlier = getElement(events, index);
  const later = getElement(events, index + 1);
  const isEarlierHidden = hasHiddenTime(context, earlier);
  if (isEarlierHidden && hasHiddenTime(context, later)) return true;
  return isEarlierHidden
    ? canPass(context, [earlier, later], events[index + 2])
    : canPass(context, [later, earlier], events[index - 1]);
}

/** True if two consecutive `events` could be the other way round, and so give another choice. */
export function dependsOnHiddenOrder(
  context: PlanContext,
  events: EventList,
  choices: readonly number[],
  solveOrder: (events: EventList) => number,
): boolean {
  const answer = solveOrder(events);
  return events.slice(1).some((later, index) => {
    const earlier = getElement(events, index);
    if (earlier.dayIndex !== later.dayIndex) return false;
    const swappedEvents = [...events];
    swappedEvents.splice(index, 2, later, earlier);
    const value = solveOrder(swappedEvents);
    return value !== answer && choices.includes(value) && canSwap(context, events, index);
  });
}

/** True if `answerId` and another of `candidateIds` are both missing from `disclosedIds`. */
export function hasHiddenAlternative(
  disclosedIds: readonly number[],
  candidateIds: readonly number[],
  answerId: number,
): boolean {
  const hiddenIds = candidateIds.filter((id) => !disclosedIds.includes(id));
  return hiddenIds.includes(answerId) && hiddenIds.length > 1;
}
