import { getElement } from '../../utils/arrays';
import { hasReachedQuestionCount } from '../options';
import { buildSignature } from '../templates';
import type { Question, QuestionContext } from '../types';
import { expandToWholePlan } from './figures';
import { selectPracticeRound } from './practiceRounds';
import { selectStandardRound } from './standardRounds';
import { createChangesStimulus, createPlanStimulus } from './stimuli';

export function generatePlanQuestion(context: QuestionContext): Question | null {
  if (hasReachedQuestionCount(context)) return null;

  const { round, index } = context.practiceTargets
    ? selectPracticeRound(context, context.practiceTargets)
    : selectStandardRound(context);
  const { type, template, parameters } = getElement(round, index);
  const hasChanged = type === 'change';

  const content = template.buildContent(parameters);
  if (index === round.length - 1 && content.figure?.kind === 'timeline') {
    content.figure = expandToWholePlan(content.figure, parameters.plan, hasChanged);
  }

  const planStimulus = createPlanStimulus(parameters.plan);
  const changesStimulus = createChangesStimulus(parameters.plan);
  const stimuli = [];
  if (index === 0) stimuli.push(planStimulus);
  if (hasChanged && round[index - 1]?.type !== 'change') stimuli.push(changesStimulus);

  return {
    type,
    templateId: template.id,
    signature: buildSignature(template.id, parameters),
    stimuli,
    restoreStimuli: hasChanged ? [planStimulus, changesStimulus] : [planStimulus],
    ...content,
  };
}
