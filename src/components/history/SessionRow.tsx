import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { SessionButton, type SessionButtonProps } from './SessionButton';
import { SwipeToDelete } from './SwipeToDelete';

interface SessionRowProps extends SessionButtonProps {
  isFirst: boolean;
  isLast: boolean;
}

/** Virtualised rows have no common parent to style, so each draws its own part of one panel. */
export const SessionRow = memo(function SessionRow({
  isFirst,
  isLast,
  ...buttonProps
}: SessionRowProps) {
  const { colors } = useTheme();
  const { session, onRequestDelete } = buttonProps;
  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        { borderColor: colors.border },
      ]}
    >
      <SwipeToDelete onRequestDelete={() => onRequestDelete(session)}>
        <SessionButton {...buttonProps} />
      </SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderWidth: BORDER_WIDTH.hairline, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: BORDER_WIDTH.hairline,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  last: { borderBottomLeftRadius: RADIUS.panel, borderBottomRightRadius: RADIUS.panel },
});
