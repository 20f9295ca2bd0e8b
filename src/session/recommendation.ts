// The rules of Home's "Up next" card. Each `today` comes from `getLocalDate`.
import { GAME_IDS, type GameId } from '../constants/games';
import { addDaysToDate, getLocalDate } from '../utils/isoDates';
import { parseConditionKey } from './condition';
import { selectLatestSummary } from './conditionSummaries';
import { suggestLevel } from './levelSuggestion';
import type { ConditionSummaries } from './records';
import { listScheduledPractices, type ScheduledPractice } from './skillPractice';
import type { GameLevel, SkillStates } from './skillStates';

export type Recommendation =
  | ({ kind: 'scheduledPractice' } & ScheduledPractice)
  | ({ kind: 'nextLevel' } & GameLevel)
  | { kind: 'unplayedGame'; gameId: GameId }
  | { kind: 'leastRecentGame'; gameId: GameId; lastPlayedAt: string };

function recommendPractice(skillStates: SkillStates, today: string): Recommendation | undefined {
  const [practice] = listScheduledPractices(skillStates, today);
  return practice && { kind: 'scheduledPractice', ...practice };
}

function recommendLevel(summaries: ConditionSummaries, today: string): Recommendation | undefined {
  const [latestEntry] = Object.entries(summaries).sort(
    ([, first], [, second]) => second.lastStandardOrder - first.lastStandardOrder,
  );
  if (!latestEntry) return undefined;

  const [conditionKey, { lastStandardAt, recentResults }] = latestEntry;
  const yesterday = addDaysToDate(today, -1);
  if (!lastStandardAt || getLocalDate(new Date(lastStandardAt)) < yesterday) return undefined;

  const condition = parseConditionKey(conditionKey);
  const level = suggestLevel(condition, recentResults);
  if (level === undefined || level < condition.level) return undefined;
  return { kind: 'nextLevel', gameId: condition.gameId, level };
}

function recommendGame(summaries: ConditionSummaries, today: string): Recommendation | undefined {
  let oldest;
  for (const gameId of GAME_IDS) {
    const summary = selectLatestSummary(summaries, gameId);
    if (!summary) return { kind: 'unplayedGame', gameId };
    if (!oldest || summary.lastPlayOrder < oldest.lastPlayOrder) oldest = { gameId, ...summary };
  }
  if (!oldest || getLocalDate(new Date(oldest.lastPlayedAt)) === today) return undefined;
  return { kind: 'leastRecentGame', gameId: oldest.gameId, lastPlayedAt: oldest.lastPlayedAt };
}

/** Undefined before the first session, and if no rule applies. */
export function selectRecommendation(
  summaries: ConditionSummaries,
  skillStates: SkillStates,
  today: string,
): Recommendation | undefined {
  if (Object.keys(summaries).length === 0) return undefined;
  return (
    recommendPractice(skillStates, today) ??
    recommendLevel(summaries, today) ??
    recommendGame(summaries, today)
  );
}
