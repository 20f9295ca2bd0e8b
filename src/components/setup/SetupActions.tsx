import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { GameId } from '../../constants/games';
import { GUIDE_LESSONS } from '../../constants/guides';
import { useHistoryStore } from '../../hooks/useStores';
import { selectLastPlayedAt } from '../../session/conditionSummaries';
import { ActionButton } from '../ui/ActionButton';
import { IconNote } from '../ui/IconNote';
import { BookOpenIcon, InfoIcon } from '../ui/icons';

export function SetupActions({ gameId, onStart }: { gameId: GameId; onStart(): void }) {
  const hasGuide = GUIDE_LESSONS[gameId] !== undefined;
  const isFirstRun = useHistoryStore(
    (state) => selectLastPlayedAt(state.conditionSummaries, gameId) === undefined,
  );

  return (
    <>
      {hasGuide && isFirstRun && (
        <View style={styles.reminder}>
          <IconNote icon={InfoIcon}>First run? Review the guide before you start.</IconNote>
        </View>
      )}
      {hasGuide && (
        <ActionButton
          label="Review guide"
          icon={BookOpenIcon}
          variant="secondary"
          onPress={() => router.navigate(`/guide/${gameId}`)}
        />
      )}
      <ActionButton label="Start" onPress={onStart} />
    </>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', justifyContent: 'center' },
});
