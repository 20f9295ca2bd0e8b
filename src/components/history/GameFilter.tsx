import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAME_IDS, GAME_METADATA, type GameId } from '../../constants/games';
import { GUTTER, SIZE, SPACE } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useTheme } from '../../hooks/useTheme';
import { ActionButton } from '../ui/ActionButton';
import { layoutStyles } from '../ui/layoutStyles';

const FILTER_VALUES = [undefined, ...GAME_IDS];

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onSelect(): void;
  /** `centerX` is the chip's centre, measured from the start of its row. */
  onRequestScroll(centerX: number): void;
}

function FilterChip({ label, isSelected, onSelect, onRequestScroll }: FilterChipProps) {
  const centerXRef = useRef(0);
  return (
    <ActionButton
      role="radio"
      label={label}
      aria-label={`Game: ${label}`}
      aria-checked={isSelected}
      variant={isSelected ? 'primary' : 'secondary'}
      isSmall
      style={styles.chip}
      onLayout={({ nativeEvent: { layout } }) => {
        centerXRef.current = layout.x + layout.width / 2;
        if (isSelected) onRequestScroll(centerXRef.current);
      }}
      onPress={() => {
        onRequestScroll(centerXRef.current);
        onSelect();
      }}
    />
  );
}

interface GameFilterProps {
  /** Undefined selects All. */
  selectedGameId: GameId | undefined;
  onChange(gameId: GameId | undefined): void;
}

export function GameFilter({ selectedGameId, onChange }: GameFilterProps) {
  const { isReducedMotion } = useTheme();
  const { width } = useWindowDimensions();
  const triggerHaptic = useHaptics();
  const scrollRef = useRef<ScrollView>(null);

  function scrollToChip(centerX: number) {
    scrollRef.current?.scrollTo({ x: centerX - width / 2, animated: !isReducedMotion });
  }

  function selectGame(gameId: GameId | undefined) {
    triggerHaptic('selection');
    onChange(gameId);
  }

  const chips = FILTER_VALUES.map((gameId) => (
    <FilterChip
      key={gameId ?? 'all'}
      label={gameId ? GAME_METADATA[gameId].name : 'All'}
      isSelected={gameId === selectedGameId}
      onSelect={() => selectGame(gameId)}
      onRequestScroll={scrollToChip}
    />
  ));

  // A scrolling row would be cut off at the edge of a tablet's column, so the chips wrap there.
  if (width > SIZE.contentMaxWidth) {
    return (
      <View role="radiogroup" style={[layoutStyles.contentColumn, styles.chips, styles.wrapping]}>
        {chips}
      </View>
    );
  }
  return (
    <View role="radiogroup">
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {chips}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingVertical: SPACE.sm },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
  chip: { paddingHorizontal: SPACE.lg },
});
