import { sampleElement } from '../../random';
import { createAnswer, listAdjacentChoices } from '../choices';
import { DIRECTIONS, getAdjacentId, OPPOSITE_DIRECTIONS } from '../eventQueries';
import { createDirectionMistake } from '../mistakes';
import { buildAdjacencyFeedback, discloseAdjacency, type AdjacencyQuery } from '../orderContent';
import { formatLabel } from '../textFormat';
import type { PlanTemplate } from '../types';
import { dependsOnHiddenOrder } from '../uncertainty';

export const adjacentEventTemplate: PlanTemplate<AdjacencyQuery> = {
  id: 'adjacentEvent',
  levels: [2, 3],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const { id } = sampleElement(randomSource, plan.events);
    const direction = sampleElement(randomSource, DIRECTIONS);
    const adjacentIds = DIRECTIONS.map((side) => getAdjacentId(plan.events, id, side));
    const choices = listAdjacentChoices(context, id, adjacentIds);
    const isValid = dependsOnHiddenOrder(context, plan.events, choices, (events) =>
      getAdjacentId(events, id, direction),
    );
    const disclosure = discloseAdjacency(plan, plan.events, { id, direction });
    return { plan, id, direction, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan: { events }, id, direction, presentation }) {
    const oppositeId = getAdjacentId(events, id, OPPOSITE_DIRECTIONS[direction]);
    return {
      prompt: `In the whole plan, what comes right ${direction} ${formatLabel(id)}?`,
      answer: createAnswer(getAdjacentId(events, id, direction), presentation),
      ...buildAdjacencyFeedback(events, { id, direction }),
      mistake: createDirectionMistake(oppositeId, direction, formatLabel(id)),
    };
  },
};
