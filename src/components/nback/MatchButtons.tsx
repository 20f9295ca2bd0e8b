import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_LIMIT, SPACE } from '../../constants/theme';
import { MATCH_CHOICE, NO_MATCH_CHOICE } from '../../games/nback/constants';
import { useHaptics } from '../../hooks/useHaptics';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useDispatchEvent, useSessionState } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { selectCurrentItem } from '../../session/state';
import { ActionKey, type ActionKeyProps } from '../ui/ActionButton';
import { EqualsIcon, NotEqualsIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';

function MatchButton({ label, icon, ...keyProps }: Omit<ActionKeyProps, 'onPress'>) {
  const { isLargeText } = useTheme();
  const dispatchEvent = useDispatchEvent();
  const triggerHaptic = useHaptics();
  const isSelected = useSessionState(({ input }) => input === label);
  const isCorrect = useSessionState((state) => selectCurrentItem(state)?.isCorrect);
  const selectedVariant = isCorrect ? 'primary' : 'danger';

  return (
    <View style={layoutStyles.fill}>
      <ActionKey
        label={label}
        icon={isLargeText ? undefined : icon}
        variant={isSelected ? selectedVariant : 'accent'}
        isSelected={isSelected}
        maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
        pressesOnTouchDown
        onPress={() => {
          dispatchEvent({ type: 'selectChoice', choice: label });
          triggerHaptic('selection');
        }}
        {...keyProps}
      />
    </View>
  );
}

/** Stays mounted across trials, so that the screen reader's focus stays on a button. */
export function MatchButtons({ isEnabled }: { isEnabled: boolean }) {
  const matchButtonRef = useInitialFocus<View>();
  return (
    <View style={styles.row}>
      <MatchButton label={NO_MATCH_CHOICE} icon={NotEqualsIcon} isDisabled={!isEnabled} />
      <MatchButton
        ref={matchButtonRef}
        label={MATCH_CHOICE}
        icon={EqualsIcon}
        isDisabled={!isEnabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
});
