import { findLesson } from '../../games/guides';
import { useSessionState } from '../../hooks/useStores';
import { LessonSheet } from '../guide/LessonSheet';
import { CalculatorSheet } from './CalculatorSheet';
import type { Tool } from './ToolButtons';

export function ToolSheet({ tool, onClose }: { tool: Tool; onClose(): void }) {
  const supportFormula = useSessionState(({ question }) => question.supportFormula);
  const lesson = useSessionState(({ session, question }) =>
    findLesson(session.gameId, question.lessonId),
  );

  switch (tool) {
    case 'calculator':
      return <CalculatorSheet onClose={onClose} />;
    case 'support':
      return <CalculatorSheet formula={supportFormula} onClose={onClose} />;
    case 'guide':
      return lesson && <LessonSheet lesson={lesson} onClose={onClose} />;
  }
}
