import { useState } from 'react';

import { findLesson } from '../../games/guides';
import { describeMistake } from '../../games/mistakes';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useSessionState } from '../../hooks/useStores';
import { useVerdictSignals } from '../../hooks/useVerdictSignals';
import { getLastElement } from '../../utils/arrays';
import { FigureView } from '../figures/FigureView';
import { LessonSheet } from '../guide/LessonSheet';
import { Explanation } from '../ui/Explanation';
import { ScrollBody } from '../ui/ScrollBody';
import { TextButton } from '../ui/TextButton';
import { FeedbackBody } from './FeedbackBody';
import { FeedbackPanel } from './FeedbackPanel';
import { Prompt } from './Prompt';

export function FeedbackView() {
  const contentWidth = useContentWidth();
  const { figure, steps, lessonId } = useSessionState(({ question }) => question);
  const item = useSessionState(({ items }) => getLastElement(items));
  const mistakeMessage = useSessionState(({ question, input }) => describeMistake(question, input));
  const lesson = useSessionState(({ session }) => findLesson(session.gameId, lessonId));
  const [isLessonOpen, setIsLessonOpen] = useState(false);
  // The steps replace the reason, the table and the mistake line.
  const [areStepsShown, setAreStepsShown] = useState(false);

  useVerdictSignals(item.isCorrect, item.correctAnswer, [mistakeMessage, item.explanation]);

  if (lesson && isLessonOpen) {
    return (
      <>
        <ScrollBody>
          <Prompt isAnswered />
        </ScrollBody>
        <LessonSheet lesson={lesson} onClose={() => setIsLessonOpen(false)} />
      </>
    );
  }
  return (
    <FeedbackBody
      heading={<Prompt isAnswered isTableHidden={areStepsShown} />}
      figure={figure && <FigureView figure={figure} width={contentWidth} />}
      panel={
        <FeedbackPanel item={item} mistakeMessage={areStepsShown ? undefined : mistakeMessage}>
          <Explanation
            reason={item.explanation}
            steps={steps}
            isExpanded={areStepsShown}
            onExpandedChange={setAreStepsShown}
            action={lesson && <TextButton label="Lesson" onPress={() => setIsLessonOpen(true)} />}
          />
        </FeedbackPanel>
      }
    />
  );
}
