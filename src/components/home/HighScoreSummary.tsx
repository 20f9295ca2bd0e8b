import { StyleSheet, View } from 'react-native';

import { GAME_IDS, GAME_METADATA } from '../../constants/games';
import { useHistoryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { describeCondition, parseConditionKey } from '../../session/condition';
import { selectMostPlayedConditionKey } from '../../session/conditionSummaries';
import { formatBestScore } from '../../session/sessionText';
import { toSpokenScore } from '../../utils/speech';
import { GAME_ICONS } from '../ui/gameIcons';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel, RowPanel } from '../ui/Panel';
import { Section } from '../ui/Section';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

function HighScoreRow({ conditionKey }: { conditionKey: string }) {
  const { isLargeText } = useTheme();
  const best = useHistoryStore((state) => state.bests[conditionKey]);
  const condition = parseConditionKey(conditionKey);
  const { name } = GAME_METADATA[condition.gameId];
  const GameIcon = GAME_ICONS[condition.gameId];
  const conditionText = describeCondition(condition);
  const scoreText = best ? formatBestScore(best) : 'No best yet';

  return (
    <View
      accessible
      aria-label={`${name}, ${conditionText}, ${toSpokenScore(scoreText)}`}
      style={!isLargeText && layoutStyles.row}
    >
      <View style={[layoutStyles.row, styles.nameColumn]}>
        <ThemedIcon icon={GameIcon} color={condition.gameId} weight="duotone" />
        <ThemedText variant="label">{name}</ThemedText>
      </View>
      <ThemedText variant="caption" color="textSecondary" style={!isLargeText && layoutStyles.fill}>
        {conditionText}
      </ThemedText>
      <ThemedText variant={best ? 'label' : 'caption'} isTabular>
        {scoreText}
      </ThemedText>
    </View>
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
  nameColumn: { flexShrink: 0, minWidth: '34%' },
});
