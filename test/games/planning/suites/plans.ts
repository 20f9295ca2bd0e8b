import { EVENT_LABELS } from '../../../../src/games/planning/eventLabels';
import { createRange } from '../../../../src/utils/arrays';
import { PLANS } from '../planSample';
import { parseMinutes } from '../sessionReplay';

function countDistinct(elements, key) {
  return new Set(elements.map((element) => element[key])).size;
}

function listTimes({ originalEvents, changes }) {
  return [...originalEvents.map((event) => event.time), ...changes.map((change) => change.newTime)];
}

function listLabels(events) {
  return events.map((event) => event.label);
}

test('the label pool has at least 40 distinct labels', () => {
  expect(new Set(EVENT_LABELS).size).toBeGreaterThanOrEqual(40);
});

describe.each([
  { level: 1, eventCount: 3, dayCount: 1, changeCount: 1, stepMinutes: 60 },
  { level: 2, eventCount: 4, dayCount: 2, changeCount: 1, stepMinutes: 60 },
  { level: 3, eventCount: 5, dayCount: 2, changeCount: 2, stepMinutes: 30 },
  { level: 4, eventCount: 7, dayCount: 3, changeCount: 3, stepMinutes: 15 },
])('a level $level plan', ({ level, eventCount, dayCount, changeCount, stepMinutes }) => {
  const stepGroups = PLANS.filter(([step]) => step.level === level);
  const plans = stepGroups.map((steps) => steps.at(-1));

  test(`has ${eventCount} events with distinct labels`, () => {
    for (const { originalEvents } of plans) {
      expect(originalEvents).toHaveLength(eventCount);
      expect(countDistinct(originalEvents, 'label')).toBe(eventCount);
    }
  });

  test(`has a day count of ${dayCount}`, () => {
    for (const plan of plans) expect(countDistinct(plan.originalEvents, 'date')).toBe(dayCount);
  });

  test(`shows its events ${level < 3 ? 'in' : 'out of'} order`, () => {
    for (const { arrivals, originalEvents } of plans) {
      expect(arrivals.every((event, index) => event === originalEvents[index])).toBe(level < 3);
    }
  });

  test(`changes ${changeCount} of its events, once each`, () => {
    for (const { originalEvents, changes } of plans) {
      const isChanged = ({ label }) => changes.some((change) => change.eventLabel === label);

      expect(changes).toHaveLength(changeCount);
      expect(originalEvents.filter(isChanged)).toHaveLength(changeCount);
    }
  });

  test(`uses the times from 07:00 to 20:00 in steps of ${stepMinutes} minutes`, () => {
    const startTimes = plans.flatMap(listTimes).map(parseMinutes);

    expect(new Set(startTimes)).toEqual(new Set(createRange(7 * 60, 20 * 60, stepMinutes)));
  });

  test('has no two equal times, old or new', () => {
    for (const plan of plans) expect(new Set(listTimes(plan)).size).toBe(eventCount + changeCount);
  });

  test('has another order after its changes', () => {
    for (const { originalEvents, currentEvents } of plans) {
      expect(listLabels(currentEvents)).not.toEqual(listLabels(originalEvents));
    }
  });

  test('differs from every other plan', () => {
    const serializedPlans = plans.map((plan) => JSON.stringify(plan.originalEvents));

    expect(new Set(serializedPlans).size).toBe(plans.length);
  });

  test('gets five different templates', () => {
    for (const steps of stepGroups) expect(countDistinct(steps, 'templateId')).toBe(5);
  });

  test('gets three sequence and priority questions, then two change questions', () => {
    const typeOrders = stepGroups.map((steps) => steps.map((step) => step.type).join(' '));

    for (const typeOrder of typeOrders)
      expect(typeOrder).toMatch(/^sequence priority (sequence|priority) change change$/);
  });
});
