import type { GameId } from '../constants/games';
import type { Lesson } from './lesson';
import { MAGNITUDE_LESSONS } from './magnitude/lessons';
import { PERCENTAGE_LESSONS } from './percentage/lessons';
import { PROBABILITY_LESSONS } from './probability/lessons';
import type { QuestionTemplate } from './templates';

/** In teaching order: no lesson uses what a later one teaches. */
export const GUIDE_LESSONS: Partial<Record<GameId, readonly Lesson[]>> = {
  percentage: PERCENTAGE_LESSONS,
  probability: PROBABILITY_LESSONS,
  magnitude: MAGNITUDE_LESSONS,
};

export function findLesson(gameId: GameId, lessonId: string | undefined): Lesson | undefined {
  return GUIDE_LESSONS[gameId]?.find(({ id }) => id === lessonId);
}

/** The earliest lesson that teaches one of `templates`. */
export function findFirstLesson(
  gameId: GameId,
  templates: readonly QuestionTemplate[],
): Lesson | undefined {
  return GUIDE_LESSONS[gameId]?.find(({ id }) => templates.some(({ lessonId }) => lessonId === id));
}
