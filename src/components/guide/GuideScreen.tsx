import { useRef } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView, type Text } from 'react-native';

import type { Lesson } from '../../constants/guides/lesson';
import { SPACE } from '../../constants/theme';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { BackHeader } from '../ui/BackHeader';
import { Overline } from '../ui/Overline';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';
import { ThemedText } from '../ui/ThemedText';
import { LessonMarkdown } from './LessonMarkdown';

interface GuideScreenProps {
  title: string;
  lessons: readonly Lesson[];
  /** The question type whose lesson the guide opens at. */
  initialType: string | undefined;
}

export function GuideScreen({ title, lessons, initialType }: GuideScreenProps) {
  const { isLargeText } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  const initialTitleRef = useInitialFocus<Text>();

  function scrollToLesson(event: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({ y: event.nativeEvent.layout.y, animated: false });
  }

  return (
    <ScreenFrame header={<BackHeader title={title} />}>
      <ScrollBody ref={scrollRef}>
        {lessons.map((lesson, index) => {
          const isInitial = lesson.questionType === initialType;
          return (
            <View
              key={lesson.questionType}
              style={styles.lesson}
              onLayout={isInitial ? scrollToLesson : undefined}
            >
              <Overline color="accent">{`Lesson ${index + 1} of ${lessons.length}`}</Overline>
              <ThemedText
                ref={isInitial ? initialTitleRef : undefined}
                role="heading"
                variant={isLargeText ? 'heading' : 'title'}
              >
                {lesson.title}
              </ThemedText>
              <LessonMarkdown markdown={lesson.markdown} />
            </View>
          );
        })}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.lg },
});
