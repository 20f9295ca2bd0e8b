import { parseMinutes, sortByKey } from './sessionReplay';

const PRIORITY_NAMES = { 1: 'High', 2: 'Medium', 3: 'Low' };
const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const ORDINALS = ['1st', '2nd', '3rd', '4th', '5th', '6th'];

function findEvent(events, label) {
  return events.find((event) => event.label === label);
}

function findIndex(events, label) {
  return events.indexOf(findEvent(events, label));
}

function formatDifference(event, otherEvent) {
  const minutes = Math.abs(parseMinutes(event.time) - parseMinutes(otherEvent.time));
  return `${Math.floor(minutes / 60)} h ${minutes % 60} min`.replace(/^0 h | 0 min$/, '');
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
  const [, direction, label] = /comes right (before|after) (\w+)/.exec(prompt);
  const orderedEvents = direction === 'after' ? events : [...events].reverse();
  return orderedEvents[findIndex(orderedEvents, label) + 1]?.label ?? 'Nothing';
}

export function parseGapEvents(prompt, events) {
  const [, ...labels] = /from the start of (\w+) to the start of (\w+)/.exec(prompt);
  return labels.map((label) => findEvent(events, label));
}

function solveGap(prompt, events) {
  return formatDifference(...parseGapEvents(prompt, events));
}

function solveOrdinal(prompt, events) {
  return events[ORDINALS.findIndex((ordinal) => prompt.includes(ordinal))].label;
}

function solveCountBetween(prompt, events) {
  const [, startLabel, endLabel] = /after (\w+) and before (\w+)/.exec(prompt);
  return String(findIndex(events, endLabel) - findIndex(events, startLabel) - 1);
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

/** Tied labels are joined with commas, so a tie equals no choice. */
function solvePriorityExtreme(prompt, events) {
  const [, weekday, extreme] = /^Which (\w+) event has the (highest|lowest) priority/.exec(prompt);
  const dayEvents = events.filter(({ date }) => WEEKDAYS[new Date(date).getUTCDay()] === weekday);
  const priorities = dayEvents.map((event) => event.priority);
  const priority = extreme === 'highest' ? Math.min(...priorities) : Math.max(...priorities);
  return dayEvents
    .filter((event) => event.priority === priority)
    .map((event) => event.label)
    .join();
}

function solveFirstWithPriority(prompt, events) {
  const [, priorityName] = /^Which (\w+) priority event comes first/.exec(prompt);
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

/** Each solver answers a prompt from the current events in order, and the events as first shown. */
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
  changedTime: solveTime,
  boundaryAfterChange: solveBoundary,
  changeOffset: solveChangeOffset,
  adjacentAfterChange: solveAdjacent,
  gapAfterChange: solveGap,
};

export function solveStep({ templateId, prompt, currentEvents, originalEvents }) {
  return PROMPT_SOLVERS[templateId](prompt, currentEvents, originalEvents);
}
