import { useRef, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';
import { BaseButton, State } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { SIZE } from '../../constants/theme';
import { useGuardedPress } from '../../hooks/useGuardedPress';

// On Android, BaseButton ignores an accessibility click unless TalkBack is on. This action replaces
// that click, so Switch Access and Voice Access work too. iOS sends a touch instead.
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

export interface KeyButtonProps {
  ref?: Ref<View>;
  label: string;
  style?: StyleProp<ViewStyle>;
  isDisabled?: boolean;
  isSelected?: boolean;
  /** Calls `onPress` when the finger lands, not when it lifts. */
  pressesOnTouchDown?: boolean;
  /** For a key that leaves the keypad, such as Submit. */
  startsTapGuard?: boolean;
  onPress(): void;
  children: ReactNode;
}

/**
 * Accepts a touch while another finger is down, as in playing with two thumbs. React Native's
 * Pressable would drop that touch, because only one view is the responder at a time.
 */
export function KeyButton({
  ref,
  label,
  style,
  isDisabled = false,
  isSelected,
  pressesOnTouchDown,
  startsTapGuard = false,
  onPress,
  children,
}: KeyButtonProps) {
  const { pressStyle, handleTouchDown, handleTouchUp, handlePress } = useGuardedPress({
    isDisabled,
    startsTapGuard,
    onPress,
  });
  const isDownRef = useRef(false);

  function handleStateChange(state: State) {
    // One touch is BEGAN, ACTIVE or both in turn, depending on the platform.
    const isDown = state === State.BEGAN || state === State.ACTIVE;
    if (isDown === isDownRef.current) return;
    isDownRef.current = isDown;
    if (isDown) handleTouchDown();
    else handleTouchUp();
    if (isDown && pressesOnTouchDown) handlePress();
  }

  return (
    <BaseButton
      // BaseButton forwards `ref` to its native view, but declares another type for it.
      ref={ref as Ref<ComponentType>}
      exclusive={false}
      rippleColor="transparent"
      style={styles.target}
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      // The native button reads only `accessibilityState`, and the preview only `aria-disabled`.
      accessibilityState={{ disabled: isDisabled, selected: isSelected }}
      aria-disabled={isDisabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handlePress}
      onHandlerStateChange={({ nativeEvent }) => handleStateChange(nativeEvent.state)}
      onPress={pressesOnTouchDown ? undefined : handlePress}
    >
      <Animated.View style={[styles.content, style, pressStyle]}>{children}</Animated.View>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: SIZE.touchTarget },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
