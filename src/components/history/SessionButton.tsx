import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GAME_METADATA, type GameId } from '../../constants/games';
import { SIZE, SPACE } from '../../constants/theme';
import { useIsBest } from '../../hooks/useIsBest';
import { useMissedBestText } from '../../hooks/useMissedBestText';
import { useTheme } from '../../hooks/useTheme';
import type { FinishedSession } from '../../session/records';
import {
  describeSessionCondition,
  formatScore,
  listSessionLabels,
} from '../../session/sessionText';
import { formatDateTime } from '../../utils/dateFormat';
import { formatAccuracy } from '../../utils/numberFormat';
import { toSpokenScore } from '../../utils/speech';
import { Badge } from '../ui/Badge';
import { CaretRightIcon, TrophyIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { Overline } from '../ui/Overline';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const DELETE_ACTION = { name: 'delete', label: 'Delete session' };

function BestMark({ gameId }: { gameId: GameId }) {
  return (
    <View style={[layoutStyles.row, styles.bestMark]}>
      <ThemedIcon icon={TrophyIcon} size={SIZE.iconSmall} color={gameId} weight="fill" />
      <ThemedText variant="caption" color={gameId}>
        Best
      </ThemedText>
    </View>
  );
}

export interface SessionButtonProps {
  session: FinishedSession;
  today: Date;
  isGameShown: boolean;
  onRequestDelete(session: FinishedSession): void;
}

/** Describes a session in one control, which opens its detail. */
export function SessionButton({
  session,
  today,
  isGameShown,
  onRequestDelete,
}: SessionButtonProps) {
  const { isLargeText, notation } = useTheme();
  const isBest = useIsBest(session);
  const missedBestText = useMissedBestText(session);
  const gameName = GAME_METADATA[session.gameId].name;
  const dateText = formatDateTime(session.endedAt, today, notation);
  const conditionText = describeSessionCondition(session);
  const scoreText = formatScore(session);
  const accuracyText = formatAccuracy(session);
  const labels = listSessionLabels(session);
  const spokenParts = [
    gameName,
    dateText,
    conditionText,
    toSpokenScore(scoreText),
    accuracyText,
    ...(isBest ? ['Best'] : []),
    ...labels,
    ...(missedBestText ? [missedBestText] : []),
  ];

  return (
    <Touchable
      aria-label={spokenParts.join(', ')}
      accessibilityActions={[DELETE_ACTION]}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === DELETE_ACTION.name) onRequestDelete(session);
      }}
      style={[layoutStyles.row, styles.button]}
      onPress={() => router.navigate(`/session/${session.id}`)}
    >
      <View style={[layoutStyles.fill, !isLargeText && layoutStyles.row]}>
        <View style={!isLargeText && layoutStyles.fill}>
          {isGameShown && <Overline color={session.gameId}>{gameName}</Overline>}
          <View style={styles.wrappingRow}>
            <ThemedText variant="label">{dateText}</ThemedText>
            {isBest && <BestMark gameId={session.gameId} />}
            {labels.map((label) => (
              <Badge key={label} label={label} />
            ))}
          </View>
          <ThemedText variant="caption" color="textSecondary">
            {conditionText}
          </ThemedText>
          {missedBestText !== undefined && (
            <ThemedText variant="caption" color="textSecondary">
              {missedBestText}
            </ThemedText>
          )}
        </View>
        <View style={isLargeText ? styles.wrappingRow : styles.scoreColumn}>
          <ThemedText variant="label" isTabular>
            {scoreText}
          </ThemedText>
          <ThemedText variant="caption" color="textSecondary" isTabular>
            {accuracyText}
          </ThemedText>
        </View>
      </View>
      <ThemedIcon icon={CaretRightIcon} size={SIZE.iconSmall} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { paddingLeft: SPACE.lg, paddingRight: SPACE.md, paddingVertical: SPACE.md },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
  },
  bestMark: { gap: SPACE.xs },
  scoreColumn: { alignItems: 'flex-end' },
});
