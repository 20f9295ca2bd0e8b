// A skill is one template at one level. Its state is a function of its answers, in order of play.
import * as v from 'valibot';

import type { GameId } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import type { Item } from '../games/item';
import type { Condition } from '../games/types';
import { addDaysToDate, extractUtcDate } from '../utils/isoDates';
import { countSchema, dateSchema } from '../utils/valueSchemas';
import type { Session, SessionWithItems } from './records';

/** The days until a skill is due, by the number of scheduled answers passed since its last miss. */
const INTERVALS_DAYS = [1, 3, 7];
const MAX_INTERVAL_DAYS = Math.max(...INTERVALS_DAYS);

const skillStateSchema = v.variant('kind', [
  v.object({ kind: v.literal('correctOnce') }),
  v.object({
    kind: v.literal('scheduled'),
    dueDate: dateSchema,
    passCount: countSchema,
    /** The signature of the question last missed, so that it is not asked again. */
    missedSignature: v.optional(v.string()),
  }),
  v.object({ kind: v.literal('mastered') }),
]);
export type SkillState = v.InferOutput<typeof skillStateSchema>;

/** Keyed by `buildLevelKey`, then by template id. A skill that was never answered has no entry. */
export const skillStatesSchema = v.record(v.string(), v.record(v.string(), skillStateSchema));
export type SkillStates = Readonly<v.InferOutput<typeof skillStatesSchema>>;

export type GameLevel = Pick<Condition, 'gameId' | 'level'>;

export function buildLevelKey({ gameId, level }: GameLevel): string {
  return `${gameId}:${level}`;
}

/** False for the two memory games. */
export function hasSkills(gameId: GameId): boolean {
  return GAME_DEFINITIONS[gameId].questionTypes.length > 0;
}

export function affectsSkills({ gameId, mode }: Session): boolean {
  return mode !== 'replay' && hasSkills(gameId);
}

/**
 * The date since which a skill is due on `today`, or undefined if it is not due. Only a clock change
 * puts `dueDate` beyond the longest interval; it then counts as `today`.
 */
export function findDueSince(state: SkillState | undefined, today: string): string | undefined {
  if (state?.kind !== 'scheduled') return undefined;
  if (state.dueDate <= today) return state.dueDate;
  return state.dueDate > addDaysToDate(today, MAX_INTERVAL_DAYS) ? today : undefined;
}

function scheduleSkill(date: string, passCount: number, missedSignature?: string): SkillState {
  const intervalDays = INTERVALS_DAYS[passCount];
  if (intervalDays === undefined) return { kind: 'mastered' };
  const dueDate = addDaysToDate(date, intervalDays);
  return { kind: 'scheduled', dueDate, passCount, missedSignature };
}

function applyAnswer(state: SkillState | undefined, item: Item): SkillState {
  const date = item.localDate ?? extractUtcDate(item.answeredAt);
  if (!item.isCorrect) return scheduleSkill(date, 0, item.signature);
  if (!state) return { kind: 'correctOnce' };
  if (state.kind !== 'scheduled') return { kind: 'mastered' };
  if (!findDueSince(state, date)) return state;
  return scheduleSkill(date, state.passCount + 1, state.missedSignature);
}

/** `session` must follow, in order of play, the sessions of its level that `skillStates` covers. */
export function addToSkillStates(
  skillStates: SkillStates,
  { session, items }: SessionWithItems,
): SkillStates {
  if (!affectsSkills(session)) return skillStates;
  const levelKey = buildLevelKey(session);
  const states = { ...skillStates[levelKey] };
  for (const item of items) states[item.templateId] = applyAnswer(states[item.templateId], item);
  return { ...skillStates, [levelKey]: states };
}
