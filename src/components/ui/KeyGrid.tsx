import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, FONT_SCALE_LIMIT, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useHaptics } from '../../hooks/useHaptics';
import { useTheme } from '../../hooks/useTheme';
import {
  BackspaceIcon,
  DivideIcon,
  EqualsIcon,
  MinusIcon,
  PlusIcon,
  XIcon,
  type Icon,
} from './icons';
import { KeyButton } from './KeyButton';
import { layoutStyles } from './layoutStyles';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface KeyAppearance {
  name: string;
  text?: string;
  icon?: Icon;
  isOperator?: boolean;
}

/** A key that is not listed is named and drawn as its own character. */
const KEY_APPEARANCES: Record<string, KeyAppearance> = {
  backspace: { name: 'Backspace', icon: BackspaceIcon },
  '.': { name: 'Decimal point' },
  ',': { name: 'Decimal comma' },
  '/': { name: 'Fraction bar' },
  '%': { name: 'Percent' },
  e: { name: 'e, times ten to the power of' },
  '-': { name: 'Negative exponent', text: '−' },
  C: { name: 'Clear' },
  '+': { name: 'Plus', icon: PlusIcon, isOperator: true },
  '−': { name: 'Minus', icon: MinusIcon, isOperator: true },
  '×': { name: 'Times', icon: XIcon, isOperator: true },
  '÷': { name: 'Divided by', icon: DivideIcon, isOperator: true },
  '(': { name: 'Open bracket', isOperator: true },
  ')': { name: 'Close bracket', isOperator: true },
  '!': { name: 'Factorial', text: 'n!', isOperator: true },
  '^': { name: 'To the power of', isOperator: true },
  '=': { name: 'Equals', icon: EqualsIcon, isOperator: true },
};

const KEY_COLORS = {
  default: { fill: 'surface', border: 'border', content: 'text' },
  muted: { fill: 'surfaceMuted', border: 'mutedBorder', content: 'text' },
  operator: { fill: 'accentPlate', border: 'accentBorder', content: 'accent' },
} as const;

interface KeyProps {
  isShort?: boolean;
  /** For keys on a surface, such as a sheet. */
  isMuted?: boolean;
  onKeyPress(key: string): void;
}

function Key({ value, isShort, isMuted, onKeyPress }: KeyProps & { value: string }) {
  const { colors, isCompact, notation } = useTheme();
  const triggerHaptic = useHaptics();
  const symbol = value === '.' ? notation.decimalSeparator : value;
  const { name, text = symbol, icon, isOperator } = KEY_APPEARANCES[symbol] ?? { name: value };
  const baseColors = isMuted ? KEY_COLORS.muted : KEY_COLORS.default;
  const { fill, border, content } = isOperator ? KEY_COLORS.operator : baseColors;

  return (
    <KeyButton
      label={name}
      style={[
        styles.key,
        !isShort && styles.tall,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
      onPress={() => {
        onKeyPress(value);
        triggerHaptic('selection');
      }}
    >
      {icon ? (
        <ThemedIcon
          icon={icon}
          size={isOperator ? SIZE.icon : SIZE.iconLarge}
          weight={isOperator ? 'bold' : 'regular'}
          color={content}
        />
      ) : (
        <ThemedText
          variant={isCompact ? 'heading' : 'prompt'}
          color={content}
          maxFontSizeMultiplier={FONT_SCALE_LIMIT.keypad}
        >
          {text}
        </ThemedText>
      )}
    </KeyButton>
  );
}

interface KeyGridProps extends KeyProps {
  /** Null leaves a cell empty. */
  rows: readonly (readonly (string | null)[])[];
  gap?: number;
}

export function KeyGrid({ rows, gap = SPACE.sm, ...keyProps }: KeyGridProps) {
  return (
    <View style={{ gap }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {row.map((value, columnIndex) => (
            <View key={columnIndex} style={layoutStyles.fill}>
              {value !== null && <Key value={value} {...keyProps} />}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { borderRadius: RADIUS.key, borderWidth: BORDER_WIDTH.hairline },
  tall: { minHeight: SIZE.control },
});
