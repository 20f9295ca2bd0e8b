import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useHasSaveFailed, useStores } from '../../hooks/useStores';
import { ActionButton } from './ActionButton';
import { ArrowClockwiseIcon } from './icons';
import { layoutStyles } from './layoutStyles';
import { ThemedText } from './ThemedText';
import { useTheme } from '../../hooks/useTheme';

/** Stays until a write succeeds. It covers nothing, so play continues. */
export function SaveFailureNotice() {
  const { isLargeText } = useTheme();
  const { flushWrites } = useStores();
  const hasSaveFailed = useHasSaveFailed();
  if (!hasSaveFailed) return null;

  return (
    <View style={[layoutStyles.row, styles.notice]}>
      <ThemedText role="alert" variant="label" color="danger" style={layoutStyles.fill}>
        Could not save
      </ThemedText>
      <ActionButton
        label="Try again"
        icon={ArrowClockwiseIcon}
        variant="danger"
        isSmall
        isLabelHidden={isLargeText}
        onPress={() => void flushWrites()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACE.sm },
});
