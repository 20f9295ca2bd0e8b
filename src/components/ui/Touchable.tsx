import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION, OPACITY, SIZE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. Its press state is drawn on the UI thread and renders nothing. */
export function Touchable({
  style,
  disabled,
  onPressIn,
  onPressOut,
  ...pressableProps
}: TouchableProps) {
  const { isReducedMotion } = useTheme();
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? OPACITY.disabled : 1;
  const pressedScale = isReducedMotion ? 1 : MOTION.pressScale;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, OPACITY.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function setPressProgress(progress: number) {
    pressProgress.set(
      isReducedMotion ? progress : withTiming(progress, { duration: MOTION.pressMs }),
    );
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      style={[styles.target, style, pressStyle]}
      onPressIn={(event) => {
        setPressProgress(1);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        setPressProgress(0);
        onPressOut?.(event);
      }}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
