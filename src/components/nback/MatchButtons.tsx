import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_SCALE_LIMIT, SPACE } from '../../constants/theme';
import { MATCH_CHOICE, NO_MATCH_CHOICE } from '../../games/nback/constants';
import { useHaptics } from '../../hooks/useHaptics';
import { useTheme } from '../../hooks/useTheme';
import { ActionKey } from '../ui/ActionButton';
import { EqualsIcon, NotEqualsIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';

const BUTTONS = [
  { choice: NO_MATCH_CHOICE, icon: NotEqualsIcon },
  { choice: MATCH_CHOICE, icon: EqualsIcon },
];

interface MatchButtonsProps {
  matchButtonRef?: Ref<View>;
  isDisabled?: boolean;
  selectedChoice: string | undefined;
  /** The grade of `selectedChoice`. */
  isCorrect: boolean | undefined;
  onSelect(choice: string): void;
}

export function MatchButtons(props: MatchButtonsProps) {
  const { matchButtonRef, isDisabled, selectedChoice, isCorrect, onSelect } = props;
  const { isLargeText } = useTheme();
  const triggerHaptic = useHaptics();
  const selectedVariant = isCorrect ? 'primary' : 'danger';

  return (
    <View style={styles.row}>
      {BUTTONS.map(({ choice, icon }) => (
        <View key={choice} style={layoutStyles.fill}>
          <ActionKey
            ref={choice === MATCH_CHOICE ? matchButtonRef : undefined}
            label={choice}
            icon={isLargeText ? undefined : icon}
            variant={choice === selectedChoice ? selectedVariant : 'accent'}
            isSelected={choice === selectedChoice}
            isDisabled={isDisabled}
            maxFontSizeMultiplier={FONT_SCALE_LIMIT.timed}
            pressesOnTouchDown
            onPress={() => {
              onSelect(choice);
              triggerHaptic('selection');
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
});
