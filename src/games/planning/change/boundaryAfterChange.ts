import { sampleElement } from '../../random';
import { createAnswer, listEventChoices } from '../choices';
import { BOUNDARIES, getBoundaryEvent, type Boundary } from '../eventQueries';
import { createOutdatedMistake } from '../mistakes';
import { buildBoundaryFeedback, discloseBoundary } from '../orderContent';
import { formatLabel } from '../textFormat';
import type { EventList, PlanTemplate } from '../types';
import { dependsOnHiddenOrder } from '../uncertainty';
import { buildChangesStep } from './moveContent';

export const boundaryAfterChangeTemplate: PlanTemplate<{ boundary: Boundary }> = {
  id: 'boundaryAfterChange',
  levels: [1, 2, 3],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const boundary = sampleElement(randomSource, BOUNDARIES);
    const solveOrder = (events: EventList) => getBoundaryEvent(events, boundary).id;
    const answerId = solveOrder(plan.updatedEvents);
    const outdatedId = solveOrder(plan.events);
    const choices = listEventChoices(context, [answerId, outdatedId]);
    const isValid =
      outdatedId !== answerId &&
      dependsOnHiddenOrder(context, plan.updatedEvents, choices, solveOrder);
    const disclosure = discloseBoundary(plan, plan.updatedEvents, boundary);
    return { plan, boundary, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, boundary, presentation }) {
    const feedback = buildBoundaryFeedback(plan.updatedEvents, boundary, 'Now ');
    return {
      prompt: `Which event is now ${boundary} in the plan?`,
      answer: createAnswer(getBoundaryEvent(plan.updatedEvents, boundary).id, presentation),
      ...feedback,
      steps: [buildChangesStep(plan), ...feedback.steps],
      mistake: createOutdatedMistake(formatLabel(getBoundaryEvent(plan.events, boundary).id)),
    };
  },
};
