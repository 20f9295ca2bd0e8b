import { startTransition, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GameId, Level } from '../../constants/games';
import { SPACE } from '../../constants/theme';
import type { FinishedSession } from '../../session/records';
import { hasSkills } from '../../session/skillStates';
import { groupStandardSessions } from '../../session/statistics';
import { layoutStyles } from '../ui/layoutStyles';
import { ConditionPicker } from './ConditionPicker';
import { BestLevelPicker, SkillLevelPicker } from './LevelPicker';
import { SkillSection } from './SkillSection';
import { TrendPanel } from './TrendPanel';
import { UnplayedLevelPanel } from './UnplayedLevelPanel';

interface Selection {
  level?: Level;
  conditionKey?: string;
}

interface GameProgressProps {
  gameId: GameId;
  /** Every session of the game, newest first. */
  gameSessions: readonly FinishedSession[];
  today: Date;
  initialConditionKey: string | undefined;
}

export function GameProgress({
  gameId,
  gameSessions,
  today,
  initialConditionKey,
}: GameProgressProps) {
  const [selection, setSelection] = useState<Selection>({ conditionKey: initialConditionKey });
  const groups = useMemo(() => groupStandardSessions(gameSessions), [gameSessions]);
  // Each falls back to the one played last, also when the selected condition loses its last session.
  const selectedGroup = groups.find(({ conditionKey }) => conditionKey === selection.conditionKey);
  const level = selection.level ?? (selectedGroup ?? groups[0] ?? gameSessions[0])?.level ?? 1;
  const group = selectedGroup ?? groups.find((candidate) => candidate.level === level);

  const changeSelection = (next: Selection) => startTransition(() => setSelection(next));
  const LevelPicker = hasSkills(gameId) ? SkillLevelPicker : BestLevelPicker;

  return (
    <View style={styles.sections}>
      <View style={layoutStyles.stack}>
        <LevelPicker
          gameId={gameId}
          selectedLevel={level}
          onChange={(nextLevel) => changeSelection({ level: nextLevel })}
        />
        {group ? (
          <TrendPanel group={group} today={today}>
            <ConditionPicker
              groups={groups}
              selectedKey={group.conditionKey}
              onChange={(conditionKey) => changeSelection({ conditionKey })}
            />
          </TrendPanel>
        ) : (
          <UnplayedLevelPanel
            gameId={gameId}
            level={level}
            hasOtherSessions={gameSessions.some((session) => session.level === level)}
          />
        )}
      </View>
      {hasSkills(gameId) && (
        <SkillSection gameId={gameId} level={level} gameSessions={gameSessions} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACE.lg },
});
