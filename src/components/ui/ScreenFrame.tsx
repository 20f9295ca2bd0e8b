import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { layoutStyles } from './layoutStyles';
import { SaveFailureNotice } from './SaveFailureNotice';

/** The background and fixed header of a screen. Its body ends with a `BottomInset`. */
export function ScreenFrame({ header, children }: { header?: ReactNode; children: ReactNode }) {
  const { colors } = useTheme();
  const { top, right, left } = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: top,
    paddingRight: right,

    paddingLeft: left,
  };

  return (
    <View style={[layoutStyles.fill, insetStyle, { backgroundColor: colors.background }]}>
      <View style={[layoutStyles.contentColumn, styles.header]}>
        {header}
        <SaveFailureNotice />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
});
