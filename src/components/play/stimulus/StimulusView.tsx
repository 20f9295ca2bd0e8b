import { useEffect } from 'react';

import { useSpokenText } from '../../../hooks/useScreenReader';
import { useServices, useSessionState } from '../../../hooks/useStores';
import { isResuming, selectFrame, selectStimulus } from '../../../session/state';
import { GAME_VIEWS } from '../../gameViews';
import { FrameView } from './FrameView';
import { ResumeNotice } from './ResumeNotice';
import { SelfPacedStimulus } from './SelfPacedStimulus';

function CurrentFrame({ isTimed }: { isTimed: boolean }) {
  const { accessibilityService } = useServices();
  const frame = useSessionState(selectFrame);
  const spokenText = useSpokenText(frame?.announcement ?? '');

  useEffect(() => {
    // Queued speech would fall behind a timed stimulus.
    if (frame?.announcement) accessibilityService.announceText(spokenText, { queue: !isTimed });
  }, [accessibilityService, frame, spokenText, isTimed]);

  return frame && <FrameView content={frame.content} />;
}

export function StimulusView() {
  const stimulus = useSessionState(selectStimulus);
  const gameId = useSessionState(({ session }) => session.gameId);
  const isFrameHidden = useSessionState(isResuming);
  if (!stimulus) return null;

  const isTimed = stimulus.frames.every((frame) => frame.durationMs !== null);
  const StimulusLayout = isTimed ? GAME_VIEWS[gameId].TimedStimulus : SelfPacedStimulus;
  return (
    <StimulusLayout stimulus={stimulus}>
      {isFrameHidden ? <ResumeNotice /> : <CurrentFrame isTimed={isTimed} />}
    </StimulusLayout>
  );
}
