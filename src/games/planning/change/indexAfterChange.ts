import { getElement } from '../../../utils/arrays';
import { formatOrdinal } from '../../../utils/ordinals';
import { sampleInteger } from '../../random';
import { createAnswer, listEventChoices } from '../choices';
import { discloseSequence } from '../disclosure';
import { createOutdatedMistake } from '../mistakes';
import { buildIndexFeedback } from '../orderContent';
import { formatLabel } from '../textFormat';
import type { EventList, PlanTemplate } from '../types';
import { dependsOnHiddenOrder } from '../uncertainty';
import { buildChangesStep } from './moveContent';

export const indexAfterChangeTemplate: PlanTemplate<{ index: number }> = {
  id: 'indexAfterChange',
  levels: [1, 2, 3],
  sampleParameters(context) {
    const { randomSource, plan } = context;
    const index = sampleInteger(randomSource, 1, plan.events.length - 2);
    const solveOrder = (events: EventList) => getElement(events, index).id;
    const answerId = solveOrder(plan.updatedEvents);
    const outdatedId = solveOrder(plan.events);
    const choices = listEventChoices(context, [answerId, outdatedId]);
    const isValid =
      outdatedId !== answerId &&
      dependsOnHiddenOrder(context, plan.updatedEvents, choices, solveOrder);
    const disclosure = discloseSequence(plan, plan.updatedEvents.slice(0, index + 1), 'before');
    return { plan, index, presentation: { choices, isValid, disclosure } };
  },
  buildContent({ plan, index, presentation }) {
    const feedback = buildIndexFeedback(plan.updatedEvents, index, 'Now ');
    const changesText = plan.movedIds.length === 1 ? 'the change' : 'the changes';
    return {
      prompt: `After ${changesText}, which event is ${formatOrdinal(index)} in the whole plan?`,
      answer: createAnswer(getElement(plan.updatedEvents, index).id, presentation),
      ...feedback,
      steps: [buildChangesStep(plan), ...feedback.steps],
      mistake: createOutdatedMistake(formatLabel(getElement(plan.events, index).id)),
    };
  },
};
