import { memo, useState } from 'react';
import { View } from 'react-native';

import { isFullSession } from '../../session/completion';
import { parseConditionKey } from '../../session/condition';
import type { FinishedSession } from '../../session/records';
import { groupStandardSessions } from '../../session/statistics';
import { IconNote } from '../ui/IconNote';
import { InfoIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { ConditionPicker } from './ConditionPicker';
import { TrendPanel } from './TrendPanel';
import { TypeStatistics } from './TypeStatistics';

interface GameStatisticsProps {
  /** Every session of one game, newest first. */
  gameSessions: readonly FinishedSession[];
  today: Date;
  initialConditionKey: string | undefined;
}

export const GameStatistics = memo(function GameStatistics({
  gameSessions,
  today,
  initialConditionKey,
}: GameStatisticsProps) {
  const [selectedKey, setSelectedKey] = useState(initialConditionKey);
  const groups = groupStandardSessions(gameSessions);
  // Falls back to the condition played last, also when the selected one loses its last session.
  const group = groups.find(({ conditionKey }) => conditionKey === selectedKey) ?? groups[0];
  if (!group) {
    return (
      <IconNote icon={InfoIcon}>
        Practice and replay sessions do not count towards a trend.
      </IconNote>
    );
  }

  const fullSessions = group.sessions.filter(isFullSession);
  return (
    <>
      <View style={layoutStyles.stack}>
        <ConditionPicker
          groups={groups}
          selectedKey={group.conditionKey}
          onChange={setSelectedKey}
        />
        {fullSessions.length > 0 ? (
          <TrendPanel sessions={fullSessions} today={today} />
        ) : (
          <IconNote icon={InfoIcon}>
            No trend yet. Sessions that ended early are not plotted.
          </IconNote>
        )}
      </View>
      <TypeStatistics
        condition={parseConditionKey(group.conditionKey)}
        gameSessions={gameSessions}
      />
    </>
  );
});
