import { useEffect } from 'react';

import { getTrialOutcome, type TrialOutcome } from '../../games/nback/outcomes';
import { useServices, useSessionState } from '../../hooks/useStores';
import {
  isResuming,
  selectCurrentItem,
  selectStimulus,
  type SessionState,
} from '../../session/state';
import { ResponseBadge, type ResponseFeedback } from '../ui/ResponseBadge';

const OUTCOME_FEEDBACK: Record<TrialOutcome, ResponseFeedback> = {
  hit: { isCorrect: true, label: 'Hit' },
  correctRejection: { isCorrect: true, label: 'Correct' },
  falseAlarm: { isCorrect: false, label: 'False alarm' },
  miss: { isCorrect: false, label: 'Missed' },
};

const TIMEOUT_FEEDBACK: ResponseFeedback = { isCorrect: false, label: 'Missed the last one' };

// Android ignores `queue`, so TIMEOUT_FEEDBACK waits until the new digit has been spoken.
const DIGIT_SPEECH_MS = 600;

/** A match without a response is missed only when its trial ends, so the next digit reports it. */
function selectFeedback(state: SessionState): ResponseFeedback | undefined {
  const { phase, items } = state;
  if (isResuming(state) || !selectStimulus(state)?.acceptsAnswer) return undefined;
  const latestItem = items.at(-1);
  const outcome = latestItem && getTrialOutcome(latestItem);
  if (selectCurrentItem(state)) return outcome && OUTCOME_FEEDBACK[outcome];

  const isDigitShown = phase.kind === 'stimulus' && phase.frameIndex === 0;
  const isTimeoutMiss = outcome === 'miss' && latestItem?.givenAnswer === null;
  return isDigitShown && isTimeoutMiss ? TIMEOUT_FEEDBACK : undefined;
}

export function TrialFeedback() {
  const { accessibilityService } = useServices();
  const feedback = useSessionState(selectFeedback);

  useEffect(() => {
    if (!feedback) return undefined;
    const timerId = setTimeout(
      () => accessibilityService.announceText(feedback.label, { queue: true }),
      feedback === TIMEOUT_FEEDBACK ? DIGIT_SPEECH_MS : 0,
    );
    return () => clearTimeout(timerId);
  }, [accessibilityService, feedback]);

  return <ResponseBadge feedback={feedback} />;
}
