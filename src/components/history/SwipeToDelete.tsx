import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReduceMotion } from 'react-native-reanimated';

import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { TrashIcon } from '../ui/icons';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

// The swipeable follows only the system's motion setting unless it is given this.
const REDUCED_MOTION_OPTIONS = { reduceMotion: ReduceMotion.Always };

interface SwipeToDeleteProps {
  onRequestDelete(): void;
  /** Must offer its own accessibility action: the swipe button is hidden from screen readers. */
  children: ReactNode;
}

export function SwipeToDelete({ onRequestDelete, children }: SwipeToDeleteProps) {
  const { colors, isReducedMotion } = useTheme();
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      animationOptions={isReducedMotion ? REDUCED_MOTION_OPTIONS : undefined}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Touchable
          aria-hidden
          aria-label="Delete session"
          style={[styles.button, { backgroundColor: colors.danger }]}
          onPress={() => {
            swipeable.close();
            onRequestDelete();
          }}
        >
          <ThemedIcon icon={TrashIcon} color="textOnAccent" />
          <ThemedText variant="label" color="textOnAccent">
            Delete
          </ThemedText>
        </Touchable>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', paddingHorizontal: SPACE.lg },
});
