import { View } from 'react-native';

import { FONT_SCALE_LIMIT } from '../../constants/theme';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { isResuming, selectCurrentItem } from '../../session/state';
import { TimedStimulus, type TimedStimulusProps } from '../play/stimulus/TimedStimulus';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';
import { MatchButtons } from './MatchButtons';
import { TrialFeedback } from './TrialFeedback';

/** Stays mounted across trials, so that the screen reader's focus stays on a button. */
function TrialButtons({ isEnabled }: { isEnabled: boolean }) {
  const dispatchEvent = useDispatchEvent();
  const matchButtonRef = useInitialFocus<View>();
  const input = useSessionState((state) => state.input);
  const isCorrect = useSessionState((state) => selectCurrentItem(state)?.isCorrect);
  return (
    <MatchButtons
      matchButtonRef={matchButtonRef}
      isDisabled={!isEnabled}
      selectedChoice={input}
      isCorrect={isCorrect}
      onSelect={(choice) => dispatchEvent({ type: 'submitChoice', choice })}
    />
  );
}

export function TrialStimulus({ stimulus, children }: TimedStimulusProps) {
  const isFrameHidden = useSessionState(isResuming);
  const controls = (
    <View style={layoutStyles.stack}>
      <ThemedText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
      >
        {stimulus.note}
      </ThemedText>
      <TrialButtons isEnabled={Boolean(stimulus.acceptsAnswer) && !isFrameHidden} />
    </View>
  );
  return (
    <TimedStimulus stimulus={stimulus} status={<TrialFeedback />} controls={controls}>
      {children}
    </TimedStimulus>
  );
}
