import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type Text } from 'react-native';

import { SIZE, SPACE } from '../../constants/theme';
import { useServices } from '../../hooks/useStores';
import { formatCount } from '../../utils/numberFormat';
import { layoutStyles } from '../ui/layoutStyles';
import { Overline } from '../ui/Overline';
import { TextButton } from '../ui/TextButton';
import { ThemedText } from '../ui/ThemedText';

export interface SummaryProps {
  summaryTitle: string;
  /** Scrolls with the sessions, above them. */
  summary: ReactNode;
  /** Adds a button that scrolls past a tall summary. */
  hasSkipLink: boolean;
}

interface SessionListHeaderProps extends SummaryProps {
  sessionCount: number;
  onRequestScroll(offset: number): void;
}

export function SessionListHeader({
  summaryTitle,
  summary,
  hasSkipLink,
  sessionCount,
  onRequestScroll,
}: SessionListHeaderProps) {
  const { accessibilityService } = useServices();
  const summaryHeightRef = useRef(0);
  const headingRef = useRef<Text>(null);

  function skipToSessions() {
    onRequestScroll(summaryHeightRef.current);
    if (headingRef.current) accessibilityService.moveFocus(headingRef.current);
  }

  return (
    <>
      <View onLayout={(event) => (summaryHeightRef.current = event.nativeEvent.layout.height)}>
        <View style={[layoutStyles.splitRow, styles.titleRow]}>
          <Overline role="heading">{summaryTitle}</Overline>
          {hasSkipLink && <TextButton label="See sessions" onPress={skipToSessions} />}
        </View>
        {summary}
      </View>
      {sessionCount > 0 && (
        <View style={[layoutStyles.splitRow, styles.listHeading]}>
          <Overline ref={headingRef} role="heading">
            {formatCount(sessionCount, 'session')}
          </Overline>
          <ThemedText aria-hidden variant="caption" color="textSecondary">
            Swipe left to delete
          </ThemedText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: SIZE.touchTarget, alignContent: 'center' },
  listHeading: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
});
