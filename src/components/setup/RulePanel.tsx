import { StyleSheet } from 'react-native';

import { GAME_METADATA } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import { describeRule } from '../../games/rules';
import type { Condition } from '../../games/types';
import { useTheme } from '../../hooks/useTheme';
import { GAME_VIEWS } from '../gameViews';
import { ActionButton } from '../ui/ActionButton';
import { Panel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';

interface RulePanelProps {
  condition: Condition;
  /** Undefined for a game without a tutorial. */
  onOpenTutorial: (() => void) | undefined;
}

export function RulePanel({ condition, onOpenTutorial }: RulePanelProps) {
  const { isCompact } = useTheme();
  const { instructions, scoringDescription } = GAME_METADATA[condition.gameId];
  const { Example } = GAME_VIEWS[condition.gameId];
  return (
    <Panel style={styles.panel}>
      <ThemedText role="heading" variant={isCompact ? 'button' : 'heading'}>
        {describeRule(condition)}
      </ThemedText>
      <Example condition={condition} />
      <ThemedText variant="caption" color="textSecondary">
        {`${instructions} ${scoringDescription}`}
      </ThemedText>
      {onOpenTutorial && (
        <ActionButton
          label="Try it"
          accessibilityHint="A few steps, with no timer and no score"
          variant="accent"
          isSmall
          onPress={onOpenTutorial}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
});
