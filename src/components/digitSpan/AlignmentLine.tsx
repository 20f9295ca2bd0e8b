import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import type { Segment } from '../../games/digitSpan/alignment';
import { useTheme } from '../../hooks/useTheme';
import { computeSum, getElement } from '../../utils/arrays';
import { NO_BREAK_SPACE } from '../../utils/numberFormat';
import { AnchoredLabels } from '../figures/AnchoredLabels';
import { DigitTile } from '../ui/DigitTile';
import { ThemedText } from '../ui/ThemedText';
import { countColumns, TILE_GAP } from './alignmentLayout';

const BRACKET_INSET = SPACE.sm;

interface AlignmentLineProps {
  segments: readonly Segment[];
  columnWidth: number;
}

function TileRow({
  segments,
  columnWidth,
  side,
}: AlignmentLineProps & { side: 'shown' | 'entered' }) {
  const { isCompact, isLargeText } = useTheme();
  const tiles = segments.flatMap((segment) =>
    [...segment[side].padEnd(countColumns(segment), NO_BREAK_SPACE)].map((digit) => {
      const isEmpty = digit === NO_BREAK_SPACE;
      const variants = {
        shown: isEmpty ? 'plain' : 'outline',
        entered: segment.kind === 'correct' ? 'muted' : 'danger',
      } as const;
      return { digit, isEmpty, variant: variants[side] };
    }),
  );

  return (
    <View style={styles.row}>
      {tiles.map(({ digit, isEmpty, variant }, index) => (
        <DigitTile
          key={index}
          digit={digit}
          variant={variant}
          textVariant={isLargeText ? 'heading' : 'title'}
          style={[
            { width: columnWidth - TILE_GAP },
            !isCompact && styles.tallTile,
            isEmpty && styles.emptyTile,
          ]}
        />
      ))}
    </View>
  );
}

/** A bracket and a word under each error. */
function ErrorMarks({ segments, columnWidth }: AlignmentLineProps) {
  const { colors } = useTheme();
  const widths = segments.map((segment) => countColumns(segment) * columnWidth);
  const marks = segments
    .map((segment, index) => ({
      kind: segment.kind,
      left: computeSum(widths.slice(0, index)),
      width: getElement(widths, index) - TILE_GAP,
    }))
    .filter(({ kind }) => kind !== 'correct');

  return (
    <View>
      <View style={styles.brackets}>
        {marks.map(({ left, width }) => (
          <View
            key={left}
            style={[
              styles.bracket,
              {
                left: left + BRACKET_INSET,
                width: width - 2 * BRACKET_INSET,
                borderColor: colors.danger,
              },
            ]}
          />
        ))}
      </View>
      <AnchoredLabels
        labels={marks.map(({ kind, left, width }) => ({ text: kind, x: left + width / 2 }))}
        // A word can be wider than a line of one column.
        width={Math.max(computeSum(widths), 2 * columnWidth) - TILE_GAP}
        color="danger"
      />
    </View>
  );
}

export function AlignmentLine(props: AlignmentLineProps) {
  return (
    <View style={styles.line}>
      <ThemedText variant="caption" color="textSecondary">
        Shown
      </ThemedText>
      <TileRow side="shown" {...props} />
      <ThemedText variant="caption" color="textSecondary">
        You entered
      </ThemedText>
      <TileRow side="entered" {...props} />
      <ErrorMarks {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { gap: SPACE.xs },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tallTile: { paddingVertical: SPACE.sm },
  emptyTile: { borderStyle: 'dashed' },
  brackets: { height: SPACE.sm },
  bracket: {
    position: 'absolute',
    height: '100%',
    borderWidth: BORDER_WIDTH.emphasis,
    borderTopWidth: 0,
  },
});
