import { StyleSheet } from 'react-native';

import { RADIUS } from '../../../constants/theme';
import { useDispatchEvent } from '../../../hooks/useStores';
import { toSpokenMath } from '../../../utils/speech';
import { ActionButton } from '../../ui/ActionButton';

export function ChoiceButtons({ choices }: { choices: readonly string[] }) {
  const dispatchEvent = useDispatchEvent();
  return choices.map((choice) => (
    <ActionButton
      key={choice}
      label={choice}
      aria-label={toSpokenMath(choice)}
      variant="choice"
      style={styles.choice}
      onPress={() => dispatchEvent({ type: 'selectChoice', choice })}
    />
  ));
}

const styles = StyleSheet.create({
  choice: { borderRadius: RADIUS.key },
});
