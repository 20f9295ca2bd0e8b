import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { BORDER_WIDTH, FONT_SCALE_LIMIT, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { NO_BREAK_SPACE } from '../../utils/numberFormat';
import { toSpokenDigits } from '../../utils/speech';
import { useThemedTextProps } from '../ui/ThemedText';

interface DigitCellProps {
  digit: string;
  isNext: boolean;
}

const DigitCell = memo(function DigitCell({ digit, isNext }: DigitCellProps) {
  const { colors, isCompact, isLargeText } = useTheme();
  const colorStyle = isNext
    ? {
        backgroundColor: colors.accentPlate,
        borderColor: colors.accent,
        outlineColor: colors.accent,
      }
    : { backgroundColor: colors.surface, borderColor: colors.controlBorder };
  const textProps = useThemedTextProps({
    variant: isLargeText ? 'prompt' : 'title',
    isCentered: true,
    isTabular: true,
    maxFontSizeMultiplier: FONT_SCALE_LIMIT.timed,
    style: [styles.cell, isCompact && styles.shortCell, isNext && styles.nextCell, colorStyle],
  });

  // A no-break space gives an empty cell the line height of a digit.
  return <Text {...textProps}>{digit || NO_BREAK_SPACE}</Text>;
});

interface DigitCellsProps {
  digits: string;
  cellCount: number;
  isEditable?: boolean;
}

export function DigitCells({ digits, cellCount, isEditable = false }: DigitCellsProps) {
  const label = `${isEditable ? 'Your answer' : 'Digits'}: ${toSpokenDigits(digits) || 'empty'}`;
  return (
    <View accessible aria-label={label} style={styles.cells}>
      {Array.from({ length: cellCount }, (_, index) => (
        <DigitCell
          key={index}
          digit={digits.charAt(index)}
          isNext={isEditable && index === digits.length}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACE.sm },
  cell: {
    width: SIZE.digitCell,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.plate,
    borderWidth: BORDER_WIDTH.hairline,
  },
  shortCell: { paddingVertical: SPACE.xs },
  nextCell: { outlineStyle: 'solid', outlineWidth: BORDER_WIDTH.hairline },
});
