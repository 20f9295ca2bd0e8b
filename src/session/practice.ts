import { LEVELS, type Level } from '../constants/games';
import { GAME_DEFINITIONS } from '../games/definitions';
import type { Item } from '../games/item';
import { REPEAT_WINDOW_SIZE } from '../games/templateQuestions';
import { listLevelTypes, listTemplates, type QuestionTemplate } from '../games/templates';
import type { Condition } from '../games/types';
import { createRange, getElement } from '../utils/arrays';
import type { SessionWithItems } from './records';
import type { SessionRequest } from './requests';

const MAX_PRACTICE_QUESTION_COUNT = 20;
export const LESSON_QUESTION_COUNT = 3;

function listOfferedTemplates({ gameId, level }: Condition): QuestionTemplate[] {
  return listTemplates(listLevelTypes(GAME_DEFINITIONS[gameId].questionTypes, level));
}

/** Asks `questionCount` questions, cycling through `templateIds`. */
export function createPracticeRequest(
  condition: Condition,
  templateIds: readonly string[],
  questionCount = templateIds.length,
): SessionRequest {
  const practiceTargets = createRange(0, questionCount - 1).map((index) => ({
    templateId: getElement(templateIds, index % templateIds.length),
  }));
  return { condition, mode: 'practice', practiceTargets };
}

/** Omits a miss whose template is no longer offered at the session's level. */
export function listPracticeMisses({ session, items }: SessionWithItems): Item[] {
  const offeredIds = listOfferedTemplates(session).map(({ id }) => id);
  return items
    .filter((item) => !item.isCorrect && offeredIds.includes(item.templateId))
    .slice(0, MAX_PRACTICE_QUESTION_COUNT);
}

/** One question per miss. It repeats neither the misses nor the session's last questions. */
export function createMissPracticeRequest(record: SessionWithItems): SessionRequest {
  const misses = listPracticeMisses(record);
  const firstRecentIndex = record.items.length - REPEAT_WINDOW_SIZE;
  // Practice stays within the missed types, so other signatures would only enlarge its record.
  const excludedSignatures = record.items
    .filter((item, index) => index >= firstRecentIndex || misses.includes(item))
    .filter((item) => misses.some((miss) => miss.type === item.type))
    .flatMap((item) => item.signature ?? []);
  const templateIds = misses.map((miss) => miss.templateId);
  return { ...createPracticeRequest(record.session, templateIds), excludedSignatures };
}

/** Uses the level nearest to `condition.level` that has the lesson's templates; the lower on a tie. */
export function createLessonPracticeRequest(
  condition: Condition,
  lessonId: string,
): SessionRequest {
  const listTemplateIds = (level: Level) =>
    listOfferedTemplates({ ...condition, level })
      .filter((template) => template.lessonId === lessonId)
      .map(({ id }) => id);
  const getDistance = (level: Level) => Math.abs(level - condition.level);
  const lessonLevels = LEVELS.filter((level) => listTemplateIds(level).length > 0).sort(
    (first, second) => getDistance(first) - getDistance(second) || first - second,
  );
  const level = getElement(lessonLevels, 0);
  return createPracticeRequest(
    { ...condition, level },
    listTemplateIds(level),
    LESSON_QUESTION_COUNT,
  );
}
