import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../constants/theme';
import { useSessionState } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { layoutStyles } from '../../ui/layoutStyles';
import { ThemedText } from '../../ui/ThemedText';
import { DigitCells } from '../DigitCells';

function TypedDigits({ cellCount }: { cellCount: number }) {
  const input = useSessionState((state) => state.input);
  return <DigitCells digits={input} cellCount={cellCount} isEditable />;
}

export function DigitField({ cellCount }: { cellCount: number }) {
  const { isLargeText } = useTheme();
  const statusNotes = useSessionState(({ question }) => question.statusNotes);
  return (
    <View style={[styles.field, isLargeText && styles.cellsLast]}>
      <TypedDigits cellCount={cellCount} />
      <View style={layoutStyles.splitRow}>
        {statusNotes?.map((note) => (
          <ThemedText key={note} variant="caption" color="textSecondary">
            {note}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, justifyContent: 'center', gap: SPACE.lg },
  // Keeps the cells next to the keypad.
  cellsLast: { flexDirection: 'column-reverse' },
});
