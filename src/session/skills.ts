import { LEVELS, type GameId } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import { listLevelTypes } from '../games/templates';
import { buildLevelKey, type GameLevel, type SkillState, type SkillStates } from './skillStates';

export type SkillStatus = 'new' | 'learning' | 'mastered';
export type SkillCounts = Record<SkillStatus | 'total', number>;

export interface Skill {
  typeId: string;
  templateId: string;
  status: SkillStatus;
  state: SkillState | undefined;
}

function getStatus(state: SkillState | undefined): SkillStatus {
  if (!state) return 'new';
  return state.kind === 'mastered' ? 'mastered' : 'learning';
}

/** One skill per template that the level offers now. Empty for a game without templates. */
export function listSkills(skillStates: SkillStates, gameLevel: GameLevel): Skill[] {
  const states = skillStates[buildLevelKey(gameLevel)];
  const { questionTypes } = GAME_DEFINITIONS[gameLevel.gameId];
  return listLevelTypes(questionTypes, gameLevel.level).flatMap(({ id: typeId, templates }) =>
    templates.map(({ id: templateId }) => {
      const state = states?.[templateId];
      return { typeId, templateId, state, status: getStatus(state) };
    }),
  );
}

export function listTypeSkills(skillStates: SkillStates, gameLevel: GameLevel, typeId: string) {
  return listSkills(skillStates, gameLevel).filter((skill) => skill.typeId === typeId);
}

function countSkills(skills: readonly Skill[]): SkillCounts {
  const counts = { new: 0, learning: 0, mastered: 0, total: skills.length };
  for (const { status } of skills) counts[status] += 1;
  return counts;
}

/** One entry per question type that the level offers. */
export function countSkillsByType(skillStates: SkillStates, gameLevel: GameLevel) {
  const { questionTypes } = GAME_DEFINITIONS[gameLevel.gameId];
  return listLevelTypes(questionTypes, gameLevel.level).map(({ id: typeId, label }) => ({
    typeId,
    label,
    counts: countSkills(listTypeSkills(skillStates, gameLevel, typeId)),
  }));
}

export function countSkillsByLevel(skillStates: SkillStates, gameId: GameId) {
  return LEVELS.map((level) => ({
    level,
    counts: countSkills(listSkills(skillStates, { gameId, level })),
  }));
}
