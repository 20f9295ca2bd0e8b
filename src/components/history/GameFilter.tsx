import { ScrollView, StyleSheet, View } from 'react-native';

import { GAME_IDS, GAME_METADATA, type GameId } from '../../constants/games';
import { GUTTER, SPACE } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { ActionButton } from '../ui/ActionButton';
import { layoutStyles } from '../ui/layoutStyles';

const FILTERS = [
  { gameId: undefined, label: 'All' },
  ...GAME_IDS.map((gameId) => ({ gameId, label: GAME_METADATA[gameId].name })),
];

interface GameFilterProps {
  /** Undefined selects All. */
  selectedGameId: GameId | undefined;
  onChange(gameId: GameId | undefined): void;
}

export function GameFilter({ selectedGameId, onChange }: GameFilterProps) {
  const triggerHaptic = useHaptics();
  return (
    <View role="radiogroup" style={[layoutStyles.contentColumn, styles.filter]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {FILTERS.map(({ gameId, label }) => (
          <ActionButton
            key={label}
            role="radio"
            label={label}
            aria-label={`Game: ${label}`}
            aria-checked={gameId === selectedGameId}
            variant={gameId === selectedGameId ? 'primary' : 'secondary'}
            isSmall
            style={styles.chip}
            onPress={() => {
              triggerHaptic('selection');
              onChange(gameId);
            }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The gutter is inside the scroll view, so that chips scroll to the edge of the screen.
  filter: { paddingHorizontal: 0 },
  chips: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  chip: { paddingHorizontal: SPACE.lg },
});
