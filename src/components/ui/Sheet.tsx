import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type Text } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, RADIUS, SIZE, SIZE_RATIO, SPACE } from '../../constants/theme';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useTheme } from '../../hooks/useTheme';
import { IconButton } from './ActionButton';
import { CaretDownIcon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';

interface SheetProps {
  title: string;
  /** Covers the screen's content. Otherwise that content shrinks to stay above the sheet. */
  isFullHeight?: boolean;
  /** Keeps the regular height in a compact window. */
  isTall?: boolean;
  /** Pinned below `children`, which stay scrolled to their end as key presses extend them. */
  keypad?: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Open for as long as it is mounted. It is not a Modal, which would pause play on Android. */
export function Sheet({ title, isFullHeight, isTall, keypad, onClose, children }: SheetProps) {
  const { colors, isReducedMotion, isLargeText, isCompact } = useTheme();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const titleRef = useInitialFocus<Text>();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const bottomPadding = { paddingBottom: insets.bottom + SPACE.md };
  const maxHeight = isCompact && !isTall ? SIZE.sheetCompactHeight : SIZE.sheetMaxHeight;
  const reservedHeight =
    Math.min(maxHeight, windowHeight * SIZE_RATIO.sheetToWindow) + insets.bottom;
  const sheetHeight = isFullHeight ? windowHeight * SIZE_RATIO.fullSheetToWindow : reservedHeight;
  useHardwareBack(onClose);

  return (
    <>
      <View style={{ height: reservedHeight }} />
      <BottomSheet
        index={0}
        snapPoints={[sheetHeight]}
        enableDynamicSizing={false}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        // An accessible container would hide its children from VoiceOver.
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animateOnMount={!isReducedMotion}
        overrideReduceMotion={isReducedMotion ? ReduceMotion.Always : ReduceMotion.Never}
        // The default background and handle are announced as sliders that do nothing.
        backgroundComponent={null}
        handleComponent={null}
        onClose={onClose}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.surface,
            { backgroundColor: colors.surface, borderColor: colors.controlBorder },
          ]}
        >
          <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
          <View style={layoutStyles.contentColumn}>
            <View style={layoutStyles.row}>
              <ThemedText
                ref={titleRef}
                role="heading"
                variant={isLargeText ? 'caption' : 'button'}
                style={layoutStyles.fill}
              >
                {title}
              </ThemedText>
              <IconButton label="Close" icon={CaretDownIcon} onPress={onClose} />
            </View>
          </View>
          <BottomSheetScrollView
            ref={scrollRef}
            // The library drops every element of a style array after the second.
            contentContainerStyle={StyleSheet.flatten([
              layoutStyles.contentColumn,
              styles.content,
              !keypad && bottomPadding,
            ])}
            onContentSizeChange={() => {
              if (keypad) scrollRef.current?.scrollToEnd({ animated: false });
            }}
          >
            {children}
          </BottomSheetScrollView>
          {keypad && <View style={[layoutStyles.contentColumn, bottomPadding]}>{keypad}</View>}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  surface: {
    flex: 1,
    marginHorizontal: -BORDER_WIDTH.hairline,
    borderWidth: BORDER_WIDTH.hairline,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: SPACE.xxl,
    height: SPACE.xs,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  content: { flexGrow: 1, gap: SPACE.xs, paddingVertical: SPACE.xs },
});
