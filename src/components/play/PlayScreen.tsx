import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { usePauseOnInterruption } from '../../hooks/usePauseOnInterruption';
import { useSessionTimer } from '../../hooks/useSessionTimer';
import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { isPaused } from '../../session/state';
import { GAME_VIEWS } from '../gameViews';
import { ScreenFrame } from '../ui/ScreenFrame';
import { EndDialog } from './EndDialog';
import { PausedView } from './PausedView';
import { PlayHeader } from './PlayHeader';
import { QuestionView } from './question/QuestionView';
import { StimulusView } from './stimulus/StimulusView';

function CurrentPhaseView() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const phaseKind = useSessionState((state) => state.phase.kind);
  const gameId = useSessionState(({ session }) => session.gameId);
  const { Feedback } = GAME_VIEWS[gameId];
  switch (phaseKind) {
    case 'stimulus':
      return <StimulusView />;
    case 'answer':
      return <QuestionView />;
    case 'feedback':
      return <Feedback />;
    case 'finished':
      return null;
  }
}

export function PlayScreen() {
  const dispatchEvent = useDispatchEvent();
  const isSessionPaused = useSessionState(isPaused);
  const [isEndRequested, setIsEndRequested] = useState(false);

  function requestEnd() {
    dispatchEvent({ type: 'pause' });
    setIsEndRequested(true);
  }

  useSessionTimer();
  usePauseOnInterruption();
  usePreventRemove(true, requestEnd);

  return (
    <ScreenFrame header={<PlayHeader hasButtons={!isSessionPaused} onEnd={requestEnd} />}>
      {isSessionPaused ? (
        <PausedView isCovered={isEndRequested} onEnd={requestEnd} />
      ) : (
        <CurrentPhaseView />
      )}
      {isEndRequested && <EndDialog onCancel={() => setIsEndRequested(false)} />}
    </ScreenFrame>
  );
}
