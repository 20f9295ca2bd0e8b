import { StyleSheet } from 'react-native';

import type { Level } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import type { Condition } from '../../games/types';
import { useHistoryStore } from '../../hooks/useStores';
import { buildConditionKey } from '../../session/condition';
import { suggestLevel } from '../../session/levelSuggestion';
import { ActionButton } from '../ui/ActionButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';

interface LevelSuggestionProps {
  condition: Condition;
  onAccept(level: Level): void;
}

export function LevelSuggestion({ condition, onAccept }: LevelSuggestionProps) {
  const summary = useHistoryStore(
    (state) => state.conditionSummaries[buildConditionKey(condition)],
  );
  const level = summary && suggestLevel(condition, summary.recentResults);
  if (level === undefined) return null;

  return (
    <Panel isTinted style={[layoutStyles.splitRow, styles.panel]}>
      <ThemedText variant="label">
        {level > condition.level ? 'Ready for a step up?' : 'Finding it tough?'}
      </ThemedText>
      <ActionButton
        label={`Try Level ${level}`}
        variant="accent"
        isSmall
        onPress={() => onAccept(level)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: SPACE.sm },
});
