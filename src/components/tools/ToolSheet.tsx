import { findLesson } from '../../constants/guides';
import { useSessionState } from '../../hooks/useStores';
import { LessonMarkdown } from '../guide/LessonMarkdown';
import { MathText } from '../ui/MathText';
import { Sheet } from '../ui/Sheet';
import { Calculator } from './Calculator';
import type { Tool } from './ToolButtons';

export function ToolSheet({ tool, onClose }: { tool: Tool; onClose(): void }) {
  const supportFormula = useSessionState(({ question }) => question.supportFormula ?? '');
  const lesson = useSessionState(({ session, question }) =>
    findLesson(session.gameId, question.type),
  );

  switch (tool) {
    case 'calculator':
      return (
        <Sheet title="Scratch calculator" onClose={onClose}>
          <Calculator />
        </Sheet>
      );
    case 'support':
      return (
        <Sheet title="Calculation support" onClose={onClose}>
          <MathText variant="button" color="accent">
            {supportFormula}
          </MathText>
          <Calculator />
        </Sheet>
      );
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
