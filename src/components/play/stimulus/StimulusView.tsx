import { useEffect } from 'react';

import { useServices, useSessionState } from '../../../hooks/useStores';
import { selectFrame, selectStimulus } from '../../../session/state';
import { FrameView } from './FrameView';
import { SelfPacedStimulus } from './SelfPacedStimulus';
import { TimedStimulus } from './TimedStimulus';

function CurrentFrame({ isTimed }: { isTimed: boolean }) {
  const { accessibilityService } = useServices();
  const frame = useSessionState(selectFrame);

  useEffect(() => {
    // Queued speech would fall behind a timed stimulus.
    if (frame?.announcement)
      accessibilityService.announceText(frame.announcement, { queue: !isTimed });
  }, [accessibilityService, frame, isTimed]);

  return frame && <FrameView content={frame.content} />;
}

export function StimulusView() {
  const stimulus = useSessionState(selectStimulus);
  if (!stimulus) return null;

  const isTimed = stimulus.frames.every((frame) => frame.durationMs !== null);
  const StimulusLayout = isTimed ? TimedStimulus : SelfPacedStimulus;
  return (
    <StimulusLayout stimulus={stimulus}>
      <CurrentFrame isTimed={isTimed} />
    </StimulusLayout>
  );
}
