import type { Level } from '../constants/games';
import { getElement } from '../utils/arrays';
import { hasReachedQuestionCount } from './options';
import { buildQuestionSignature } from './questionSignature';
import {
  createRandomSource,
  sampleElement,
  sampleUntil,
  shuffleElements,
  type RandomSource,
} from './random';
import type { GameOptions, Question, QuestionContent, QuestionContext } from './types';

const REPEAT_WINDOW_SIZE = 20;
const MAX_REDRAW_COUNT = 100;

export interface TemplateContext {
  randomSource: RandomSource;
  level: Level;
  options: GameOptions;
}

export interface QuestionTemplate {
  id: string;
  levels: readonly Level[];
  /** Set by `expandByCorrectChoice`. */
  correctChoice?: string;
  generateContent(context: TemplateContext): QuestionContent;
}

export interface QuestionType {
  id: string;
  label: string;
  templates: readonly QuestionTemplate[];
}

interface FixedChoiceTemplate<Choice extends string> {
  id: string;
  levels: readonly Level[];
  /** The choices that this template can make the correct one. */
  correctChoices: readonly Choice[];
  generateContent(context: TemplateContext, correctChoice: Choice): QuestionContent;
}

/**
 * For a type whose buttons never change: lists each template once per correct choice, so that the
 * correct choice is drawn uniformly before the template.
 */
export function expandByCorrectChoice<Choice extends string>(
  templates: readonly FixedChoiceTemplate<Choice>[],
): QuestionTemplate[] {
  return templates.flatMap(({ id, levels, correctChoices, generateContent }) =>
    correctChoices.map((correctChoice) => ({
      id,
      levels,
      correctChoice,
      generateContent: (context: TemplateContext) => generateContent(context, correctChoice),
    })),
  );
}

/** Returns the next question's type, with only the templates that the question may use. */
function selectQuestionType(
  questionTypes: readonly QuestionType[],
  { seed, level, items, practiceTargets }: QuestionContext,
): QuestionType {
  const practiceTarget = practiceTargets?.[items.length];
  const isEligible = ({ id, levels }: QuestionTemplate) =>
    levels.includes(level) && (!practiceTarget || id === practiceTarget.templateId);
  const eligibleTypes = questionTypes
    .map((type) => ({ ...type, templates: type.templates.filter(isEligible) }))
    .filter((type) => type.templates.length > 0);

  // Each cycle of questions is one permutation of the types.
  const cycleIndex = Math.floor(items.length / eligibleTypes.length);
  const typeOrder = shuffleElements(createRandomSource(seed, 'types', cycleIndex), eligibleTypes);
  return getElement(typeOrder, items.length % eligibleTypes.length);
}

function sampleQuestion({ id, templates }: QuestionType, context: TemplateContext): Question {
  const correctChoices = [...new Set(templates.map((template) => template.correctChoice))];
  const correctChoice = sampleElement(context.randomSource, correctChoices);
  const template = sampleElement(
    context.randomSource,
    templates.filter((candidate) => candidate.correctChoice === correctChoice),
  );
  return { type: id, templateId: template.id, stimuli: [], ...template.generateContent(context) };
}

export function generateTemplateQuestion(
  questionTypes: readonly QuestionType[],
  context: QuestionContext,
): Question | null {
  const { seed, level, options, items, practiceTargets = [] } = context;
  if (hasReachedQuestionCount(context)) return null;

  const questionType = selectQuestionType(questionTypes, context);
  const randomSource = createRandomSource(seed, 'question', items.length);
  const sampleCandidate = () => sampleQuestion(questionType, { randomSource, level, options });
  const usedSignatures = new Set([
    ...items.slice(-REPEAT_WINDOW_SIZE).map(buildQuestionSignature),
    ...practiceTargets.map((target) => target.signature),
  ]);

  for (let redrawCount = 0; redrawCount < MAX_REDRAW_COUNT; redrawCount++) {
    const question = sampleCandidate();
    if (!usedSignatures.has(buildQuestionSignature(question))) return question;
  }
  // Practice can exhaust a template that has few variants; only the missed numbers stay excluded.
  const missedSignature = practiceTargets[items.length]?.signature;
  return sampleUntil(
    sampleCandidate,
    (question) => buildQuestionSignature(question) !== missedSignature,
  );
}
