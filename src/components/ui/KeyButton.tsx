import type { ReactNode } from 'react';
import { Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { BaseButton, State } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { SIZE } from '../../constants/theme';
import { usePressStyle } from '../../hooks/usePressStyle';

// On Android, BaseButton ignores an accessibility click unless TalkBack is on. This action replaces
// that click, so Switch Access and Voice Access work too. iOS sends a touch instead.
const ACCESSIBILITY_ACTIONS = Platform.select({ android: [{ name: 'activate' }] });

interface KeyButtonProps {
  label: string;
  style: StyleProp<ViewStyle>;
  onPress(): void;
  children: ReactNode;
}

/**
 * Accepts a touch while another key is still down, as in typing with two thumbs. React Native's
 * Pressable would drop that touch, because only one view is the responder at a time.
 */
export function KeyButton({ label, style, onPress, children }: KeyButtonProps) {
  const { pressStyle, setIsPressed } = usePressStyle();

  return (
    <BaseButton
      exclusive={false}
      rippleColor="transparent"
      style={styles.target}
      accessible
      accessibilityRole="button"
      accessibilityLabel={label}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onPress}
      // Touch-down is BEGAN on Android and ACTIVE on iOS.
      onHandlerStateChange={({ nativeEvent: { state } }) =>
        setIsPressed(state === State.BEGAN || state === State.ACTIVE)
      }
      onPress={onPress}
    >
      <Animated.View style={[styles.content, style, pressStyle]}>{children}</Animated.View>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minHeight: SIZE.touchTarget },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
