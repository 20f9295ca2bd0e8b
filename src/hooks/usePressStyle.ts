import { interpolate, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION, OPACITY } from '../constants/theme';
import { useTheme } from './useTheme';

/** The press state is drawn on the UI thread, so `setIsPressed` causes no render. */
export function usePressStyle(restingOpacity = 1) {
  const { isReducedMotion } = useTheme();
  const pressProgress = useSharedValue(0);
  const pressedScale = isReducedMotion ? 1 : MOTION.pressScale;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restingOpacity, OPACITY.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function setIsPressed(isPressed: boolean) {
    const progress = isPressed ? 1 : 0;
    pressProgress.set(
      isReducedMotion ? progress : withTiming(progress, { duration: MOTION.pressMs }),
    );
  }

  return { pressStyle, setIsPressed };
}
