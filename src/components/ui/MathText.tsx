import { useTheme } from '../../hooks/useTheme';
import { NO_BREAK_SPACE } from '../../utils/numberFormat';
import { toSpokenMath } from '../../utils/speech';
import { ThemedText, type ThemedTextProps } from './ThemedText';

// The spaces around an operator, except before a parenthesis.
const OPERATOR_SPACING_PATTERN = / ([×÷+−]) (?!\()/g;
// The space before a result.
const RESULT_SPACING_PATTERN = /([=≈]) /g;
// The spaces within a duration such as `2 h 30 min`.
const DURATION_SPACING_PATTERN = / (?=h\b|min\b|\d+ min\b)/g;

/** Text whose fractions, powers and operators a screen reader speaks as words. */
export function MathText({ children, ...textProps }: ThemedTextProps & { children: string }) {
  const { isLargeText } = useTheme();
  // No-break spaces keep an expression on one line, unless large text needs it to wrap.
  const text = isLargeText
    ? children
    : children
        .replace(OPERATOR_SPACING_PATTERN, `${NO_BREAK_SPACE}$1${NO_BREAK_SPACE}`)
        .replace(RESULT_SPACING_PATTERN, `$1${NO_BREAK_SPACE}`)
        .replace(DURATION_SPACING_PATTERN, NO_BREAK_SPACE);
  return (
    <ThemedText aria-label={toSpokenMath(children)} {...textProps}>
      {text}
    </ThemedText>
  );
}
