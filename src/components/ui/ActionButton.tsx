import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, FONT_SCALE_LIMIT, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import type { Icon } from './icons';
import { KeyButton, type KeyButtonProps } from './KeyButton';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', border: 'accent', content: 'textOnAccent' },
  secondary: { fill: 'background', border: 'controlBorder', content: 'text' },
  choice: { fill: 'surface', border: 'controlBorder', content: 'text' },
  accent: { fill: 'surface', border: 'accent', content: 'accent' },
  plain: { fill: 'surface', border: 'border', content: 'text' },
  danger: { fill: 'background', border: 'danger', content: 'danger' },
} satisfies Record<string, Record<string, ColorName>>;

interface ButtonAppearance {
  label: string;
  icon?: Icon;
  variant?: keyof typeof VARIANT_COLORS;
  isSmall?: boolean;
  /** Shows only the icon; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export type ActionButtonProps = ButtonAppearance & Omit<TouchableProps, 'children'>;
type ActionKeyProps = ButtonAppearance & Omit<KeyButtonProps, 'children'>;

/** Replaces the appearance props with the `style` and `children` that draw them. */
function useButtonProps<Props extends ButtonAppearance>({
  label,
  icon,
  variant = 'primary',
  isSmall,
  isLabelHidden,
  maxFontSizeMultiplier = FONT_SCALE_LIMIT.default,
  style,
  ...controlProps
}: Props) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return {
    ...controlProps,
    style: [
      styles.button,
      !isSmall && styles.large,
      !isLabelHidden && styles.labelled,
      { backgroundColor: colors[fill], borderColor: colors[border] },
      style,
    ],
    children: (
      <>
        {icon && <ThemedIcon icon={icon} color={content} />}
        {!isLabelHidden && (
          <ThemedText
            variant={isSmall ? 'label' : 'button'}
            color={content}
            isCentered
            maxFontSizeMultiplier={maxFontSizeMultiplier}
          >
            {label}
          </ThemedText>
        )}
      </>
    ),
  };
}

export function ActionButton(props: ActionButtonProps) {
  const buttonProps = useButtonProps(props);
  return <Touchable aria-label={props.label} {...buttonProps} />;
}

/** An `ActionButton` that also accepts a touch while another finger is down. Not for a dialog. */
export function ActionKey(props: ActionKeyProps) {
  const buttonProps = useButtonProps(props);
  return <KeyButton label={props.label} {...buttonProps} />;
}

export function IconButton(props: Pick<ActionButtonProps, 'label' | 'onPress'> & { icon: Icon }) {
  return <ActionButton variant="plain" isSmall isLabelHidden {...props} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    maxWidth: '100%',
    borderRadius: RADIUS.pill,
    borderWidth: BORDER_WIDTH.hairline,
  },
  large: { minHeight: SIZE.control },
  labelled: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
});
