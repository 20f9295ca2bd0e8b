import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useSessionState } from '../../hooks/useStores';
import { ActionButton } from '../ui/ActionButton';
import { BookOpenIcon, CalculatorIcon } from '../ui/icons';

export type Tool = 'calculator' | 'support' | 'guide';

export function ToolButtons({ onOpen }: { onOpen(tool: Tool): void }) {
  const options = useSessionState(({ session }) => session.options);
  const hasFormula = useSessionState(({ question }) => question.supportFormula !== undefined);
  if (!options.calculator && !hasFormula) return null;

  const buttonProps = { variant: 'plain', isSmall: true } as const;
  return (
    <View style={styles.row}>
      {options.calculator && (
        <ActionButton
          label="Calculator"
          icon={CalculatorIcon}
          onPress={() => onOpen('calculator')}
          {...buttonProps}
        />
      )}
      {hasFormula && (
        <ActionButton
          label="Guide"
          icon={BookOpenIcon}
          onPress={() => onOpen('guide')}
          {...buttonProps}
        />
      )}
      {hasFormula && options.calculationSupport && (
        <ActionButton
          label="Calculation support"
          icon={CalculatorIcon}
          onPress={() => onOpen('support')}
          {...buttonProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: SPACE.sm },
});
