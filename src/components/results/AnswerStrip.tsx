import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { useContentWidth } from '../../hooks/useContentWidth';
import type { SessionWithItems } from '../../session/records';
import { formatNumber } from '../../utils/numberFormat';
import { CheckCircleIcon, XCircleIcon } from '../ui/icons';
import { ThemedIcon, useIconScale } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const MAX_MARK_COUNT = 20;
const MARKS_PER_ROW = 10;

interface AnswerStripProps {
  record: SessionWithItems;
  onPress(): void;
}

/** One mark per answer, for the last 20 answers. */
export function AnswerStrip({ record: { session, items }, onPress }: AnswerStripProps) {
  const { answered, correct } = session;
  const shownItems = items.slice(-MAX_MARK_COUNT);
  const fullRowWidth = Math.ceil(SIZE.iconLarge * useIconScale()) * MARKS_PER_ROW;
  const maxWidth = fullRowWidth <= useContentWidth() ? fullRowWidth : fullRowWidth / 2;

  return (
    <Touchable
      aria-label={`${correct} right, ${answered - correct} wrong`}
      accessibilityHint="Opens the answers"
      style={styles.strip}
      onPress={onPress}
    >
      <View style={[styles.marks, { maxWidth }]}>
        {shownItems.map(({ id, isCorrect }) => (
          <ThemedIcon
            key={id}
            icon={isCorrect ? CheckCircleIcon : XCircleIcon}
            size={SIZE.iconLarge}
            color={isCorrect ? 'success' : 'danger'}
            weight={isCorrect ? 'fill' : 'regular'}
          />
        ))}
      </View>
      {answered > MAX_MARK_COUNT && (
        <ThemedText variant="caption" color="textSecondary" isCentered>
          {`The last ${shownItems.length} of ${formatNumber(answered)}`}
        </ThemedText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { alignItems: 'center', paddingTop: SPACE.sm },
  marks: { flexDirection: 'row', flexWrap: 'wrap' },
});
