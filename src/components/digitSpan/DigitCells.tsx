import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, FONT_SCALE_LIMIT, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useContentWidth } from '../../hooks/useContentWidth';
import { useTheme } from '../../hooks/useTheme';
import { NO_BREAK_SPACE } from '../../utils/numberFormat';
import { toSpokenDigits } from '../../utils/speech';
import { ThemedText } from '../ui/ThemedText';
import { balanceColumns } from './alignmentLayout';

const CELL_GAP = SPACE.sm;

interface DigitCellProps {
  digit: string;
  isNext: boolean;
  width: number;
}

const DigitCell = memo(function DigitCell({ digit, isNext, width }: DigitCellProps) {
  const { colors, isCompact, isLargeText } = useTheme();
  const colorStyle = isNext
    ? {
        backgroundColor: colors.accentPlate,
        borderColor: colors.accent,
        outlineColor: colors.accent,
      }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  const isLarge = width >= SIZE.largeDigitCellMinWidth;
  const smallVariant = isLargeText ? 'prompt' : 'title';

  return (
    <ThemedText
      variant={isLarge ? 'score' : smallVariant}
      // A large digit exceeds the largest scaled size of a small one.
      allowFontScaling={!isLarge}
      isCentered
      isTabular
      maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
      style={[
        styles.cell,
        isCompact && styles.shortCell,
        isNext && styles.nextCell,
        colorStyle,
        { width },
      ]}
    >
      {/* A no-break space gives an empty cell the line height of a digit. */}
      {digit || NO_BREAK_SPACE}
    </ThemedText>
  );
});

/** Cells are large if they fit in `maxRowCount` rows. */
function layOutCells(cellCount: number, width: number, maxRowCount: number) {
  const maxColumnCount = Math.floor((width + CELL_GAP) / (SIZE.largeDigitCellMinWidth + CELL_GAP));
  if (cellCount > maxRowCount * maxColumnCount)
    return { cellWidth: SIZE.digitCell, rowWidth: width };
  const columnCount = balanceColumns(cellCount, maxColumnCount);
  const cellWidth = Math.min(
    SIZE.largeDigitCellMaxWidth,
    Math.floor((width + CELL_GAP) / columnCount) - CELL_GAP,
  );
  return { cellWidth, rowWidth: columnCount * (cellWidth + CELL_GAP) };
}

interface DigitCellsProps {
  digits: string;
  cellCount: number;
  isEditable?: boolean;
}

export function DigitCells({ digits, cellCount, isEditable = false }: DigitCellsProps) {
  const { isCompact } = useTheme();
  // An editable field shares the window with the keypad.
  const maxRowCount = isEditable && isCompact ? 1 : 2;
  const { cellWidth, rowWidth } = layOutCells(cellCount, useContentWidth(), maxRowCount);
  const label = `${isEditable ? 'Your answer' : 'Digits'}: ${toSpokenDigits(digits) || 'empty'}`;
  return (
    <View accessible aria-label={label} style={[styles.cells, { maxWidth: rowWidth }]}>
      {Array.from({ length: cellCount }, (_, index) => (
        <DigitCell
          key={index}
          width={cellWidth}
          digit={digits.charAt(index)}
          isNext={isEditable && index === digits.length}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    gap: CELL_GAP,
  },
  cell: {
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.plate,
    borderWidth: BORDER_WIDTH.hairline,
  },
  shortCell: { paddingVertical: SPACE.xs },
  nextCell: { outlineStyle: 'solid', outlineWidth: BORDER_WIDTH.hairline },
});
