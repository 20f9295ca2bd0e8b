import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_LIMIT, SPACE } from '../../constants/theme';
import {
  BASIC_OPERATOR_ROWS,
  FORMULA_OPERATOR_ROWS,
  NUMBER_KEY_ROWS,
} from '../../games/calculator/keys';
import { useCalculatorStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { KeyGrid } from '../ui/KeyGrid';
import { MathText } from '../ui/MathText';
import { Sheet } from '../ui/Sheet';
import { CalculatorDisplay } from './CalculatorDisplay';

/** Its width is proportional to its column count, so that keys match across groups. */
function KeyGroup({ rows }: { rows: string[][] }) {
  const { isCompact } = useTheme();
  const pressKey = useCalculatorStore((state) => state.pressKey);
  return (
    <View style={{ flex: rows[0]?.length }}>
      <KeyGrid rows={rows} isShort={isCompact} isMuted gap={SPACE.xs} onKeyPress={pressKey} />
    </View>
  );
}

/** With a `formula`, it also has the factorial and power keys. */
export function CalculatorSheet({ formula, onClose }: { formula?: string; onClose(): void }) {
  const { fontScale, isLargeText } = useTheme();
  const hasFormula = formula !== undefined;
  return (
    <Sheet
      title={hasFormula ? 'Calculation support' : 'Scratch calculator'}
      isTall={hasFormula && fontScale > 1}
      keypad={
        <View style={styles.keypad}>
          <KeyGroup rows={NUMBER_KEY_ROWS} />
          <KeyGroup rows={hasFormula ? FORMULA_OPERATOR_ROWS : BASIC_OPERATOR_ROWS} />
        </View>
      }
      onClose={onClose}
    >
      {hasFormula && (
        <MathText
          variant={isLargeText ? 'label' : 'button'}
          color="accent"
          maxFontSizeMultiplier={FONT_SCALE_LIMIT.keypad}
        >
          {formula}
        </MathText>
      )}
      <CalculatorDisplay />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', gap: SPACE.sm },
});
