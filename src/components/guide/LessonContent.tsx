import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import type { Lesson } from '../../games/lesson';
import { usePanelContentWidth } from '../../hooks/useContentWidth';
import { FigureView } from '../figures/FigureView';
import { DataTable } from '../ui/DataTable';
import { MathText } from '../ui/MathText';
import { Overline } from '../ui/Overline';
import { Panel } from '../ui/Panel';
import { StepList } from '../ui/StepList';
import { LessonMarkdown } from './LessonMarkdown';

export function LessonContent({ lesson }: { lesson: Lesson }) {
  const figureWidth = usePanelContentWidth();
  const { prompt, table, figure, steps } = useMemo(() => lesson.buildExample(), [lesson]);
  return (
    <View style={styles.content}>
      <LessonMarkdown markdown={lesson.ideaMarkdown} />
      <Panel style={styles.example}>
        <Overline role="heading">Worked example</Overline>
        <MathText variant="button">{prompt}</MathText>
        {table && <DataTable table={table} />}
        {figure && <FigureView figure={figure} width={figureWidth} />}
        <StepList steps={steps} />
      </Panel>
      <LessonMarkdown markdown={lesson.reasonMarkdown} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
  example: { gap: SPACE.md },
});
