import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { BottomInset } from './BottomInset';
import { layoutStyles } from './layoutStyles';

interface ScrollBodyProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  /** The screen's actions, pinned to the bottom. */
  footer?: ReactNode;
  /** A tall footer scrolls with the content where pinning it would leave too little room. */
  isFooterTall?: boolean;
}

export function ScrollBody({ ref, children, footer, isFooterTall }: ScrollBodyProps) {
  const { canPinTallFooter } = useTheme();
  const isFooterPinned = footer !== undefined && (canPinTallFooter || !isFooterTall);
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
      >
        <View style={[layoutStyles.contentColumn, styles.content]}>{children}</View>
        {!isFooterPinned && footerView}
      </ScrollView>
      {isFooterPinned && footerView}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  footer: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
