import type { Level } from '../../constants/games';
import { createRandomSource, sampleUntil } from '../random';
import { buildSignature, type TemplateContext } from '../templates';
import type { PracticeTarget, QuestionContext } from '../types';
import {
  listTypedTemplates,
  QUESTIONS_PER_PLAN,
  sampleRound,
  type Round,
  type RoundPosition,
  type RoundQuestion,
  type TypedTemplate,
} from './rounds';

function getTypedTemplate(level: Level, templateId: string): TypedTemplate {
  const match = listTypedTemplates(level).find(({ template }) => template.id === templateId);
  if (!match) {
    throw new RangeError(`templateId must be a template of level ${level}, received ${templateId}`);
  }
  return match;
}

/** One plan for as many of the leading `targets` as can share it, and at least one. */
function samplePracticeRound(
  context: TemplateContext,
  targets: readonly TypedTemplate[],
  excludedSignatures: readonly string[],
): Round {
  function listCandidates(round: Round) {
    // Once the changes are shown, a question about the original plan is ambiguous.
    const hasChanged = round.at(-1)?.type === 'change';
    const target = targets[round.length];
    return target && (target.type === 'change' || !hasChanged) ? [target] : [];
  }
  const isAllowed = ({ template, parameters }: RoundQuestion) =>
    !excludedSignatures.includes(buildSignature(template.id, parameters));

  return sampleUntil(
    () => sampleRound(context, { listCandidates, isAllowed }),
    ({ length }) => length > 0,
  );
}

/** No plan spans two batches of targets, so a question regenerates only its own batch. */
export function selectPracticeRound(
  { seed, level, options, items, excludedSignatures = [] }: QuestionContext,
  practiceTargets: readonly PracticeTarget[],
): RoundPosition {
  let index = items.length % QUESTIONS_PER_PLAN;
  const batchStart = items.length - index;
  let targets = practiceTargets
    .slice(batchStart, batchStart + QUESTIONS_PER_PLAN)
    .map(({ templateId }) => getTypedTemplate(level, templateId));
  const context = {
    randomSource: createRandomSource(seed, 'practicePlan', batchStart),
    level,
    options,
  };

  let round = samplePracticeRound(context, targets, excludedSignatures);
  while (index >= round.length) {
    index -= round.length;
    targets = targets.slice(round.length);
    round = samplePracticeRound(context, targets, excludedSignatures);
  }
  return { round, index };
}
