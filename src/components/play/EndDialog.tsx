import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { explainIneligibility } from '../../session/bestExplanation';
import type { SessionState } from '../../session/state';
import { formatCount } from '../../utils/numberFormat';
import { ConfirmDialog } from '../ui/ConfirmDialog';

function describeEnding({ session }: SessionState): string {
  if (session.answered === 0) return 'You have not answered yet, so nothing will be saved.';
  const savedText = `Your ${formatCount(session.answered, 'answer')} will be saved.`;
  const warning = session.mode === 'standard' && explainIneligibility(session);
  return warning ? `${savedText} ${warning}` : savedText;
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
