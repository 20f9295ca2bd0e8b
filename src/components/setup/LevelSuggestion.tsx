import { StyleSheet } from 'react-native';

import type { Level } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import type { Condition } from '../../games/types';
import { useSuggestedLevel } from '../../hooks/useSuggestedLevel';
import { ActionButton } from '../ui/ActionButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';

interface LevelSuggestionProps {
  condition: Condition;
  onAccept(level: Level): void;
}

export function LevelSuggestion({ condition, onAccept }: LevelSuggestionProps) {
  const level = useSuggestedLevel(condition);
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
