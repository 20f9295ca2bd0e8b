import { formatList } from '../../utils/listFormat';
import { getElement } from '../../utils/arrays';
import { sampleElement, sampleInteger } from '../random';
import type { QuestionContent } from '../types';
import { createEventAnswer } from './choices';
import {
  filterByPriority,
  getBoundaryEvent,
  listOtherEventsOfDay,
  listPriorityExtremes,
  sortByPriority,
  sortByTimeOfDay,
} from './eventQueries';
import { PRIORITIES, PRIORITY_LABELS } from './priorities';
import {
  describeIgnoredDay,
  formatEventWithPriority,
  formatEventWithStart,
  formatOrdinal,
} from './textFormat';
import type { PlanContext, PlanTemplate } from './types';

const SAME_CHOICE = 'Same';

function generateEventPriorityQuestion({ randomSource, plan }: PlanContext): QuestionContent {
  const { label, priority } = sampleElement(randomSource, plan.events);
  const value = PRIORITY_LABELS[priority];
  return {
    prompt: `What priority does ${label} have?`,
    answer: { kind: 'choice', value, choices: Object.values(PRIORITY_LABELS) },
    explanation: `The plan marks ${label} as ${value} priority.`,
  };
}

function generateComparePriorityQuestion({ randomSource, plan }: PlanContext): QuestionContent {
  const comparisons = plan.events.flatMap((left) =>
    plan.events
      .filter((right) => right !== left)
      .map((right) => ({ left, right, sign: Math.sign(left.priority - right.priority) })),
  );
  // The outcome is drawn before the pair, because few pairs have the same priority.
  const sign = sampleElement(randomSource, [...new Set(comparisons.map((pair) => pair.sign))]);
  const { left, right } = sampleElement(
    randomSource,
    comparisons.filter((pair) => pair.sign === sign),
  );
  const higherLabel = sign < 0 ? left.label : right.label;
  const conclusion = sign === 0 ? 'they are the same' : `${higherLabel} is higher`;
  return {
    prompt: `Which has the higher priority, ${left.label} or ${right.label}, or are they the same?`,
    answer: {
      kind: 'choice',
      value: sign === 0 ? SAME_CHOICE : higherLabel,
      choices: [left.label, right.label, SAME_CHOICE],
    },
    explanation: `${left.label} is ${PRIORITY_LABELS[left.priority]} and ${right.label} is ${PRIORITY_LABELS[right.priority]}, so ${conclusion}.`,
  };
}

function generatePriorityExtremeQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const event = sampleElement(randomSource, listPriorityExtremes(plan.events));
  const otherEvents = sortByPriority(listOtherEventsOfDay(plan.events, event));
  const isHighest = event.priority < getElement(otherEvents, 0).priority;
  const [extreme, oppositeExtreme] = isHighest ? ['highest', 'lowest'] : ['lowest', 'highest'];
  const mistakenEvent = getBoundaryEvent(otherEvents, isHighest ? 'last' : 'first');
  const otherEventsText = formatList(otherEvents.map(formatEventWithPriority), 'and');
  return {
    prompt: `Which ${event.weekday} event has the ${extreme} priority?`,
    answer: createEventAnswer(context, event, [mistakenEvent, ...otherEvents]),
    explanation: `On ${event.weekday}, ${formatEventWithPriority(event)} ranks ${isHighest ? 'above' : 'below'} ${otherEventsText}.`,
    mistake: {
      value: mistakenEvent.label,
      message: `That has the day's ${oppositeExtreme} priority, not its ${extreme}.`,
    },
  };
}

function generateFirstWithPriorityQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  // With more events than priorities, at least one priority is shared.
  const sharedPriorities = PRIORITIES.filter(
    (priority) => filterByPriority(plan.events, priority).length > 1,
  );
  const priority = sampleElement(randomSource, sharedPriorities);
  const events = filterByPriority(plan.events, priority);
  const mistakenEvent = getElement(sortByTimeOfDay(events), 0);
  return {
    prompt: `Which ${PRIORITY_LABELS[priority]} priority event comes first in the plan?`,
    answer: createEventAnswer(context, getElement(events, 0), events),
    explanation: `In order, the ${PRIORITY_LABELS[priority]} priority events are ${formatList(events.map(formatEventWithStart), 'and')}.`,
    mistake: {
      value: mistakenEvent.label,
      message: describeIgnoredDay(mistakenEvent, 'the first of them'),
    },
  };
}

function generatePriorityRankQuestion(context: PlanContext): QuestionContent {
  const { randomSource, plan } = context;
  const rank = sampleInteger(randomSource, 2, 5);
  const ordinal = formatOrdinal(rank);
  const leadingEvents = sortByPriority(plan.events).slice(0, rank);
  const event = getElement(leadingEvents, rank - 1);
  const mistakenEvent = getElement(plan.events, rank - 1);
  return {
    prompt: `Sort the events from High to Low priority, keeping ties in day and time order. Which is ${ordinal}?`,
    answer: createEventAnswer(context, event, [mistakenEvent]),
    explanation: `The order goes ${leadingEvents.map(formatEventWithPriority).join(', ')}, so ${event.label} is ${ordinal}.`,
    mistake: {
      value: mistakenEvent.label,
      message: `That is ${ordinal} by day and time alone. Sort by priority first.`,
    },
  };
}

export const PRIORITY_TEMPLATES: readonly PlanTemplate[] = [
  { id: 'eventPriority', levels: [1, 2], generateContent: generateEventPriorityQuestion },
  { id: 'comparePriority', levels: [1, 2], generateContent: generateComparePriorityQuestion },
  { id: 'priorityExtreme', levels: [1, 2, 3], generateContent: generatePriorityExtremeQuestion },
  { id: 'firstWithPriority', levels: [3, 4], generateContent: generateFirstWithPriorityQuestion },
  { id: 'priorityRank', levels: [3, 4], generateContent: generatePriorityRankQuestion },
];
