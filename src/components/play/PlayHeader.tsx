import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SIZE, SPACE } from '../../constants/theme';
import { useProgress } from '../../hooks/useProgress';
import { useDispatchEvent } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { ActionButton } from '../ui/ActionButton';
import { PauseIcon, XIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { ProgressBar } from '../ui/ProgressBar';
import { ThemedText } from '../ui/ThemedText';

function ProgressText() {
  const { text, spokenText } = useProgress();
  return (
    <ThemedText
      aria-label={spokenText}
      variant="button"
      isCentered
      isTabular
      style={layoutStyles.fill}
    >
      {text}
    </ThemedText>
  );
}

function SessionProgressBar() {
  const { colors } = useTheme();
  const { ratio, spokenText } = useProgress();
  if (ratio === null) return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
  return <ProgressBar label="Progress" progress={ratio} valueText={spokenText} />;
}

export function PlayHeader({ hasButtons, onEnd }: { hasButtons: boolean; onEnd(): void }) {
  const { isLargeText } = useTheme();
  const dispatchEvent = useDispatchEvent();
  const buttonProps = {
    variant: 'plain',
    isSmall: true,
    isLabelHidden: isLargeText,
    style: !isLargeText && styles.button,
  } as const;

  return (
    <View style={styles.header}>
      <View style={[layoutStyles.row, styles.row]}>
        {hasButtons && <ActionButton label="End" icon={XIcon} onPress={onEnd} {...buttonProps} />}
        <ProgressText />
        {hasButtons && (
          <ActionButton
            label="Pause"
            icon={PauseIcon}
            onPress={() => dispatchEvent({ type: 'pause' })}
            {...buttonProps}
          />
        )}
      </View>
      <SessionProgressBar />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md },
  divider: { height: BORDER_WIDTH.hairline },
  row: { minHeight: SIZE.touchTarget },
  button: { minWidth: '27%' },
});
