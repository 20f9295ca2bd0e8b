import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_LIMIT, SPACE } from '../../../constants/theme';
import { MATCH_CHOICE, NO_MATCH_CHOICE } from '../../../games/nback/constants';
import { useHaptics } from '../../../hooks/useHaptics';
import { useInitialFocus } from '../../../hooks/useScreenReader';
import { useDispatchEvent, useSessionState } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { useTouchDown } from '../../../hooks/useTouchDown';
import { ActionButton, type ActionButtonProps } from '../../ui/ActionButton';
import { EqualsIcon, NotEqualsIcon } from '../../ui/icons';

function MatchButton({ label, icon, ...buttonProps }: ActionButtonProps) {
  const { isLargeText } = useTheme();
  const dispatchEvent = useDispatchEvent();
  const triggerHaptic = useHaptics();
  const isSelected = useSessionState(({ input }) => input === label);
  const pressHandlers = useTouchDown(() => {
    dispatchEvent({ type: 'selectChoice', choice: label });
    triggerHaptic('selection');
  });

  return (
    <ActionButton
      label={label}
      icon={isLargeText ? undefined : icon}
      variant={isSelected ? 'primary' : 'accent'}
      aria-selected={isSelected}
      maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
      style={styles.button}
      {...pressHandlers}
      {...buttonProps}
    />
  );
}

/** Stays mounted across trials, so that the screen reader's focus stays on a button. */
export function MatchButtons({ isEnabled }: { isEnabled: boolean }) {
  const matchButtonRef = useInitialFocus<View>();
  return (
    <View style={styles.row}>
      <MatchButton label={NO_MATCH_CHOICE} icon={NotEqualsIcon} disabled={!isEnabled} />
      <MatchButton
        ref={matchButtonRef}
        label={MATCH_CHOICE}
        icon={EqualsIcon}
        disabled={!isEnabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
