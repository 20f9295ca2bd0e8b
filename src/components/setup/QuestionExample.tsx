import { useState } from 'react';
import { View } from 'react-native';

import { formatCorrectAnswer } from '../../games/answerFormat';
import { GUIDE_LESSONS } from '../../games/guides';
import { buildPlanningExample } from '../../games/tutorials/planning';
import type { Condition, QuestionContent } from '../../games/types';
import { usePanelContentWidth } from '../../hooks/useContentWidth';
import { getElement } from '../../utils/arrays';
import { FigureView } from '../figures/FigureView';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';

function QuestionExample({ buildContent }: { buildContent(): QuestionContent }) {
  const figureWidth = usePanelContentWidth();
  const [content] = useState(buildContent);
  return (
    <View style={layoutStyles.stack}>
      <MathText>{`Example: ${content.prompt}`}</MathText>
      {content.figure && <FigureView figure={content.figure} width={figureWidth} />}
      <MathText variant="label" color="accent">
        {`Answer: ${formatCorrectAnswer(content)}`}
      </MathText>
    </View>
  );
}

/** `condition.gameId` must have a guide. */
export function FirstLessonExample({ condition }: { condition: Condition }) {
  const lesson = getElement(GUIDE_LESSONS[condition.gameId] ?? [], 0);
  return <QuestionExample buildContent={lesson.buildExample} />;
}

export function PlanningExample() {
  return <QuestionExample buildContent={buildPlanningExample} />;
}
