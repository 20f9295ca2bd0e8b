import { View } from 'react-native';

import { FONT_SCALE_LIMIT } from '../../constants/theme';
import { useSessionState } from '../../hooks/useStores';
import { isResuming } from '../../session/state';
import { TimedStimulus, type TimedStimulusProps } from '../play/stimulus/TimedStimulus';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedText } from '../ui/ThemedText';
import { MatchButtons } from './MatchButtons';
import { TrialFeedback } from './TrialFeedback';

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
      <MatchButtons isEnabled={Boolean(stimulus.acceptsAnswer) && !isFrameHidden} />
    </View>
  );
  return (
    <TimedStimulus stimulus={stimulus} status={<TrialFeedback />} controls={controls}>
      {children}
    </TimedStimulus>
  );
}
