import { sampleElement } from '../../random';
import { createAnswer, listAdjacentChoices } from '../choices';
import { DIRECTIONS, getAdjacentId, listIds } from '../eventQueries';
import { createOutdatedMistake } from '../mistakes';
import { buildAdjacencyFeedback, discloseAdjacency, type AdjacencyQuery } from '../orderContent';
import { formatLabel } from '../textFormat';
import type { EventList, PlanTemplate } from '../types';
import { dependsOnHiddenOrder } from '../uncertainty';
import { buildChangesStep } from './moveContent';

export const adjacentAfterChangeTemplate: PlanTemplate<AdjacencyQuery> = {
  id: 'adjacentAfterChange',
  levels: [1, 2, 3, 4],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const direction = sampleElement(randomSource, DIRECTIONS);
    // The moves alter the order, so in each direction some event has a new neighbour.
    const affectedIds = listIds(plan.events).filter(
      (id) =>
        getAdjacentId(plan.events, id, direction) !==
        getAdjacentId(plan.updatedEvents, id, direction),
    );
    const id = sampleElement(randomSource, affectedIds);
    const solveOrder = (events: EventList) => getAdjacentId(events, id, direction);
    const answerId = solveOrder(plan.updatedEvents);
    const outdatedId = solveOrder(plan.events);
    const choices = listAdjacentChoices(context, id, [answerId, outdatedId]);
    const isValid = dependsOnHiddenOrder(context, plan.updatedEvents, choices, solveOrder);
    const disclosure = discloseAdjacency(plan, plan.updatedEvents, { id, direction });
    return { plan, id, direction, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, id, direction, presentation }) {
    const feedback = buildAdjacencyFeedback(plan.updatedEvents, { id, direction }, 'Now ');
    return {
      prompt: `In the whole plan, what now comes right ${direction} ${formatLabel(id)}?`,
      answer: createAnswer(getAdjacentId(plan.updatedEvents, id, direction), presentation),
      ...feedback,
      steps: [buildChangesStep(plan), ...feedback.steps],
      mistake: createOutdatedMistake(formatLabel(getAdjacentId(plan.events, id, direction))),
    };
  },
};
