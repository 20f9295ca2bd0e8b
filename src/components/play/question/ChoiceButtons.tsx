import { StyleSheet } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { toSpokenMath } from '../../../utils/speech';
import { ActionButton } from '../../ui/ActionButton';

interface ChoiceButtonsProps {
  choices: readonly string[];
  onSelect(choice: string): void;
}

export function ChoiceButtons({ choices, onSelect }: ChoiceButtonsProps) {
  return choices.map((choice) => (
    <ActionButton
      key={choice}
      label={choice}
      aria-label={toSpokenMath(choice)}
      variant="choice"
      style={styles.choice}
      onPress={() => onSelect(choice)}
    />
  ));
}

const styles = StyleSheet.create({
  choice: { borderRadius: RADIUS.key },
});
