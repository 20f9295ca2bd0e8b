import { GAME_METADATA } from '../../constants/games';
import { useIsBest } from '../../hooks/useIsBest';
import { useHistoryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { FinishedSession } from '../../session/records';
import { formatDateTime } from '../../utils/dateFormat';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteSessionDialogProps {
  session: FinishedSession;
  /** Called when the deletion starts; nothing waits for storage. */
  onDelete(): void;
  onCancel(): void;
}

export function DeleteSessionDialog({ session, onDelete, onCancel }: DeleteSessionDialogProps) {
  const { notation } = useTheme();
  const deleteSession = useHistoryStore((state) => state.deleteSession);
  const dateText = formatDateTime(session.endedAt, useToday(), notation);
  const bestWarning = useIsBest(session) ? 'It holds a best score. ' : '';

  return (
    <ConfirmDialog
      title="Delete this session?"
      message={`${GAME_METADATA[session.gameId].name} · ${dateText}\n${bestWarning}This cannot be undone.`}
      confirmLabel="Delete"
      onConfirm={() => {
        void deleteSession(session);
        onDelete();
      }}
      onCancel={onCancel}
    />
  );
}
