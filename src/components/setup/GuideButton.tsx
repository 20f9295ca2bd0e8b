import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { GameId, Level } from '../../constants/games';
import { GUIDE_LESSONS } from '../../games/guides';
import { useHasPlayed } from '../../hooks/useHasPlayed';
import { ActionButton } from '../ui/ActionButton';
import { IconNote } from '../ui/IconNote';
import { BookOpenIcon, InfoIcon } from '../ui/icons';

/** Renders nothing for a game without a guide. */
export function GuideButton({ gameId, level }: { gameId: GameId; level: Level }) {
  const hasPlayed = useHasPlayed(gameId);

  if (!GUIDE_LESSONS[gameId]) return null;

  return (
    <>
      {!hasPlayed && (
        <View style={styles.reminder}>
          <IconNote icon={InfoIcon}>First run? Review the guide before you start.</IconNote>
        </View>
      )}
      <ActionButton
        label="Review guide"
        icon={BookOpenIcon}
        variant="secondary"
        onPress={() => router.navigate(`/guide/${gameId}?level=${level}`)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reminder: { flexDirection: 'row', justifyContent: 'center' },
});
