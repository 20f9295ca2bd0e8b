import { useEffect, useState } from 'react';

import { findLesson } from '../../games/guides';
import { describeMistake } from '../../games/mistakes';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useHaptics } from '../../hooks/useHaptics';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useSessionState } from '../../hooks/useStores';
import { getElement } from '../../utils/arrays';
import { toSpokenDigits } from '../../utils/speech';
import { FigureView } from '../figures/FigureView';
import { LessonSheet } from '../guide/LessonSheet';
import { ScrollBody } from '../ui/ScrollBody';
import { TextButton } from '../ui/TextButton';
import { FeedbackBody } from './FeedbackBody';
import { FeedbackPanel } from './FeedbackPanel';
import { Prompt } from './Prompt';

export function FeedbackView() {
  const contentWidth = useContentWidth();
  const triggerHaptic = useHaptics();
  const { answer, figure, lessonId } = useSessionState(({ question }) => question);
  const item = useSessionState(({ items }) => getElement(items, items.length - 1));
  const mistakeMessage = useSessionState(({ question, input }) => describeMistake(question, input));
  const lesson = useSessionState(({ session }) => findLesson(session.gameId, lessonId));
  const [isLessonOpen, setIsLessonOpen] = useState(false);

  const { isCorrect, correctAnswer, explanation } = item;
  const spokenAnswer = answer.kind === 'digits' ? toSpokenDigits(correctAnswer) : correctAnswer;
  const spokenVerdict = isCorrect ? 'Correct.' : `Incorrect. The answer is ${spokenAnswer}.`;
  useAnnouncement([spokenVerdict, mistakeMessage, explanation].join(' '));
  useEffect(() => triggerHaptic(isCorrect ? 'success' : 'failure'), [triggerHaptic, isCorrect]);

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
      heading={<Prompt isAnswered />}
      figure={figure && <FigureView figure={figure} width={contentWidth} />}
      panel={
        <FeedbackPanel
          item={item}
          mistakeMessage={mistakeMessage}
          lessonButton={
            lesson && <TextButton label="Lesson" onPress={() => setIsLessonOpen(true)} />
          }
        />
      }
    />
  );
}
