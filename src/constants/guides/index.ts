import type { GameId } from '../games';
import type { Lesson } from './lesson';
import { MAGNITUDE_LESSONS } from './magnitude';
import { PROBABILITY_LESSONS } from './probability';

export const GUIDE_LESSONS: Partial<Record<GameId, readonly Lesson[]>> = {
  probability: PROBABILITY_LESSONS,
  magnitude: MAGNITUDE_LESSONS,
};

export function findLesson(gameId: GameId, questionType: string): Lesson | undefined {
  return GUIDE_LESSONS[gameId]?.find((lesson) => lesson.questionType === questionType);
}
