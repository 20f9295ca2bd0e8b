import { useStartSession } from '../../hooks/useStartSession';
import type { SessionWithItems } from '../../session/records';
import { listPracticeTargets } from '../../session/requests';
import { ActionButton } from '../ui/ActionButton';
import { TargetIcon } from '../ui/icons';

/** Renders nothing if the session has no miss that can be practised. */
export function PracticeButton({ record }: { record: SessionWithItems }) {
  const startSession = useStartSession();
  const practiceTargets = listPracticeTargets(record);
  if (practiceTargets.length === 0) return null;

  return (
    <ActionButton
      label={`Practise misses (${practiceTargets.length})`}
      icon={TargetIcon}
      variant="secondary"
      onPress={() => startSession({ condition: record.session, mode: 'practice', practiceTargets })}
    />
  );
}
