import { StyleSheet, View } from 'react-native';

import { SIZE } from '../../constants/theme';
import { formatExpression } from '../../games/calculator';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useCalculatorStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { KeyGrid } from '../ui/KeyGrid';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { ThemedText } from '../ui/ThemedText';

const KEY_ROWS = [
  ['1', '2', '3', '÷'],
  ['4', '5', '6', '×'],
  ['7', '8', '9', '−'],
  ['.', '0', 'backspace', '+'],
  ['C', '='],
];

const COMPACT_KEY_ROWS = [
  ['1', '2', '3', '×', '÷'],
  ['4', '5', '6', '+', '−'],
  ['7', '8', '9', 'C', 'backspace'],
  ['.', '0', '='],
];

/** At large text it keeps to one line where it can, so that every key stays in view. */
function CalculatorDisplay() {
  const { isLargeText } = useTheme();
  const calculator = useCalculatorStore((state) => state.calculator);
  const { result, errorMessage } = calculator;
  const expression = formatExpression(calculator);
  useAnnouncement(errorMessage ?? result?.text);

  if (result) {
    return (
      <>
        {!isLargeText && <MathText color="textSecondary">{`${expression} =`}</MathText>}
        <MathText variant={isLargeText ? 'heading' : 'prompt'} isTabular>
          {result.text}
        </MathText>
      </>
    );
  }
  return (
    <>
      {expression !== '' && (
        <MathText variant="heading" isTabular>
          {expression}
        </MathText>
      )}
      {errorMessage !== undefined && (
        <ThemedText variant="caption" color="danger">
          {errorMessage}
        </ThemedText>
      )}
      {expression === '' && errorMessage === undefined && (
        <ThemedText variant="caption" color="textSecondary">
          {isLargeText ? 'For rough work only.' : 'It never fills in your answer.'}
        </ThemedText>
      )}
    </>
  );
}

export function Calculator() {
  const { isCompact } = useTheme();
  const pressKey = useCalculatorStore((state) => state.pressKey);
  return (
    <>
      <View style={[layoutStyles.splitRow, styles.display]}>
        <CalculatorDisplay />
      </View>
      <KeyGrid
        rows={isCompact ? COMPACT_KEY_ROWS : KEY_ROWS}
        isShort
        isMuted
        onKeyPress={pressKey}
      />
    </>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignContent: 'center', minHeight: SIZE.touchTarget },
});
