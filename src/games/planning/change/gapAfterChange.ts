import { sampleElement } from '../../random';
import { createAnswer, sampleGapChoices } from '../choices';
import {
  computeGapMinutes,
  filterByDay,
  getMove,
  getPair,
  listFixedEvents,
  listMovedEvents,
} from '../eventQueries';
import { buildGapFeedback, formatGap, formatPairGap } from '../gapContent';
import { createOutdatedMistake } from '../mistakes';
import { formatLabels } from '../textFormat';
import type { PlanTemplate } from '../types';
import { sampleHiddenEvent } from '../uncertainty';

export const gapAfterChangeTemplate: PlanTemplate<{ ids: readonly number[] }> = {
  id: 'gapAfterChange',
  levels: [1, 2, 3, 4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    // One event is fixed: the gap between two moved events would follow from the changes alone.
    const event = sampleHiddenEvent(context, listFixedEvents(plan));
    const { id } = sampleElement(randomSource, filterByDay(listMovedEvents(plan), event.dayIndex));
    const [original, updated] = getMove(plan, id);
    const choices = sampleGapChoices(
      context,
      [event, updated],
      [computeGapMinutes([event, original])],
    );
    // The mistake line confirms the original gap, which gives the moved event's original start.
    const disclosure = { timeIds: [event.id, id] };
    return { plan, ids: [event.id, id], presentation: { ...choices, disclosure } };
  },
  buildContent({ plan, ids, presentation }) {
    const pair = getPair(plan.updatedEvents, ids);
    return {
      prompt: `How far apart do ${formatLabels(ids)} start now?`,
      answer: createAnswer(computeGapMinutes(pair), presentation, formatGap),
      ...buildGapFeedback(pair, 'Now '),
      mistake: createOutdatedMistake(formatPairGap(getPair(plan.events, ids))),
    };
  },
};
