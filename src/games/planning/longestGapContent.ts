import { computeSum, getElement } from '../../utils/arrays';
import { formatList } from '../../utils/listFormat';
import type { TemplateContent } from '../templates';
import { formatDay } from './calendar';
import { createAnswer, sampleNumericChoices } from './choices';
import { discloseSequence } from './disclosure';
import { computeGapMinutes, filterByDay, getBusiestDayIndex } from './eventQueries';
import { createTimeline } from './figures';
import { createGapInterval, describePairGap, formatGap, formatPairGap } from './gapContent';
import { formatEventWithTime } from './textFormat';
import type { EventList, EventPair, PlanContext, PlanParameters } from './types';
import { sampleHiddenEvent } from './uncertainty';

function listTimes(events: EventList): number[] {
  return events.map((event) => event.startMinutes);
}

/** For the three starts of the busiest day. */
function computeLongestGap(startTimes: readonly number[]): number {
  const first = Math.min(...startTimes);
  const last = Math.max(...startTimes);
  const middle = computeSum(startTimes) - first - last;
  return Math.max(middle - first, last - middle);
}

export function listBusiestDayEvents(events: EventList): EventList {
  return filterByDay(events, getBusiestDayIndex(events));
}

export function computeBusiestDayGap(events: EventList): number {
  return computeLongestGap(listTimes(listBusiestDayEvents(events)));
}

/** `events` is the whole plan, before or after the changes. */
export function sampleLongestGapParameters(
  context: PlanContext,
  events: EventList,
  mistakenGap: number,
): PlanParameters {
  const { plan } = context;
  const dayEvents = listBusiestDayEvents(events);
  const event = sampleHiddenEvent(context, dayEvents);
  const otherTimes = listTimes(dayEvents.filter((other) => other !== event));
  const computeValue = (minutes: number) => computeLongestGap([...otherTimes, minutes]);
  const choices = sampleNumericChoices(context, event, computeValue, [mistakenGap]);
  return { plan, presentation: { ...choices, disclosure: discloseSequence(plan, dayEvents) } };
}

export function buildLongestGapContent(
  events: EventList,
  presentation: PlanParameters['presentation'],
  suffix: '' | ' now' = '',
): TemplateContent {
  const dayIndex = getBusiestDayIndex(events);
  const dayEvents = filterByDay(events, dayIndex);
  const pairs = dayEvents
    .slice(1)
    .map((later, index): EventPair => [getElement(dayEvents, index), later]);
  const gapMinutes = computeLongestGap(listTimes(dayEvents));
  const gapText = formatGap(gapMinutes);
  const day = formatDay(dayIndex);
  const dayText = `${day}${suffix} has ${formatList(dayEvents.map(formatEventWithTime), 'and')}`;
  return {
    prompt: `From one start to the next, how long is the longest free gap on ${day}${suffix}?`,
    answer: createAnswer(gapMinutes, presentation, formatGap),
    explanation: `${dayText}, so its longest gap is ${gapText}.`,
    steps: [
      `${dayText}.`,
      ...pairs.map((pair) => `${describePairGap(pair)}.`),
      `The longest gap is ${gapText}.`,
    ],
    figure: createTimeline(
      `${day}’s gaps are bars of ${formatList(pairs.map(formatPairGap), 'and')}.`,
      {
        intervals: pairs.map((pair) =>
          createGapInterval(pair, computeGapMinutes(pair) === gapMinutes),
        ),
      },
    ),
  };
}
