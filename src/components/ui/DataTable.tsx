import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import type { PromptTable } from '../../games/item';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenMath } from '../../utils/speech';
import { layoutStyles } from './layoutStyles';
import { MathText } from './MathText';

interface RowProps {
  headings: readonly string[];
  cells: readonly string[];
}

function describeRow({ headings, cells }: RowProps): string {
  const texts = cells.map((cell, index) => (index === 0 ? cell : `${headings[index]}: ${cell}`));
  return toSpokenMath(texts.join('. '));
}

function ColumnCells({ cells, isHeading }: { cells: readonly string[]; isHeading?: boolean }) {
  return (
    <View style={layoutStyles.row}>
      {cells.map((cell, index) => (
        <MathText
          key={index}
          variant={isHeading ? 'caption' : 'label'}
          color={isHeading ? 'textSecondary' : 'text'}
          isTabular
          style={index === 0 ? styles.rowHeading : styles.value}
        >
          {cell}
        </MathText>
      ))}
    </View>
  );
}

/** At large text the columns do not fit, so each value is listed with its heading. */
function StackedCells({ headings, cells: [rowHeading = '', ...values] }: RowProps) {
  return (
    <>
      <MathText variant="label">{rowHeading}</MathText>
      {values.map((value, index) => (
        <View key={index} style={layoutStyles.splitRow}>
          <MathText variant="caption" color="textSecondary">
            {headings[index + 1] ?? ''}
          </MathText>
          <MathText isTabular>{value}</MathText>
        </View>
      ))}
    </>
  );
}

export function DataTable({ table }: { table: PromptTable }) {
  const { colors, isLargeText } = useTheme();
  const [headings = [], ...rows] = table.rows;
  return (
    <View>
      {table.note !== undefined && (
        <MathText variant="label" color="accent">
          {table.note}
        </MathText>
      )}
      {!isLargeText && (
        <View aria-hidden style={styles.row}>
          <ColumnCells cells={headings} isHeading />
        </View>
      )}
      {rows.map((cells, index) => (
        <View
          key={index}
          accessible
          aria-label={describeRow({ headings, cells })}
          style={[styles.row, styles.divider, { borderColor: colors.border }]}
        >
          {isLargeText ? (
            <StackedCells headings={headings} cells={cells} />
          ) : (
            <ColumnCells cells={cells} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.xs / 2 },
  divider: { borderTopWidth: BORDER_WIDTH.hairline },
  rowHeading: { flex: 4 },
  value: { flex: 3, textAlign: 'right' },
});
