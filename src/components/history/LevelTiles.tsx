import { StyleSheet, View } from 'react-native';

import type { Level } from '../../constants/games';
import { BORDER_WIDTH, COLUMN_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useTheme } from '../../hooks/useTheme';
import { ProgressBar } from '../ui/ProgressBar';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

export interface LevelTile {
  level: Level;
  valueText?: string;
  detailText?: string;
  /** What a screen reader speaks after the level's name. */
  spokenText?: string;
  /** From 0 to 1. */
  progress?: number;
}

interface TileButtonProps {
  tile: LevelTile;
  isSelected: boolean;
  onPress(): void;
}

function TileButton({ tile, isSelected, onPress }: TileButtonProps) {
  const { colors, isLargeText } = useTheme();
  const { level, valueText, detailText, spokenText, progress } = tile;
  const name = `Level ${level}`;

  return (
    <Touchable
      role="radio"
      aria-label={spokenText ? `${name}, ${spokenText}` : name}
      aria-checked={isSelected}
      style={[
        styles.tile,
        isLargeText && styles.halfWidth,
        isSelected
          ? [styles.selected, { backgroundColor: colors.accentTint, borderColor: colors.accent }]
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
      onPress={onPress}
    >
      <ThemedText variant="caption" color={isSelected ? 'accent' : 'textSecondary'} isCentered>
        {name}
      </ThemedText>
      {valueText && (
        <ThemedText variant="label" isCentered>
          {valueText}
        </ThemedText>
      )}
      {detailText && (
        <ThemedText variant="caption" color="textSecondary" isCentered>
          {detailText}
        </ThemedText>
      )}
      {progress !== undefined && (
        <View aria-hidden style={styles.bar}>
          <ProgressBar label={name} valueText={valueText ?? ''} progress={progress} />
        </View>
      )}
    </Touchable>
  );
}

interface LevelTilesProps {
  tiles: readonly LevelTile[];
  selectedLevel: Level;
  onChange(level: Level): void;
}

export function LevelTiles({ tiles, selectedLevel, onChange }: LevelTilesProps) {
  const triggerHaptic = useHaptics();
  return (
    <View role="radiogroup" style={styles.tiles}>
      {tiles.map((tile) => (
        <TileButton
          key={tile.level}
          tile={tile}
          isSelected={tile.level === selectedLevel}
          onPress={() => {
            triggerHaptic('selection');
            if (tile.level !== selectedLevel) onChange(tile.level);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  // Padding plus border width is constant, so that selecting a tile moves nothing.
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    justifyContent: 'flex-start',
    paddingHorizontal: SPACE.xs - BORDER_WIDTH.hairline,
    paddingVertical: SPACE.sm - BORDER_WIDTH.hairline,
    borderWidth: BORDER_WIDTH.hairline,
    borderRadius: RADIUS.key,
  },
  selected: {
    paddingHorizontal: SPACE.xs - BORDER_WIDTH.emphasis,
    paddingVertical: SPACE.sm - BORDER_WIDTH.emphasis,
    borderWidth: BORDER_WIDTH.emphasis,
  },
  halfWidth: { flexBasis: COLUMN_WIDTH.tile },
  bar: { padding: SPACE.xs },
});
