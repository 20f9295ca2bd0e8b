import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export function Panel({ isTinted, style, ...viewProps }: ViewProps & { isTinted?: boolean }) {
  const { colors } = useTheme();
  const colorStyle = isTinted
    ? { backgroundColor: colors.accentTint, borderColor: colors.accentBorder }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.panel, colorStyle, style]} {...viewProps} />;
}

/** A panel with one row per child, and a divider between rows. */
export function RowPanel({ isDense, children }: { isDense?: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <Panel style={styles.rowPanel}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={index}
          style={[
            styles.row,
            isDense && styles.denseRow,
            index > 0 && styles.divider,
            { borderColor: colors.border },
          ]}
        >
          {child}
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { borderWidth: BORDER_WIDTH.hairline, borderRadius: RADIUS.panel, padding: SPACE.lg },
  rowPanel: { paddingVertical: 0 },
  row: { paddingVertical: SPACE.md },
  denseRow: { paddingVertical: SPACE.sm },
  divider: { borderTopWidth: BORDER_WIDTH.hairline },
});
