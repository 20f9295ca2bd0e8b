import { GAME_IDS, LEVELS } from '../constants/games';
import type { Condition, GameOptions } from '../games/types';
import { createPracticeRequest } from './practice';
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

/** Cycles through `skills`, and excludes the question that each one last missed. */
function createSkillsRequest(
  condition: Condition,
  skills: readonly Skill[],
  questionCount: number,
): SessionRequest {
  const templateIds = skills.map(({ templateId }) => templateId);
  const excludedSignatures = skills.flatMap(({ state }) =>
    state?.kind === 'scheduled' ? (state.missedSignature ?? []) : [],
  );
  return { ...createPracticeRequest(condition, templateIds, questionCount), excludedSignatures };
}

/** One question per due skill. */
export function createScheduledPracticeRequest(
  { gameId, level, skills }: ScheduledPractice,
  options: GameOptions,
): SessionRequest {
  return createSkillsRequest({ gameId, level, options }, skills, skills.length);
}

/** Ten questions of one type. Null if `condition.level` does not offer the type. */
export function createTypePracticeRequest(
  skillStates: SkillStates,
  condition: Condition,
  typeId: string,
): SessionRequest | null {
  const typeSkills = listTypeSkills(skillStates, condition, typeId);
  const skills = TYPE_PRACTICE_ORDER.flatMap((status) =>
    typeSkills.filter((skill) => skill.status === status),
  );
  return skills.length > 0 ? createSkillsRequest(condition, skills, QUESTION_COUNT) : null;
}
