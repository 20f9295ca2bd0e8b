import { GAME_IDS, LEVELS } from '../constants/games';
import type { PracticeOptions } from '../games/types';
import { createRange, getElement } from '../utils/arrays';
import { getDefaultCondition, parseConditionKey } from './condition';
import { selectLastPlayedConditionKey } from './conditionSummaries';
import type { ConditionSummaries } from './records';
import type { SessionRequest } from './requests';
import { listSkills, listTypeSkills, type Skill, type SkillStatus } from './skills';
import { findDueSince, type GameLevel, type SkillStates } from './skillStates';

const QUESTION_COUNT = 10;
const TYPE_PRACTICE_ORDER: readonly SkillStatus[] = ['learning', 'new', 'mastered'];

export interface ScheduledPractice extends GameLevel {
  /** From 1 to 10 due skills, the longest overdue first. */
  skills: readonly Skill[];
  /** The date since which the first of `skills` is due. */
  dueSince: string;
}

function compareDueSince(first: { dueSince: string }, second: { dueSince: string }): number {
  return Date.parse(first.dueSince) - Date.parse(second.dueSince);
}

/** `today` comes from `getLocalDate`. Undefined if no skill of the level is due. */
export function findScheduledPractice(
  skillStates: SkillStates,
  { gameId, level }: GameLevel,
  today: string,
): ScheduledPractice | undefined {
  const skills = listSkills(skillStates, { gameId, level })
    .flatMap((skill) => {
      const dueSince = findDueSince(skill.state, today);
      return dueSince ? { ...skill, dueSince } : [];
    })
    .sort(compareDueSince)
    .slice(0, QUESTION_COUNT);
  return skills[0] && { gameId, level, skills, dueSince: skills[0].dueSince };
}

/** One per level with a due skill, the longest overdue first; ties are in Home's order. */
export function listScheduledPractices(
  skillStates: SkillStates,
  today: string,
): ScheduledPractice[] {
  return GAME_IDS.flatMap((gameId) =>
    LEVELS.flatMap((level) => findScheduledPractice(skillStates, { gameId, level }, today) ?? []),
  ).sort(compareDueSince);
}

/** One question per element of `skills`, with the game's last-played options or its defaults. */
export function createSkillPracticeRequest(
  { gameId, level, skills }: GameLevel & { skills: readonly Skill[] },
  summaries: ConditionSummaries,
): SessionRequest & PracticeOptions {
  const conditionKey = selectLastPlayedConditionKey(summaries, gameId);
  const { options } = conditionKey ? parseConditionKey(conditionKey) : getDefaultCondition(gameId);
  const missedSignatures = skills.flatMap(({ state }) =>
    state?.kind === 'scheduled' ? (state.missedSignature ?? []) : [],
  );
  return {
    condition: { gameId, level, options },
    mode: 'practice',
    practiceTargets: skills.map(({ templateId }) => ({ templateId })),
    excludedSignatures: [...new Set(missedSignatures)],
  };
}

/** Cycles through the type's skills for 10 questions. Null if the level does not offer the type. */
export function createTypePracticeRequest(
  skillStates: SkillStates,
  { gameId, level, typeId }: GameLevel & { typeId: string },
  summaries: ConditionSummaries,
): SessionRequest | null {
  const typeSkills = listTypeSkills(skillStates, { gameId, level }, typeId);
  if (typeSkills.length === 0) return null;
  const orderedSkills = TYPE_PRACTICE_ORDER.flatMap((status) =>
    typeSkills.filter((skill) => skill.status === status),
  );
  const skills = createRange(0, QUESTION_COUNT - 1).map((index) =>
    getElement(orderedSkills, index % orderedSkills.length),
  );
  return createSkillPracticeRequest({ gameId, level, skills }, summaries);
}
