import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { isFullSession, MIN_OPEN_ENDED_ANSWERS } from '../../session/completion';
import type { SessionState } from '../../session/state';
import { formatCount } from '../../utils/numberFormat';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function describeEnding({ session }: SessionState): string {
  if (session.answered === 0) return 'You have not answered yet, so nothing will be saved.';
  const savedText = `Your ${formatCount(session.answered, 'answer')} will be saved.`;
  if (isFullSession(session) || session.mode !== 'standard') return savedText;
  const requirement =
    session.questionCount === null ? `at least ${MIN_OPEN_ENDED_ANSWERS} answers` : 'the full set';
  return `${savedText} A best needs ${requirement}.`;
}

export function EndDialog({ onCancel }: { onCancel(): void }) {
  const dispatchEvent = useDispatchEvent();
  const message = useSessionState(describeEnding);
  return (
    <ConfirmDialog
      title="End this session?"
      message={message}
      confirmLabel="End now"
      onConfirm={() => dispatchEvent({ type: 'end' })}
      onCancel={onCancel}
    />
  );
}
