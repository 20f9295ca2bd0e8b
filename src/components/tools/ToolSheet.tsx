import { findLesson } from '../../constants/guides';
import { useSessionState } from '../../hooks/useStores';
import { LessonMarkdown } from '../guide/LessonMarkdown';
import { Sheet } from '../ui/Sheet';
import { CalculatorSheet } from './CalculatorSheet';
import type { Tool } from './ToolButtons';

export function ToolSheet({ tool, onClose }: { tool: Tool; onClose(): void }) {
  const supportFormula = useSessionState(({ question }) => question.supportFormula);
  const lesson = useSessionState(({ session, question }) =>
    findLesson(session.gameId, question.type),
  );

  switch (tool) {
    case 'calculator':
      return <CalculatorSheet onClose={onClose} />;
    case 'support':
      return <CalculatorSheet formula={supportFormula} onClose={onClose} />;
    case 'guide':
      return (
        lesson && (
          <Sheet title={lesson.title} isFullHeight onClose={onClose}>
            <LessonMarkdown markdown={lesson.markdown} />
          </Sheet>
        )
      );
  }
}
