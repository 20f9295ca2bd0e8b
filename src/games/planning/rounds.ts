import type { Level } from '../../constants/games';
import { shuffleElements } from '../random';
import type { TemplateContext } from '../templates';
import { EMPTY_DISCLOSURE, mergeDisclosures } from './disclosure';
import { generatePlan } from './plan';
import { QUESTION_TYPES, type PlanTypeId } from './questionTypes';
import type { Disclosure, PlanContext, PlanParameters, PlanTemplate } from './types';

export const QUESTIONS_PER_PLAN = 5;
const MAX_DRAWS_PER_TEMPLATE = 4;

export interface TypedTemplate {
  type: PlanTypeId;
  template: PlanTemplate;
}

export interface RoundQuestion extends TypedTemplate {
  parameters: PlanParameters;
  /** Of this question and the earlier ones of its plan. */
  disclosure: Disclosure;
}

/** The questions about one plan, in order. */
export type Round = readonly RoundQuestion[];

/** The current question is `round[index]`. */
export interface RoundPosition {
  round: Round;
  index: number;
}

interface RoundRules {
  /** The templates to try for the question that follows `round`, in order. */
  listCandidates(round: Round): readonly TypedTemplate[];
  isAllowed(question: RoundQuestion, index: number): boolean;
}

export function listTypedTemplates(level: Level): TypedTemplate[] {
  return QUESTION_TYPES.flatMap(({ id, templates }) =>
    templates
      .filter(({ levels }) => levels.includes(level))
      .map((template) => ({ type: id, template })),
  );
}

function sampleQuestion(
  context: PlanContext,
  candidates: readonly TypedTemplate[],
  isAllowed: (question: RoundQuestion) => boolean,
): RoundQuestion | undefined {
  for (const { type, template } of candidates) {
    for (let drawCount = 0; drawCount < MAX_DRAWS_PER_TEMPLATE; drawCount++) {
      const parameters = template.sampleParameters(context);
      if (!parameters.presentation.isValid) continue;
      const disclosure = mergeDisclosures(context.disclosure, parameters.presentation.disclosure);
      const question = { type, template, parameters, disclosure };
      if (isAllowed(question)) return question;
    }
  }
  return undefined;
}

/** Draws a plan, and adds questions until no candidate gives a valid one. */
export function sampleRound(context: TemplateContext, rules: RoundRules): Round {
  const plan = generatePlan(context.randomSource, context.level);
  const round: RoundQuestion[] = [];
  let candidates = rules.listCandidates(round);
  while (candidates.length > 0) {
    const disclosure = round.at(-1)?.disclosure ?? EMPTY_DISCLOSURE;
    const fillerIds = shuffleElements(context.randomSource, plan.arrivalIds);
    const question = sampleQuestion(
      { ...context, plan, disclosure, fillerIds },
      candidates,
      (candidate) => rules.isAllowed(candidate, round.length),
    );
    if (!question) break;
    round.push(question);
    candidates = rules.listCandidates(round);
  }
  return round;
}
