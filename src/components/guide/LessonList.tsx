import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import type { Lesson } from '../../games/lesson';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenMath } from '../../utils/speech';
import { CaretRightIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { RowPanel } from '../ui/Panel';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

interface LessonListProps {
  lessons: readonly Lesson[];
  onSelect(lessonId: string): void;
}

export function LessonList({ lessons, onSelect }: LessonListProps) {
  const { isLargeText } = useTheme();
  return (
    <ScrollBody>
      <Section title={`${lessons.length} short lessons`}>
        <RowPanel>
          {lessons.map(({ id, title, summary }, index) => (
            <Touchable
              key={id}
              aria-label={toSpokenMath(`Lesson ${index + 1}: ${title}. ${summary}`)}
              style={layoutStyles.row}
              onPress={() => onSelect(id)}
            >
              {!isLargeText && (
                <ThemedText variant="label" color="accent" isTabular style={styles.number}>
                  {index + 1}
                </ThemedText>
              )}
              <View style={layoutStyles.fill}>
                <MathText variant="label">{title}</MathText>
                <MathText variant="caption" color="textSecondary">
                  {summary}
                </MathText>
              </View>
              {!isLargeText && (
                <ThemedIcon icon={CaretRightIcon} size={SIZE.iconSmall} color="textSecondary" />
              )}
            </Touchable>
          ))}
        </RowPanel>
      </Section>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: SPACE.xl },
});
