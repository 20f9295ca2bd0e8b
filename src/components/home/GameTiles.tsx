import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GAME_IDS, GAME_METADATA, type GameId } from '../../constants/games';
import { BORDER_WIDTH, COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useHistoryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { selectLastPlayedAt } from '../../session/conditionSummaries';
import { formatRelativeDate } from '../../utils/dateFormat';
import { GAME_ICONS } from '../ui/gameIcons';
import { GameTheme } from '../ui/GameTheme';
import { IconPlate } from '../ui/IconPlate';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

function GameTile({ gameId, today }: { gameId: GameId; today: Date }) {
  const { colors, isLargeText, notation } = useTheme();
  const { name, category } = GAME_METADATA[gameId];
  const lastPlayedAt = useHistoryStore((state) =>
    selectLastPlayedAt(state.conditionSummaries, gameId),
  );
  const dateText = lastPlayedAt && formatRelativeDate(lastPlayedAt, today, notation);

  return (
    <Touchable
      aria-label={`${name}, ${category}, ${dateText ? `last played ${dateText}` : 'not played yet'}`}
      style={[
        styles.tile,
        isLargeText ? styles.fullWidth : styles.halfWidth,
        { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
      ]}
      onPress={() => router.navigate(`/setup/${gameId}`)}
    >
      <View style={styles.topRow}>
        <IconPlate icon={GAME_ICONS[gameId]} />
        <ThemedText variant="caption" color="textSecondary">
          {dateText ?? 'Not played'}
        </ThemedText>
      </View>
      <ThemedText variant="button">{name}</ThemedText>
      <ThemedText variant="caption" color="textSecondary">
        {category}
      </ThemedText>
    </Touchable>
  );
}

export function GameTiles() {
  const today = useToday();
  return (
    <View style={styles.grid}>
      {GAME_IDS.map((gameId) => (
        <GameTheme key={gameId} gameId={gameId}>
          <GameTile gameId={gameId} today={today} />
        </GameTheme>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: {
    justifyContent: 'flex-start',
    padding: SPACE.md,
    borderRadius: RADIUS.panel,
    borderWidth: BORDER_WIDTH.hairline,
  },
  halfWidth: { flexGrow: 1, flexBasis: COLUMN_WIDTH.tile },
  fullWidth: { width: '100%' },
  topRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.xs,
    marginBottom: SPACE.md,
  },
});
