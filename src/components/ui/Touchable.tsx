import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { SIZE } from '../../constants/theme';
import { useGuardedPress } from '../../hooks/useGuardedPress';
import { useTheme } from '../../hooks/useTheme';
import { toSpokenLabel } from '../../utils/speech';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  onPress?(): void;
  children?: ReactNode;
}

/**
 * The base of every control except a key, which uses `KeyButton`. A press starts the tap guard,
 * unless the control is a toggle: one with `aria-checked` or `aria-expanded`.
 */
export function Touchable({
  style,
  onPress,
  'aria-label': label,
  ...pressableProps
}: TouchableProps) {
  const { notation } = useTheme();
  const isToggle =
    (pressableProps['aria-checked'] ?? pressableProps['aria-expanded']) !== undefined;
  const { pressStyle, handleTouchDown, handleTouchUp, handlePress } = useGuardedPress({
    isDisabled: pressableProps.disabled ?? false,
    startsTapGuard: !isToggle,
    onPress,
  });

  return (
    <AnimatedPressable
      role="button"
      aria-label={label && toSpokenLabel(label, notation)}
      style={[styles.target, style, pressStyle]}
      onPressIn={handleTouchDown}
      onPressOut={handleTouchUp}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
