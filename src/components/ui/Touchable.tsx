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

import { OPACITY, SIZE } from '../../constants/theme';
import { usePressStyle } from '../../hooks/usePressStyle';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control except a key, which uses `KeyButton`. */
export function Touchable({
  style,
  disabled,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps) {
  const { pressStyle, setIsPressed } = usePressStyle(disabled ? OPACITY.disabled : 1);

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      style={[styles.target, style, pressStyle]}
      onPressIn={(event) => {
        setIsPressed(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setIsPressed(false);
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
