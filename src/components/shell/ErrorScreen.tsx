import { useNavigation, useRoute, type ErrorBoundaryProps } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import { useDispatchEvent, useServices, useSessionStore } from '../../hooks/useStores';
import { ActionButton } from '../ui/ActionButton';
import { EmptyState } from '../ui/EmptyState';
import { HouseIcon, WarningCircleIcon } from '../ui/icons';
import { ScreenFrame } from '../ui/ScreenFrame';
import { ScrollBody } from '../ui/ScrollBody';

export function ErrorScreen({ error }: ErrorBoundaryProps) {
  const { logService } = useServices();
  const navigation = useNavigation();
  const layoutRoute = useRoute();
  const dispatchEvent = useDispatchEvent();
  const clearResult = useSessionStore((state) => state.clearResult);

  useEffect(() => logService.logError('a screen failed to render', error), [logService, error]);

  // Resuming could repeat the error, so an unfinished session is ended and saved with its answers.
  useEffect(() => {
    dispatchEvent({ type: 'end' });
    clearResult();
  }, [dispatchEvent, clearResult]);

  // The boundary's `retry` would reopen the link that launched the app, which may throw again.
  function restartAtHome() {
    navigation.dispatch(StackActions.replace(layoutRoute.name));
  }

  return (
    <ScreenFrame>
      <ScrollBody
        footer={<ActionButton label="Back to Home" icon={HouseIcon} onPress={restartAtHome} />}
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
