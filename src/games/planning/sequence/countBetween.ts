import { createRange } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numberFormat';
import { sampleElement, sampleInteger } from '../../random';
import { createAnswer, MAX_CHOICE_COUNT } from '../choices';
import { discloseSequence } from '../disclosure';
import { BOUNDARIES, getBoundaryEvent, getPair, sliceBetween } from '../eventQueries';
import { createStartRow, createTimeline } from '../figures';
import { formatEventWithStart, formatLabels, formatSchedule } from '../textFormat';
import type { PlanTemplate } from '../types';
import { dependsOnHiddenOrder } from '../uncertainty';

const ENDPOINT_COUNT = 2;

export const countBetweenTemplate: PlanTemplate<{ ids: readonly number[] }> = {
  id: 'countBetween',
  levels: [4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const choices = createRange(0, MAX_CHOICE_COUNT - 1);
    const length = sampleElement(randomSource, choices) + ENDPOINT_COUNT;
    const startIndex = sampleInteger(randomSource, 0, plan.events.length - length);
    const sequence = plan.events.slice(startIndex, startIndex + length);
    const ids = BOUNDARIES.map((boundary) => getBoundaryEvent(sequence, boundary).id);
    const isValid = dependsOnHiddenOrder(
      context,
      plan.events,
      choices,
      (events) => sliceBetween(events, ids).length - ENDPOINT_COUNT,
    );
    const disclosure = discloseSequence(plan, sequence);
    return { plan, ids, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, ids, presentation }) {
    const [first, last] = getPair(plan.events, ids);
    const sequence = sliceBetween(plan.events, ids);
    const innerEvents = sequence.slice(1, -1);
    const countText = formatCount(innerEvents.length, 'event');
    const innerRows = innerEvents.map((event, index) => ({
      ...createStartRow(event, 'answer'),
      note: String(index + 1),
    }));
    return {
      prompt: `By day and time, how many events come between ${formatLabels(ids)}?`,
      answer: createAnswer(innerEvents.length, presentation, String),
      explanation: `In order: ${formatSchedule(sequence)}. That is ${innerEvents.length} between.`,
      steps: [
        `Go from ${formatEventWithStart(first)} to ${formatEventWithStart(last)}.`,
        ...innerEvents.map((event) => `You pass ${formatEventWithStart(event)}.`),
        `That makes ${countText} between them.`,
      ],
      figure: createTimeline(`${formatLabels(ids)} have ${countText} between them.`, {
        rows: [createStartRow(first, 'reference'), ...innerRows, createStartRow(last, 'reference')],
      }),
      mistake: presentation.choices.includes(sequence.length)
        ? { value: String(sequence.length), message: `That counts ${formatLabels(ids)} too.` }
        : undefined,
    };
  },
};
