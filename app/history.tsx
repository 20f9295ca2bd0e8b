import { useLocalSearchParams } from 'expo-router';

import { ClearAllButton } from '../src/components/history/ClearAllButton';
import { EmptyHistory } from '../src/components/history/EmptyHistory';
import { FilteredHistory } from '../src/components/history/FilteredHistory';
import { LoadingState } from '../src/components/ui/LoadingState';
import { BackHeader } from '../src/components/ui/BackHeader';
import { ScreenFrame } from '../src/components/ui/ScreenFrame';
import { useSessions } from '../src/hooks/useSessions';
import { isConditionKey } from '../src/session/condition';

export default function HistoryRoute() {
  const { condition = '' } = useLocalSearchParams<{ condition?: string }>();
  const conditionKey = isConditionKey(condition) ? condition : undefined;
  const sessions = useSessions();
  const hasSessions = sessions !== null && sessions.length > 0;

  return (
    <ScreenFrame header={<BackHeader title="History" action={hasSessions && <ClearAllButton />} />}>
      {sessions === null && <LoadingState label="Loading history" />}
      {sessions?.length === 0 && <EmptyHistory />}
      {hasSessions && (
        <FilteredHistory
          key={conditionKey}
          sessions={sessions}
          initialConditionKey={conditionKey}
        />
      )}
    </ScreenFrame>
  );
}
