import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { BORDER_WIDTH, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { BottomInset } from './BottomInset';
import { layoutStyles } from './layoutStyles';

interface ScrollBodyProps extends Pick<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  /** The screen's actions, pinned to the bottom. */
  footer?: ReactNode;
  /** A tall footer scrolls with the content unless the theme's `canPinTallFooter` is true. */
  isFooterTall?: boolean;
  /** Called when the viewport or the content is laid out with a new size. */
  onResize?(newHeight: { viewportHeight: number } | { contentHeight: number }): void;
}

export function ScrollBody({
  ref,
  children,
  footer,
  isFooterTall,
  onResize,
  onScroll,
}: ScrollBodyProps) {
  const { colors, canPinTallFooter } = useTheme();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isFooterPinned = footer !== undefined && (canPinTallFooter || !isFooterTall);
  // The line shows that content continues behind the footer.
  const hasDivider = isFooterPinned && contentHeight - viewportHeight > SPACE.md;
  const footerView = (
    <>
      {footer !== undefined && (
        <View style={[layoutStyles.contentColumn, styles.footer]}>{footer}</View>
      )}
      <BottomInset />
    </>
  );

  return (
    <>
      <ScrollView
        ref={ref}
        alwaysBounceVertical={false}
        style={layoutStyles.fill}
        contentContainerStyle={styles.container}
        onLayout={({ nativeEvent: { layout } }) => {
          setViewportHeight(layout.height);
          onResize?.({ viewportHeight: layout.height });
        }}
        onContentSizeChange={(_width, height) => {
          setContentHeight(height);
          onResize?.({ contentHeight: height });
        }}
        onScroll={onScroll}
      >
        <View style={[layoutStyles.contentColumn, styles.content]}>{children}</View>
        {!isFooterPinned && footerView}
      </ScrollView>
      {hasDivider && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
      {isFooterPinned && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  divider: { height: BORDER_WIDTH.hairline, marginBottom: -BORDER_WIDTH.hairline },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
