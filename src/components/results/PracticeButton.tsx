import { useStartSession } from '../../hooks/useStartSession';
import { createMissPracticeRequest, listPracticeMisses } from '../../session/practice';
import type { SessionWithItems } from '../../session/records';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
import { TargetIcon } from '../ui/icons';

interface PracticeButtonProps extends Pick<ActionButtonProps, 'isSmall' | 'style'> {
  record: SessionWithItems;
}

/** Renders nothing if the session has no miss that can be practised. */
export function PracticeButton({ record, ...buttonProps }: PracticeButtonProps) {
  const startSession = useStartSession();
  const missCount = listPracticeMisses(record).length;
  if (missCount === 0) return null;

  return (
    <ActionButton
      label={`Practise misses (${missCount})`}
      icon={TargetIcon}
      variant="secondary"
      onPress={() => startSession(createMissPracticeRequest(record))}
      {...buttonProps}
    />
  );
}
