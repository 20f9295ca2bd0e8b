import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_LIMIT, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { NO_BREAK_SPACE } from '../../utils/numberFormat';
import { CheckCircleIcon, XCircleIcon } from './icons';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export interface ResponseFeedback {
  isCorrect: boolean;
  label: string;
}

/** An icon and a word. Without `feedback` it is invisible but keeps its height, so nothing moves. */
export function ResponseBadge({ feedback }: { feedback: ResponseFeedback | undefined }) {
  const { isLargeText } = useTheme();
  const color = feedback?.isCorrect ? 'success' : 'danger';
  return (
    <View
      testID="response-badge"
      aria-hidden={!feedback}
      style={[styles.badge, !feedback && styles.hidden]}
    >
      <ThemedIcon
        icon={feedback?.isCorrect ? CheckCircleIcon : XCircleIcon}
        size={isLargeText ? SIZE.icon : SIZE.iconLarge}
        color={color}
        weight="fill"
      />
      <ThemedText
        variant={isLargeText ? 'button' : 'heading'}
        color={color}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
      >
        {feedback?.label ?? NO_BREAK_SPACE}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  hidden: { opacity: 0 },
});
