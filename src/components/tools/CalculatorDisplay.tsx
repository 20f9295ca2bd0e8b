import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_LIMIT } from '../../constants/theme';
import { formatExpression } from '../../games/calculator';
import { useAnnouncement } from '../../hooks/useScreenReader';
import { useCalculatorStore } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenInput } from '../../utils/speech';
import { layoutStyles } from '../ui/layoutStyles';
import { MathText } from '../ui/MathText';
import { ThemedText } from '../ui/ThemedText';

const TEXT_PROPS = { maxFontSizeMultiplier: FONT_SCALE_LIMIT.keypad };

/** `text` may have an incomplete number, such as `5.`. */
function buildExpressionProps(text: string) {
  return {
    ...TEXT_PROPS,
    textKind: 'numeric',
    'aria-label': toSpokenInput(text),
    children: text,
  } as const;
}

/** At large text, a result replaces its expression, so that the formula above stays visible. */
export function CalculatorDisplay() {
  const { isCompact, isLargeText } = useTheme();
  const calculator = useCalculatorStore((state) => state.calculator);
  const { result, errorMessage } = calculator;
  const expression = formatExpression(calculator);
  useAnnouncement(errorMessage ?? result?.text);

  return (
    <View style={[layoutStyles.splitRow, styles.display]}>
      {result && !isLargeText && (
        <MathText color="textSecondary" {...buildExpressionProps(`${expression} =`)} />
      )}
      {result && (
        <MathText variant={isLargeText ? 'heading' : 'prompt'} isTabular {...TEXT_PROPS}>
          {result.text}
        </MathText>
      )}
      {!result && expression !== '' && (
        <MathText
          variant={isCompact ? 'button' : 'heading'}
          isTabular
          {...buildExpressionProps(expression)}
        />
      )}
      {(errorMessage !== undefined || expression === '') && (
        <ThemedText
          variant="caption"
          color={errorMessage ? 'danger' : 'textSecondary'}
          {...TEXT_PROPS}
        >
          {errorMessage ?? 'It never fills in your answer.'}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1, alignContent: 'center' },
});
