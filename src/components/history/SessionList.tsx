import { useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { FinishedSession } from '../../session/records';
import { BottomInset } from '../ui/BottomInset';
import { layoutStyles } from '../ui/layoutStyles';
import { DeleteSessionDialog } from './DeleteSessionDialog';
import { SessionListHeader, type SummaryProps } from './SessionListHeader';
import { SessionRow } from './SessionRow';

// In screen heights. Each mounted row has two gesture handlers, so this is below the default of 21.
const RENDER_WINDOW_SIZE = 7;

interface SessionListProps extends SummaryProps {
  sessions: readonly FinishedSession[];
  today: Date;
  isGameShown: boolean;
}

export function SessionList({ sessions, today, isGameShown, ...summaryProps }: SessionListProps) {
  const { isReducedMotion } = useTheme();
  const listRef = useRef<FlatList<FinishedSession>>(null);
  const [sessionToDelete, setSessionToDelete] = useState<FinishedSession>();
  const closeDialog = () => setSessionToDelete(undefined);

  return (
    <>
      <FlatList
        ref={listRef}
        data={sessions}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
        ListHeaderComponent={
          <SessionListHeader
            sessionCount={sessions.length}
            onRequestScroll={(offset) =>
              listRef.current?.scrollToOffset({ offset, animated: !isReducedMotion })
            }
            {...summaryProps}
          />
        }
        ListFooterComponent={BottomInset}
        renderItem={({ item: session, index }) => (
          <SessionRow
            session={session}
            today={today}
            isGameShown={isGameShown}
            isFirst={index === 0}
            isLast={index === sessions.length - 1}
            onRequestDelete={setSessionToDelete}
          />
        )}
      />
      {sessionToDelete && (
        <DeleteSessionDialog
          session={sessionToDelete}
          onDelete={closeDialog}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
});
