import { router } from 'expo-router';

import { GAME_METADATA, type GameId, type Level } from '../../constants/games';
import type { Lesson } from '../../games/lesson';
import { useLastPlayedCondition } from '../../hooks/useLastPlayedCondition';
import { BackHeader } from '../ui/BackHeader';
import { ScreenFrame } from '../ui/ScreenFrame';
import { LessonList } from './LessonList';
import { LessonPage } from './LessonPage';

interface GuideScreenProps {
  gameId: GameId;
  lessons: readonly Lesson[];
  /** The list of lessons shows unless a lesson has this id. */
  lessonId: string | undefined;
  /** The level for practice. Defaults to the level last played. */
  level: Level | undefined;
}

/** Adds no route, so Back leaves the guide from any lesson. */
function openLesson(lessonId: string | undefined) {
  router.setParams({ lesson: lessonId });
}

export function GuideScreen({ gameId, lessons, lessonId, level }: GuideScreenProps) {
  const lastCondition = useLastPlayedCondition(gameId);
  const lesson = lessons.find(({ id }) => id === lessonId);

  return (
    <ScreenFrame header={<BackHeader title={`${GAME_METADATA[gameId].name} guide`} />}>
      {lesson ? (
        <LessonPage
          key={lesson.id}
          lesson={lesson}
          lessons={lessons}
          condition={{ ...lastCondition, level: level ?? lastCondition.level }}
          onSelect={openLesson}
        />
      ) : (
        <LessonList lessons={lessons} onSelect={openLesson} />
      )}
    </ScreenFrame>
  );
}
