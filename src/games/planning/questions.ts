import { getElement } from '../../utils/arrays';
import { hasReachedQuestionCount } from '../options';
import type { Question, QuestionContext } from '../types';
import { generatePlan } from './plan';
import { isChangeTemplate, selectRound } from './rounds';
import { createChangesStimulus, createPlanStimulus } from './stimuli';

export function generatePlanQuestion(context: QuestionContext): Question | null {
  if (hasReachedQuestionCount(context)) return null;

  const { randomSource, templates } = selectRound(context);
  const plan = generatePlan(randomSource, context.level);
  // The plan's earlier questions are drawn again, so that no two use the same random numbers.
  const contents = templates.map((template) => template.generateContent({ randomSource, plan }));
  const index = templates.length - 1;
  const template = getElement(templates, index);

  const planStimulus = createPlanStimulus(plan);
  const changesStimulus = createChangesStimulus(plan);
  const stimuli = [];
  if (index === 0) stimuli.push(planStimulus);
  if (index === templates.findIndex(isChangeTemplate)) stimuli.push(changesStimulus);

  return {
    type: template.type,
    templateId: template.id,
    stimuli,
    restoreStimuli: isChangeTemplate(template) ? [planStimulus, changesStimulus] : [planStimulus],
    ...getElement(contents, index),
  };
}
