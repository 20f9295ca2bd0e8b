import { countMatches } from '../../utils/arrays';
import { createRandomSource, sampleUntil, shuffleElements } from '../random';
import type { QuestionContext } from '../types';
import { listFixedEvents, listMovedEvents } from './eventQueries';
import type { PlanTypeId } from './questionTypes';
import {
  listTypedTemplates,
  QUESTIONS_PER_PLAN,
  sampleRound,
  type Round,
  type RoundPosition,
  type RoundQuestion,
  type TypedTemplate,
} from './rounds';

const TYPES_BY_INDEX: readonly (readonly PlanTypeId[])[] = [
  ['sequence'],
  ['priority'],
  ['sequence', 'priority'],
  ['change'],
  ['change'],
];

/** These fit nearly every plan, so the others would rarely be drawn unless these were tried last. */
const FALLBACK_TEMPLATE_IDS = [
  'eventPriority',
  'comparePriority',
  'changedTime',
  'changeOffset',
  'gapAfterChange',
];

/**
 * True if a fact stays hidden for each later question: a priority for the third, and for each change
 * question the original start of a moved event or the start of a fixed one.
 */
function hasEnoughHiddenFacts(
  { parameters: { plan }, disclosure }: RoundQuestion,
  index: number,
): boolean {
  const laterTypes = TYPES_BY_INDEX.slice(index + 1).flat();
  const hasHiddenPriority = plan.events.some(({ id }) => !disclosure.priorityIds.includes(id));
  const hiddenTimeCount = countMatches([listMovedEvents(plan), listFixedEvents(plan)], (events) =>
    events.some(({ id }) => !disclosure.timeIds.includes(id)),
  );
  return (
    (hasHiddenPriority || !laterTypes.includes('priority')) &&
    hiddenTimeCount >= countMatches(laterTypes, (type) => type === 'change')
  );
}

/** Lower values are tried first. A template that only one level offers has precedence. */
function getPrecedence({ template }: TypedTemplate): number {
  if (template.levels.length === 1) return 0;
  return FALLBACK_TEMPLATE_IDS.includes(template.id) ? 2 : 1;
}

function generateRound({ seed, level, options }: QuestionContext, planIndex: number): Round {
  const randomSource = createRandomSource(seed, 'plan', planIndex);
  const templates = listTypedTemplates(level);

  function listCandidates(round: Round) {
    const types = TYPES_BY_INDEX[round.length] ?? [];
    const unusedTemplates = templates.filter(
      ({ type, template }) =>
        types.includes(type) && round.every((question) => question.template !== template),
    );
    return shuffleElements(randomSource, unusedTemplates).sort(
      (left, right) => getPrecedence(left) - getPrecedence(right),
    );
  }

  const rules = { listCandidates, isAllowed: hasEnoughHiddenFacts };
  return sampleUntil(
    () => sampleRound({ randomSource, level, options }, rules),
    ({ length }) => length === QUESTIONS_PER_PLAN,
  );
}

// A round is generated whole, so its later questions reuse it. No Planning option affects it.
let cachedRound: { key: string; round: Round } | undefined;

export function selectStandardRound(context: QuestionContext): RoundPosition {
  const { seed, level, items } = context;
  const planIndex = Math.floor(items.length / QUESTIONS_PER_PLAN);
  const key = `${seed}:${level}:${planIndex}`;
  if (cachedRound?.key !== key) cachedRound = { key, round: generateRound(context, planIndex) };
  return { round: cachedRound.round, index: items.length % QUESTIONS_PER_PLAN };
}
