import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View, type Text } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BACKDROP_COLOR, GUTTER, SIZE, SPACE } from '../../constants/theme';
import { useServices } from '../../hooks/useStores';
import { useTapGuard } from '../../hooks/useTapGuard';
import { useTheme } from '../../hooks/useTheme';
import { layoutStyles } from './layoutStyles';
import { Panel } from './Panel';
import { ThemedText } from './ThemedText';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's Back and VoiceOver's escape gesture. */
  onDismiss(): void;
  /** The dialog's buttons. */
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const { isReducedMotion } = useTheme();
  const { accessibilityService } = useServices();
  const tapGuard = useTapGuard();
  const insets = useSafeAreaInsets();
  const titleRef = useRef<Text>(null);
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    if (isShown && titleRef.current) accessibilityService.moveFocus(titleRef.current);
  }, [accessibilityService, isShown, title]);

  // A radio can close a dialog, and its own press does not start the guard.
  useEffect(() => () => tapGuard.start(), [tapGuard]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isReducedMotion ? 'none' : 'fade'}
      onRequestClose={onDismiss}
      onShow={() => setIsShown(true)}
    >
      <View
        style={[
          styles.backdrop,
          { paddingTop: insets.top + GUTTER, paddingBottom: insets.bottom + GUTTER },
        ]}
      >
        <Panel accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.panel}>
          <ScrollView
            alwaysBounceVertical={false}
            style={layoutStyles.fitContent}
            contentContainerStyle={styles.content}
          >
            <View style={layoutStyles.stack}>
              <ThemedText ref={titleRef} role="heading" variant="heading">
                {title}
              </ThemedText>
              {message !== undefined && <ThemedText color="textSecondary">{message}</ThemedText>}
            </View>
            <View style={layoutStyles.stack}>{children}</View>
          </ScrollView>
        </Panel>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    backgroundColor: BACKDROP_COLOR,
  },
  panel: {
    width: '100%',
    maxWidth: SIZE.dialogMaxWidth,
    flexShrink: 1,
    padding: 0,
    overflow: 'hidden',
  },
  content: {
    gap: SPACE.xl,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.lg,
  },
});
