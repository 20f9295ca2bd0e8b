import { View } from 'react-native';

import { useHistoryStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatBestAccuracy, formatBestScore } from '../../session/sessionText';
import { formatRelativeDate } from '../../utils/dateFormat';
import { toSpokenScore } from '../../utils/speech';
import { TrophyIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { RowPanel } from '../ui/Panel';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';

export function ConditionBest({ conditionKey }: { conditionKey: string }) {
  const today = useToday();
  const { notation } = useTheme();
  const best = useHistoryStore((state) => state.bests[conditionKey]);

  return (
    <RowPanel>
      <View style={layoutStyles.splitRow}>
        <View style={layoutStyles.fitContent}>
          <ThemedText variant="label">Best for this setup</ThemedText>
          <ThemedText variant="caption" color="textSecondary">
            {best
              ? `${formatBestAccuracy(best)} accuracy · ${formatRelativeDate(best.achievedAt, today, notation)}`
              : 'No best yet'}
          </ThemedText>
        </View>
        {best && (
          <View style={layoutStyles.row}>
            <ThemedIcon icon={TrophyIcon} color="accent" weight="duotone" />
            <ThemedText
              variant="button"
              isTabular
              aria-label={toSpokenScore(formatBestScore(best))}
            >
              {formatBestScore(best)}
            </ThemedText>
          </View>
        )}
      </View>
    </RowPanel>
  );
}
