import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '../../constants/theme';
import type { SpanProgression } from '../../games/digitSpan/progression';
import { useTheme } from '../../hooks/useTheme';
import { createRange } from '../../utils/arrays';
import { DigitTile, type DigitTileVariant } from '../ui/DigitTile';

const LENGTH_COUNT = 7;
const LARGE_TEXT_LENGTH_COUNT = 5;
const UPCOMING_LENGTH_COUNT = 2;

function selectVariant(length: number, progression: SpanProgression): DigitTileVariant {
  if (length === progression.length) return progression.isOver ? 'danger' : 'outline';
  return length <= progression.longestSpan ? 'solid' : 'muted';
}

interface LengthRowProps {
  startLength: number;
  progression: SpanProgression;
}

/** Lengths up to the longest span are filled, and the current one is outlined. */
export function LengthRow({ startLength, progression }: LengthRowProps) {
  const { length, longestSpan } = progression;
  const count = useTheme().isLargeText ? LARGE_TEXT_LENGTH_COUNT : LENGTH_COUNT;
  const lastLength = Math.max(
    Math.min(startLength, length, longestSpan || length) + count - 1,
    length + UPCOMING_LENGTH_COUNT,
  );

  // The text around the row states the same facts.
  return (
    <View aria-hidden testID="length-row" style={styles.row}>
      {createRange(lastLength - count + 1, lastLength).map((tileLength) => (
        <DigitTile
          key={tileLength}
          digit={String(tileLength)}
          variant={selectVariant(tileLength, progression)}
          textVariant="label"
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.xs },
  tile: { flex: 1, borderRadius: RADIUS.pill },
});
