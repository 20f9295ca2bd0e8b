import { getElement } from '../utils/arrays';
import { hasReachedQuestionCount } from './options';
import { createRandomSource, sampleElement, shuffleElements } from './random';
import {
  buildSignature,
  listLevelTypes,
  type QuestionTemplate,
  type QuestionType,
  type TemplateContext,
} from './templates';
import type { Question, QuestionContext } from './types';

export const REPEAT_WINDOW_SIZE = 20;
const MAX_DRAW_COUNT = 200;

interface Variant {
  template: QuestionTemplate;
  parameters: object;
  signature: string;
  /** The last index of `signature` among the used signatures; -1 if it is unused. */
  lastUseIndex: number;
}

/** Each cycle of questions is one permutation of the types. */
function selectCycleType(types: readonly QuestionType[], { seed, items }: QuestionContext) {
  const cycleIndex = Math.floor(items.length / types.length);
  const typeOrder = shuffleElements(createRandomSource(seed, 'types', cycleIndex), types);
  return getElement(typeOrder, items.length % types.length);
}

function getTemplateType(types: readonly QuestionType[], templateId: string): QuestionType {
  const type = types.find(({ templates }) => templates.some(({ id }) => id === templateId));
  if (!type)
    throw new RangeError(`templateId must be offered at the level, received ${templateId}`);
  return type;
}

/** Least recent first. */
function listUsedSignatures({ items, excludedSignatures = [] }: QuestionContext) {
  return [...excludedSignatures, ...items.slice(-REPEAT_WINDOW_SIZE).map((item) => item.signature)];
}

/** Draws an unused variant of `templates`, or the least recently used one if no draw is unused. */
function sampleVariant(
  templates: readonly QuestionTemplate[],
  context: TemplateContext,
  usedSignatures: readonly (string | undefined)[],
): Variant {
  function sampleCandidate(): Variant {
    const template = sampleElement(context.randomSource, templates);
    const parameters = template.sampleParameters(context);
    const signature = buildSignature(template.id, parameters);
    return { template, parameters, signature, lastUseIndex: usedSignatures.lastIndexOf(signature) };
  }

  let variant = sampleCandidate();
  for (let drawCount = 1; variant.lastUseIndex >= 0 && drawCount < MAX_DRAW_COUNT; drawCount++) {
    const candidate = sampleCandidate();
    if (candidate.lastUseIndex < variant.lastUseIndex) variant = candidate;
  }
  return variant;
}

/** Falls back to the rest of `type` when the template `templateId` has no unused variant. */
function samplePracticeVariant(
  type: QuestionType,
  templateId: string,
  sampleFrom: (templates: readonly QuestionTemplate[]) => Variant,
): Variant {
  const variant = sampleFrom(type.templates.filter(({ id }) => id === templateId));
  return variant.lastUseIndex < 0 ? variant : sampleFrom(type.templates);
}

export function generateTemplateQuestion(
  questionTypes: readonly QuestionType[],
  context: QuestionContext,
): Question | null {
  if (hasReachedQuestionCount(context)) return null;

  const { seed, level, options, items, practiceTargets } = context;
  const randomSource = createRandomSource(seed, 'question', items.length);
  const usedSignatures = listUsedSignatures(context);
  const sampleFrom = (templates: readonly QuestionTemplate[]) =>
    sampleVariant(templates, { randomSource, level, options }, usedSignatures);

  const levelTypes = listLevelTypes(questionTypes, level);
  const target = practiceTargets?.[items.length];
  const type = target
    ? getTemplateType(levelTypes, target.templateId)
    : selectCycleType(levelTypes, context);
  const { template, parameters, signature } = target
    ? samplePracticeVariant(type, target.templateId, sampleFrom)
    : sampleFrom(type.templates);

  return {
    type: type.id,
    templateId: template.id,
    lessonId: template.lessonId,
    signature,
    stimuli: [],
    ...template.buildContent(parameters),
  };
}
