import { router } from 'expo-router';

import type { GameLevel } from '../../session/skillStates';
import { ActionButton } from '../ui/ActionButton';
import { layoutStyles } from '../ui/layoutStyles';
import { Panel } from '../ui/Panel';
import { ThemedText } from '../ui/ThemedText';

interface UnplayedLevelPanelProps extends GameLevel {
  /** True if the level has a practice or replay session. */
  hasOtherSessions: boolean;
}

/** Replaces the trend at a level that has no standard session. */
export function UnplayedLevelPanel({ gameId, level, hasOtherSessions }: UnplayedLevelPanelProps) {
  return (
    <Panel style={layoutStyles.stack}>
      <ThemedText color="textSecondary">
        {hasOtherSessions
          ? 'No trend yet. Practice and replay sessions do not count towards a trend.'
          : 'No sessions at this level yet. Play one to start its trend.'}
      </ThemedText>
      <ActionButton
        label={`Play Level ${level}`}
        variant="accent"
        isSmall
        onPress={() => router.navigate(`/setup/${gameId}?level=${level}`)}
      />
    </Panel>
  );
}
