import { StyleSheet } from 'react-native';

import { BORDER_WIDTH, FONT_SCALE_LIMIT, RADIUS, SIZE, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../utils/colors';
import type { Icon } from './icons';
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

export interface ActionButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Icon;
  variant?: keyof typeof VARIANT_COLORS;
  isSmall?: boolean;
  /** Shows only the icon; `label` remains the accessible name. */
  isLabelHidden?: boolean;
  maxFontSizeMultiplier?: number;
}

export function ActionButton({
  label,
  icon: LeadingIcon,
  variant = 'primary',
  isSmall,
  isLabelHidden,
  maxFontSizeMultiplier = FONT_SCALE_LIMIT.default,
  style,
  ...touchableProps
}: ActionButtonProps) {
  const { colors } = useTheme();
  const { fill, border, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        !isSmall && styles.large,
        !isLabelHidden && styles.labelled,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {LeadingIcon && <LeadingIcon size={SIZE.icon} color={colors[content]} />}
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
    </Touchable>
  );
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
