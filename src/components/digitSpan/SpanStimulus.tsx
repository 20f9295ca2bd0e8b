import { FONT_SCALE_LIMIT } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useSessionState } from '../../hooks/useStores';
import { isResuming, selectFrame } from '../../session/state';
import { NO_BREAK_SPACE } from '../../utils/numberFormat';
import { TimedStimulus, type TimedStimulusProps } from '../play/stimulus/TimedStimulus';
import { ThemedText } from '../ui/ThemedText';

/** Resume repeats the interrupted digit, which without its position would read as a new one. */
function DigitPosition() {
  const positionText = useSessionState((state) => selectFrame(state)?.positionText);
  useAnnouncement(useSessionState(isResuming) ? positionText : undefined);

  return (
    <ThemedText
      variant="heading"
      color="textSecondary"
      isCentered
      isTabular
      aria-hidden={positionText === undefined}
      maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
    >
      {positionText ?? NO_BREAK_SPACE}
    </ThemedText>
  );
}

export function SpanStimulus({ stimulus, children }: TimedStimulusProps) {
  return (
    <TimedStimulus stimulus={stimulus} status={<DigitPosition />}>
      {children}
    </TimedStimulus>
  );
}
