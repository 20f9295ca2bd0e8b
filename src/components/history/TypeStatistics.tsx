import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { GameId } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { GAME_DEFINITIONS } from '../../games/definitions';
import { findFirstLesson } from '../../games/guides';
import type { Condition } from '../../games/types';
import type { FinishedSession } from '../../session/records';
import { findWeakestType, selectRecentSessions, sumTotalsByType } from '../../session/statistics';
import { TypeBreakdown } from '../results/TypeBreakdown';
import { ActionButton } from '../ui/ActionButton';
import { BookOpenIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { Overline } from '../ui/Overline';
import { Panel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';

function WeakestTypePanel({ gameId, type }: { gameId: GameId; type: string }) {
  const questionType = GAME_DEFINITIONS[gameId].questionTypes.find(({ id }) => id === type);
  if (!questionType) return null;
  const { label: typeLabel, templates } = questionType;
  const lesson = findFirstLesson(gameId, templates);

  return (
    <Panel isTinted style={[layoutStyles.splitRow, styles.panel]}>
      <View accessible aria-label={`Weakest type: ${typeLabel}`} style={layoutStyles.fitContent}>
        <Overline>Weakest type</Overline>
        <ThemedText variant="label">{typeLabel}</ThemedText>
      </View>
      {lesson && (
        <ActionButton
          label="Review lesson"
          icon={BookOpenIcon}
          variant="accent"
          isSmall
          onPress={() => router.navigate(`/guide/${gameId}?lesson=${lesson.id}`)}
        />
      )}
    </Panel>
  );
}

interface TypeStatisticsProps {
  condition: Condition;
  gameSessions: readonly FinishedSession[];
}

/** Covers the condition's level, whatever the options. Renders nothing for a game without types. */
export function TypeStatistics({
  condition: { gameId, level },
  gameSessions,
}: TypeStatisticsProps) {
  const recentSessions = selectRecentSessions(gameSessions, level);
  const totalsByType = sumTotalsByType(recentSessions);
  const weakestType = findWeakestType(totalsByType);
  const rangeText =
    recentSessions.length === 1 ? 'last session' : `last ${recentSessions.length} sessions`;

  return (
    <>
      <TypeBreakdown
        title={`By type · Level ${level} · ${rangeText}`}
        gameId={gameId}
        totalsByType={totalsByType}
      />
      {weakestType && <WeakestTypePanel gameId={gameId} type={weakestType} />}
    </>
  );
}

const styles = StyleSheet.create({
  panel: { marginTop: -SPACE.sm, paddingVertical: SPACE.md },
});
