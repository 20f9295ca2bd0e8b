import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { useDispatchEvent, useSessionStore } from '../../hooks/useStores';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { HouseIcon, WarningCircleIcon } from '../ui/icons';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';
import { navigateHome } from './HomeRedirect';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const dispatchEvent = useDispatchEvent();
  const clearResult = useSessionStore((state) => state.clearResult);

  // Resuming could repeat the error, so an unfinished session is ended and saved with its answers.
  useEffect(() => {
    dispatchEvent({ type: 'end' });
    clearResult();
  }, [dispatchEvent, clearResult]);

  return (
    <ScreenFrame>
      <ScrollBody
        footer={
          <ActionButton
            label="Back to Home"
            icon={HouseIcon}
            onPress={() => void retry().then(navigateHome)}
          />
        }
      >
        <EmptyState
          icon={WarningCircleIcon}
          title="Something went wrong"
          message="Your answers, history and bests are kept."
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
