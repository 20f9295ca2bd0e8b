import type { Lesson } from '../../games/lesson';
import { Sheet } from '../ui/Sheet';
import { LessonContent } from './LessonContent';

export function LessonSheet({ lesson, onClose }: { lesson: Lesson; onClose(): void }) {
  return (
    <Sheet title={lesson.title} isFullHeight onClose={onClose}>
      <LessonContent lesson={lesson} />
    </Sheet>
  );
}
