import type { Level } from '../../constants/games';
import { createRandomSource, sampleElement, sampleElements, type RandomSource } from '../random';
import type { PracticeTarget, QuestionContext } from '../types';
import { QUESTION_TYPES } from './questionTypes';
import type { PlanTemplate } from './types';

const QUESTIONS_PER_PLAN = 5;
const CHANGE_QUESTIONS_PER_PLAN = 2;

interface RoundTemplate extends PlanTemplate {
  type: (typeof QUESTION_TYPES)[number]['id'];
}

/** The questions about one plan. */
interface Round {
  randomSource: RandomSource;
  /** From the plan's first question to the current one, inclusive. */
  templates: readonly RoundTemplate[];
}

const TEMPLATES: readonly RoundTemplate[] = QUESTION_TYPES.flatMap(({ id, templates }) =>
  templates.map((template) => ({ ...template, type: id })),
);

export function isChangeTemplate({ type }: RoundTemplate): boolean {
  return type === 'change';
}

function listLevelTemplates(level: Level): RoundTemplate[] {
  return TEMPLATES.filter((template) => template.levels.includes(level));
}

/** One sequence template, one priority template, one more of either, and the change templates. */
function sampleTemplates(randomSource: RandomSource, level: Level): RoundTemplate[] {
  const templates = listLevelTemplates(level);
  const filterByType = (type: RoundTemplate['type']) =>
    templates.filter((template) => template.type === type);
  const selectedTemplates = [
    sampleElement(randomSource, filterByType('sequence')),
    sampleElement(randomSource, filterByType('priority')),
    ...sampleElements(randomSource, filterByType('change'), CHANGE_QUESTIONS_PER_PLAN),
  ];
  const unusedTemplates = templates.filter(
    (template) => !isChangeTemplate(template) && !selectedTemplates.includes(template),
  );
  selectedTemplates.push(sampleElement(randomSource, unusedTemplates));
  return templates.filter((template) => selectedTemplates.includes(template));
}

function selectStandardRound({ seed, level, items }: QuestionContext): Round {
  const planIndex = Math.floor(items.length / QUESTIONS_PER_PLAN);
  const answeredCount = items.length % QUESTIONS_PER_PLAN;
  const randomSource = createRandomSource(seed, 'plan', planIndex);
  return {
    randomSource,
    templates: sampleTemplates(randomSource, level).slice(0, answeredCount + 1),
  };
}

function getTemplate(level: Level, templateId: string): RoundTemplate {
  const template = listLevelTemplates(level).find(({ id }) => id === templateId);
  if (!template) {
    throw new RangeError(`templateId must be a template of level ${level}, received ${templateId}`);
  }
  return template;
}

function canSharePlan(templates: readonly RoundTemplate[], nextTemplate: RoundTemplate): boolean {
  if (templates.length === QUESTIONS_PER_PLAN || templates.includes(nextTemplate)) return false;
  // Once the changes are shown, a question about the original plan is ambiguous.
  return isChangeTemplate(nextTemplate) || !templates.some(isChangeTemplate);
}

function selectPracticeRound(
  { seed, level, items }: QuestionContext,
  practiceTargets: readonly PracticeTarget[],
): Round {
  let planIndex = 0;
  let templates: RoundTemplate[] = [];
  for (const { templateId } of practiceTargets.slice(0, items.length + 1)) {
    const template = getTemplate(level, templateId);
    if (!canSharePlan(templates, template)) {
      planIndex += 1;
      templates = [];
    }
    templates.push(template);
  }
  return { randomSource: createRandomSource(seed, 'practicePlan', planIndex), templates };
}

export function selectRound(context: QuestionContext): Round {
  return context.practiceTargets
    ? selectPracticeRound(context, context.practiceTargets)
    : selectStandardRound(context);
}
