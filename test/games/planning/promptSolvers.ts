import { parseMinutes, sortByKey, sortByStart } from './sessionReplay';

const PRIORITY_NAMES = { 1: 'High', 2: 'Medium', 3: 'Low' };
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th'];

function findEvent(events, label) {
  return events.find((event) => event.label === label);
}

function findIndex(events, label) {
  return events.indexOf(findEvent(events, label));
}

export function formatMinutes(minutes) {
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`.replace(/^0 h | 0 min$/, '');
}

export function formatGapChange(minutes) {
  if (minutes === 0) return 'The same';
  return `${formatMinutes(Math.abs(minutes))} ${minutes > 0 ? 'longer' : 'shorter'}`;
}

function computeDifference(event, otherEvent) {
  return Math.abs(parseMinutes(event.time) - parseMinutes(otherEvent.time));
}

function formatDifference(event, otherEvent) {
  return formatMinutes(computeDifference(event, otherEvent));
}

export function getWeekday({ date }) {
  return WEEKDAYS[new Date(date).getUTCDay()];
}

function listDays(events) {
  return WEEKDAYS.map((weekday) => events.filter((event) => getWeekday(event) === weekday)).filter(
    (dayEvents) => dayEvents.length > 0,
  );
}

export function listMaxima(elements, computeScore) {
  const maxScore = Math.max(...elements.map(computeScore));
  return elements.filter((element) => computeScore(element) === maxScore);
}

/** Tied labels are joined with commas, so a tie equals no choice. */
export function joinLabels(events) {
  return events.map((event) => event.label).join();
}

function solveTime(prompt, events) {
  const [, label] = /^What time does (\w+) start/.exec(prompt);
  return findEvent(events, label).time;
}

function solveBoundary(prompt, events) {
  const [, boundary] = /(first|last) in the plan/.exec(prompt);
  return events.at(boundary === 'first' ? 0 : -1).label;
}

function solveAdjacent(prompt, events) {
  const [, direction, label] = /comes? right (before|after) (\w+)/.exec(prompt);
  const orderedEvents = direction === 'after' ? events : [...events].reverse();
  return orderedEvents[findIndex(orderedEvents, label) + 1]?.label ?? 'Nothing';
}

/** In chronological order. */
export function listNamedEvents(prompt, events) {
  return events.filter(({ label }) => prompt.includes(label));
}

function solveGap(prompt, events) {
  return formatDifference(...listNamedEvents(prompt, events));
}

function solveOrdinal(prompt, events) {
  return events[ORDINALS.findIndex((ordinal) => prompt.includes(ordinal))].label;
}

function solveCountBetween(prompt, events) {
  const [start, end] = listNamedEvents(prompt, events);
  return String(events.indexOf(end) - events.indexOf(start) - 1);
}

function solvePriority(prompt, events) {
  const [, label] = /^What priority does (\w+) have/.exec(prompt);
  return PRIORITY_NAMES[findEvent(events, label).priority];
}

function solveComparePriority(prompt, events) {
  const [, ...labels] = /higher priority, (\w+) or (\w+),/.exec(prompt);
  const [higher, lower] = sortByKey(
    labels.map((label) => findEvent(events, label)),
    (event) => event.priority,
  );
  return higher.priority === lower.priority ? 'Same' : higher.label;
}

function solvePriorityExtreme(prompt, events) {
  const dayEvents = events.filter((event) => prompt.includes(getWeekday(event)));
  const sign = prompt.includes('the highest priority') ? -1 : 1;
  return joinLabels(listMaxima(dayEvents, ({ priority }) => sign * priority));
}

function solveFirstWithPriority(prompt, events) {
  const [, priorityName] = /which (\w+) priority event comes first/.exec(prompt);
  return events.find((event) => PRIORITY_NAMES[event.priority] === priorityName).label;
}

function solvePriorityRank(prompt, events) {
  return solveOrdinal(
    prompt,
    sortByKey(events, ({ priority, date, time }) => `${priority} ${date} ${time}`),
  );
}

function solveChangeOffset(prompt, events, originalEvents) {
  const [, label] = /did (\w+) move/.exec(prompt);
  return formatDifference(findEvent(events, label), findEvent(originalEvents, label));
}

function solveOriginalTime(prompt, _events, originalEvents) {
  const [, label] = /was (\w+) due to start before it moved/.exec(prompt);
  return findEvent(originalEvents, label).time;
}

function solveNewAppointment(prompt, events) {
  const [, weekday, time] = /call on (\w+) at (\d\d:\d\d)/.exec(prompt);
  const { date } = events.find((event) => getWeekday(event) === weekday);
  if (events.some((event) => event.time === time)) return undefined;
  return solveAdjacent(prompt, sortByStart([...events, { label: 'it', date, time }]));
}

function solveLongestGap(prompt, events) {
  const dayEvents = events.filter((event) => prompt.includes(getWeekday(event)));
  const gaps = dayEvents.slice(1).map((event, index) => computeDifference(event, dayEvents[index]));
  return formatMinutes(Math.max(...gaps));
}

function solveCompareDays(prompt, events) {
  const [, boundary, superlative] = /its (first|last) event, which day \w+ (latest|earliest)/.exec(
    prompt,
  );
  const boundaryEvents = listDays(events).map((day) => day.at(boundary === 'first' ? 0 : -1));
  const sign = superlative === 'latest' ? 1 : -1;
  return listMaxima(boundaryEvents, ({ time }) => sign * parseMinutes(time))
    .map(getWeekday)
    .join();
}

function solveDrop(_prompt, events) {
  const busiestDays = listMaxima(listDays(events), (day) => day.length);
  return joinLabels(busiestDays.flatMap((day) => listMaxima(day, ({ priority }) => priority)));
}

function solveAdjacentWithoutLow(prompt, events) {
  const [, priorityName] = /every (\w+) priority event were cancelled/.exec(prompt);
  return solveAdjacent(
    prompt,
    events.filter(({ priority }) => PRIORITY_NAMES[priority] !== priorityName),
  );
}

function solveGapChange(prompt, events, originalEvents) {
  const computeGap = (planEvents) => computeDifference(...listNamedEvents(prompt, planEvents));
  return formatGapChange(computeGap(events) - computeGap(originalEvents));
}

function solveLargestMove(_prompt, events, originalEvents) {
  return joinLabels(
    listMaxima(events, (event) => computeDifference(event, findEvent(originalEvents, event.label))),
  );
}

/** Each solver answers a prompt from the current and the original events, both in order. */
export const PROMPT_SOLVERS = {
  boundaryEvent: solveBoundary,
  adjacentEvent: solveAdjacent,
  eventTime: solveTime,
  eventAtIndex: solveOrdinal,
  countBetween: solveCountBetween,
  timeGap: solveGap,
  eventPriority: solvePriority,
  priorityExtreme: solvePriorityExtreme,
  comparePriority: solveComparePriority,
  firstWithPriority: solveFirstWithPriority,
  priorityRank: solvePriorityRank,
  changedTime: solveOriginalTime,
  boundaryAfterChange: solveBoundary,
  changeOffset: solveChangeOffset,
  adjacentAfterChange: solveAdjacent,
  gapAfterChange: solveGap,
  newAppointment: solveNewAppointment,
  longestGap: solveLongestGap,
  compareDays: solveCompareDays,
  dropFromBusiestDay: solveDrop,
  adjacentWithoutLow: solveAdjacentWithoutLow,
  indexAfterChange: solveOrdinal,
  gapAfterTwoChanges: solveGapChange,
  longestGapAfterChange: solveLongestGap,
  largestMove: solveLargestMove,
};

export function solveStep({ templateId, prompt, currentEvents, originalEvents }) {
  return PROMPT_SOLVERS[templateId](prompt, currentEvents, originalEvents);
}
