import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GAME_IDS, GAME_METADATA } from '../../constants/games';
import { COLUMN_WIDTH, SIZE, SPACE } from '../../constants/theme';
import { useHistoryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { describeCondition, parseConditionKey } from '../../session/condition';
import { selectMostPlayedConditionKey } from '../../session/conditionSummaries';
import { formatBestScore } from '../../session/sessionText';
import { toSpokenScore } from '../../utils/speech';
import { CaretRightIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel, RowPanel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

function HighScoreRow({ conditionKey }: { conditionKey: string }) {
  const { isLargeText } = useTheme();
  const best = useHistoryStore((state) => state.bests[conditionKey]);
  const condition = parseConditionKey(conditionKey);
  const { name } = GAME_METADATA[condition.gameId];
  const conditionText = describeCondition(condition);
  const scoreText = best ? formatBestScore(best) : 'No best yet';

  return (
    <Touchable
      aria-label={`High score: ${name}, ${conditionText}, ${toSpokenScore(scoreText)}`}
      accessibilityHint="Opens the trend"
      style={[layoutStyles.row, styles.row]}
      onPress={() => router.navigate(`/history?condition=${encodeURIComponent(conditionKey)}`)}
    >
      <View style={[!isLargeText && layoutStyles.row, layoutStyles.fill]}>
        <ThemedText variant="label" style={styles.nameColumn}>
          {name}
        </ThemedText>
        <ThemedText
          variant="caption"
          color="textSecondary"
          style={!isLargeText && layoutStyles.fill}
        >
          {conditionText}
        </ThemedText>
        <ThemedText variant={best ? 'label' : 'caption'} isTabular>
          {scoreText}
        </ThemedText>
      </View>
      <ThemedIcon icon={CaretRightIcon} size={SIZE.iconSmall} color="textSecondary" />
    </Touchable>
  );
}

/** One row per played game, for its most-played condition. */
export function HighScoreSummary() {
  const summaries = useHistoryStore((state) => state.conditionSummaries);
  const conditionKeys = GAME_IDS.flatMap(
    (gameId) => selectMostPlayedConditionKey(summaries, gameId) ?? [],
  );

  return (
    <Section title="High scores">
      {conditionKeys.length > 0 ? (
        <RowPanel>
          {conditionKeys.map((conditionKey) => (
            <HighScoreRow key={conditionKey} conditionKey={conditionKey} />
          ))}
        </RowPanel>
      ) : (
        <Panel>
          <ThemedText variant="label">No scores yet</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            Pick a game above to set your first.
          </ThemedText>
        </Panel>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // The target covers the padding of its `RowPanel` row.
  row: { marginVertical: -SPACE.md, paddingVertical: SPACE.md },
  nameColumn: { flexShrink: 0, minWidth: COLUMN_WIDTH.gameName },
});
