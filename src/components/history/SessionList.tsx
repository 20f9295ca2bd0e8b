import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { GameId } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { useToday } from '../../hooks/useToday';
import type { FinishedSession } from '../../session/records';
import { formatCount } from '../../utils/numberFormat';
import { BottomInset } from '../ui/BottomInset';
import { layoutStyles } from '../ui/layoutStyles';
import { Overline } from '../ui/Overline';
import { ThemedText } from '../ui/ThemedText';
import { DeleteSessionDialog } from './DeleteSessionDialog';
import { GameStatistics } from './GameStatistics';
import { SessionRow } from './SessionRow';

// In screen heights. Each mounted row has two gesture handlers, so this is below the default of 21.
const RENDER_WINDOW_SIZE = 7;

interface SessionListProps {
  /** The game that `sessions` is filtered to, if any. */
  gameId: GameId | undefined;
  sessions: readonly FinishedSession[];
  initialConditionKey: string | undefined;
}

export function SessionList({ gameId, sessions, initialConditionKey }: SessionListProps) {
  const today = useToday();
  const [sessionToDelete, setSessionToDelete] = useState<FinishedSession>();
  const closeDialog = () => setSessionToDelete(undefined);

  return (
    <>
      <FlatList
        data={sessions}
        windowSize={RENDER_WINDOW_SIZE}
        contentContainerStyle={[layoutStyles.contentColumn, styles.content]}
        ListHeaderComponent={
          <View style={styles.header}>
            {gameId && (
              <GameStatistics
                gameSessions={sessions}
                today={today}
                initialConditionKey={initialConditionKey}
              />
            )}
            <View style={layoutStyles.splitRow}>
              <Overline role="heading">{formatCount(sessions.length, 'session')}</Overline>
              <ThemedText aria-hidden variant="caption" color="textSecondary">
                Swipe left to delete
              </ThemedText>
            </View>
          </View>
        }
        ListFooterComponent={BottomInset}
        renderItem={({ item: session, index }) => (
          <SessionRow
            session={session}
            today={today}
            isGameShown={!gameId}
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
  header: { gap: SPACE.lg, paddingVertical: SPACE.sm },
});
