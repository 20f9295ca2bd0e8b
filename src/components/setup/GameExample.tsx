import { useState, type ComponentType } from 'react';
import { View } from 'react-native';

import type { GameId } from '../../constants/games';
import { formatCorrectAnswer } from '../../games/answerFormat';
import { GUIDE_LESSONS } from '../../games/guides';
import { buildPlanningExample } from '../../games/tutorials/planning';
import type { Condition, QuestionContent } from '../../games/types';
import { usePanelContentWidth } from '../../hooks/useContentWidth';
import { getElement } from '../../utils/arrays';
import { SpanExample } from '../digitSpan/SpanExample';
import { FigureView } from '../figures/FigureView';
import { MatchExample } from '../nback/MatchExample';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';

interface GameExampleProps {
  condition: Condition;
}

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

function FirstLessonExample({ condition }: GameExampleProps) {
  const lesson = getElement(GUIDE_LESSONS[condition.gameId] ?? [], 0);
  return <QuestionExample buildContent={lesson.buildExample} />;
}

function PlanningExample() {
  return <QuestionExample buildContent={buildPlanningExample} />;
}

const EXAMPLES: Record<GameId, ComponentType<GameExampleProps>> = {
  digitSpan: SpanExample,
  nback: MatchExample,
  percentage: FirstLessonExample,
  planning: PlanningExample,
  probability: FirstLessonExample,
  magnitude: FirstLessonExample,
};

export function GameExample({ condition }: GameExampleProps) {
  const Example = EXAMPLES[condition.gameId];
  return <Example condition={condition} />;
}
