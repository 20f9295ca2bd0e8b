import { ActionButton } from './ActionButton';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <ActionButton label={confirmLabel} variant="danger" onPress={onConfirm} />
      <ActionButton label="Cancel" variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}
