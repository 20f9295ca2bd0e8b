import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, COLUMN_WIDTH, FONT_SCALE_LIMIT, SIZE, SPACE } from '../../constants/theme';
import { useProgress } from '../../hooks/useProgress';
import { useDispatchEvent } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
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
      maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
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

/** At large text the label and the icon do not both fit, so the icon is omitted. */
function HeaderButton({
  label,
  icon,
  onPress,
}: Pick<ActionButtonProps, 'label' | 'icon' | 'onPress'>) {
  const { isLargeText } = useTheme();
  return (
    <ActionButton
      label={label}
      icon={isLargeText ? undefined : icon}
      variant="plain"
      isSmall
      maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
      style={styles.button}
      onPress={onPress}
    />
  );
}

export function PlayHeader({ hasButtons, onEnd }: { hasButtons: boolean; onEnd(): void }) {
  const dispatchEvent = useDispatchEvent();

  return (
    <View style={styles.header}>
      <View style={[layoutStyles.row, styles.row]}>
        {hasButtons && <HeaderButton label="End" icon={XIcon} onPress={onEnd} />}
        <ProgressText />
        {hasButtons && (
          <HeaderButton
            label="Pause"
            icon={PauseIcon}
            onPress={() => dispatchEvent({ type: 'pause' })}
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
  button: { minWidth: COLUMN_WIDTH.headerButton },
});
