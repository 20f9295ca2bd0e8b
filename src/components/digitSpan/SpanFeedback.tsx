import { View } from 'react-native';

import { describeProgression, describeRecallError } from '../../games/digitSpan/feedbackText';
import { computeProgression, getStartLength } from '../../games/digitSpan/progression';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useSessionState } from '../../hooks/useStores';
import { useVerdictSignals } from '../../hooks/useVerdictSignals';
import { getLastElement } from '../../utils/arrays';
import { toSpokenDigits } from '../../utils/speech';
import { FeedbackBody } from '../play/FeedbackBody';
import { SessionOverline } from '../play/SessionOverline';
import { layoutStyles } from '../ui/layoutStyles';
import { RowPanel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';
import { Verdict } from '../ui/Verdict';
import { AlignedDigits } from './AlignedDigits';
import { LengthRow } from './LengthRow';

export function SpanFeedback() {
  const contentWidth = useContentWidth();
  const items = useSessionState((state) => state.items);
  const startLength = useSessionState(({ session }) => getStartLength(session.options));

  const item = getLastElement(items);
  const { isCorrect, correctAnswer, givenAnswer, explanation } = item;
  const errorText = describeRecallError(correctAnswer, givenAnswer ?? '');
  const progression = computeProgression(startLength, items);
  const { longestSpan, isOver } = progression;
  const progressionText = describeProgression(progression);
  useVerdictSignals(isCorrect, toSpokenDigits(correctAnswer), [errorText, progressionText]);

  return (
    <FeedbackBody
      heading={<SessionOverline />}
      figure={
        <View style={layoutStyles.centeredFill}>
          <AlignedDigits item={item} width={contentWidth} />
        </View>
      }
      panel={
        <RowPanel>
          <View style={layoutStyles.stack}>
            <View style={layoutStyles.splitRow}>
              <Verdict isCorrect={isCorrect} isLarge />
              {longestSpan > 0 && (
                <ThemedText variant="caption" color="textSecondary">
                  {`Longest: ${longestSpan} digits`}
                </ThemedText>
              )}
            </View>
            <View>
              {errorText !== undefined && <ThemedText>{errorText}</ThemedText>}
              <ThemedText>{explanation}</ThemedText>
            </View>
          </View>
          <View style={layoutStyles.stack}>
            <LengthRow startLength={startLength} progression={progression} />
            <ThemedText
              variant={isOver ? 'label' : 'caption'}
              color={isOver ? 'text' : 'textSecondary'}
            >
              {progressionText}
            </ThemedText>
          </View>
        </RowPanel>
      }
    />
  );
}
