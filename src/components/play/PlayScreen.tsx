import { useKeepAwake } from 'expo-keep-awake';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import type { GameId } from '../../constants/games';
import { usePauseOnInterruption } from '../../hooks/usePauseOnInterruption';
import { useSessionTimer } from '../../hooks/useSessionTimer';
import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { isPaused } from '../../session/state';
import { SpanFeedback } from '../digitSpan/SpanFeedback';
import { ScreenFrame } from '../ui/ScreenFrame';
import { EndDialog } from './EndDialog';
import { FeedbackView } from './FeedbackView';
import { PausedView } from './PausedView';
import { PlayHeader } from './PlayHeader';
import { QuestionView } from './question/QuestionView';
import { StimulusView } from './stimulus/StimulusView';

const PHASE_VIEWS = { stimulus: StimulusView, answer: QuestionView, feedback: FeedbackView };

/** The games that replace one of `PHASE_VIEWS`. */
const GAME_PHASE_VIEWS: Partial<Record<GameId, Partial<typeof PHASE_VIEWS>>> = {
  digitSpan: { feedback: SpanFeedback },
};

function CurrentPhaseView() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const phaseKind = useSessionState((state) => state.phase.kind);
  const gameId = useSessionState(({ session }) => session.gameId);
  if (phaseKind === 'finished') return null;
  const PhaseView = GAME_PHASE_VIEWS[gameId]?.[phaseKind] ?? PHASE_VIEWS[phaseKind];
  return <PhaseView />;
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
