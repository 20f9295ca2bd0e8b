import { StyleSheet, View, type Text } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { Lesson } from '../../games/lesson';
import type { Condition } from '../../games/types';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useStartSession } from '../../hooks/useStartSession';
import { useTheme } from '../../hooks/useTheme';
import { createLessonPracticeRequest, LESSON_QUESTION_COUNT } from '../../session/practice';
import { ActionButton } from '../ui/ActionButton';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { Overline } from '../ui/Overline';
import { ScrollBody } from '../ui/ScrollBody';
import { LessonContent } from './LessonContent';

interface LessonPageProps {
  lesson: Lesson;
  lessons: readonly Lesson[];
  /** The condition that practice starts from. */
  condition: Condition;
  /** An undefined `lessonId` selects the list of lessons. */
  onSelect(lessonId: string | undefined): void;
}

export function LessonPage({ lesson, lessons, condition, onSelect }: LessonPageProps) {
  const { isLargeText } = useTheme();
  const startSession = useStartSession();
  const titleRef = useInitialFocus<Text>();
  const index = lessons.indexOf(lesson);
  const nextLesson = lessons[index + 1];
  const linkProps = {
    variant: 'secondary',
    isSmall: true,
    style: !isLargeText && layoutStyles.fill,
  } as const;

  const footer = (
    <>
      <ActionButton
        label={`Try ${LESSON_QUESTION_COUNT} questions`}
        onPress={() => startSession(createLessonPracticeRequest(condition, lesson.id))}
      />
      <View style={isLargeText ? layoutStyles.stack : layoutStyles.row}>
        <ActionButton label="All lessons" onPress={() => onSelect(undefined)} {...linkProps} />
        {nextLesson && (
          <ActionButton
            label="Next lesson"
            onPress={() => onSelect(nextLesson.id)}
            {...linkProps}
          />
        )}
      </View>
    </>
  );
  return (
    <ScrollBody isFooterTall footer={footer}>
      <View style={styles.heading}>
        <Overline color="accent">{`Lesson ${index + 1} of ${lessons.length}`}</Overline>
        <MathText ref={titleRef} role="heading" variant={isLargeText ? 'heading' : 'title'}>
          {lesson.title}
        </MathText>
      </View>
      <LessonContent lesson={lesson} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACE.xs, marginBottom: -SPACE.sm },
});
