import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { Lesson } from '../../games/lesson';
import { useContentWidth } from '../../hooks/useContentWidth';
import { FigureView } from '../figures/FigureView';
import { DataTable } from '../ui/DataTable';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { Overline } from '../ui/Overline';
import { Panel } from '../ui/Panel';
import { StepList } from '../ui/StepList';
import { LessonMarkdown } from './LessonMarkdown';

export function LessonContent({ lesson }: { lesson: Lesson }) {
  const contentWidth = useContentWidth();
  const { prompt, table, figure, steps } = useMemo(() => lesson.buildExample(), [lesson]);
  return (
    <View style={styles.content}>
      <LessonMarkdown markdown={lesson.ideaMarkdown} />
      {figure && <FigureView figure={figure} width={contentWidth} />}
      <Panel style={layoutStyles.stack}>
        <Overline role="heading">Worked example</Overline>
        <MathText variant="button">{prompt}</MathText>
        {table && <DataTable table={table} />}
        <StepList steps={steps} />
      </Panel>
      <LessonMarkdown markdown={lesson.reasonMarkdown} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
});
