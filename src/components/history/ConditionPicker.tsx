import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { describeCondition, parseConditionKey } from '../../session/condition';
import type { ConditionGroup } from '../../session/statistics';
import { formatCount } from '../../utils/numberFormat';
import { ActionButton } from '../ui/ActionButton';
import { Dialog } from '../ui/Dialog';
import { CaretDownIcon, CheckIcon } from '../ui/icons';
import { layoutStyles } from '../ui/layoutStyles';
import { ThemedIcon } from '../ui/ThemedIcon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

function describeConditionKey(conditionKey: string): string {
  return describeCondition(parseConditionKey(conditionKey));
}

interface ConditionOptionProps {
  group: ConditionGroup;
  isSelected: boolean;
  onPress(): void;
}

function ConditionOption({ group, isSelected, onPress }: ConditionOptionProps) {
  const { colors } = useTheme();
  const conditionText = describeConditionKey(group.conditionKey);
  const countText = formatCount(group.sessions.length, 'session');
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
    : { borderColor: colors.controlBorder };

  return (
    <Touchable
      role="radio"
      aria-label={`${conditionText}, ${countText}`}
      aria-checked={isSelected}
      style={[layoutStyles.row, styles.option, colorStyle]}
      onPress={onPress}
    >
      <View style={layoutStyles.fill}>
        <ThemedText variant="label">{conditionText}</ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {countText}
        </ThemedText>
      </View>
      {isSelected && <ThemedIcon icon={CheckIcon} color="accent" weight="bold" />}
    </Touchable>
  );
}

interface ConditionPickerProps {
  groups: readonly ConditionGroup[];
  selectedKey: string;
  onChange(conditionKey: string): void;
}

export function ConditionPicker({ groups, selectedKey, onChange }: ConditionPickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const conditionText = describeConditionKey(selectedKey);

  return (
    <>
      <Touchable
        aria-label={`Condition: ${conditionText}`}
        style={layoutStyles.row}
        onPress={() => setIsOpen(true)}
      >
        <ThemedText variant="label" style={layoutStyles.fill}>
          {conditionText}
        </ThemedText>
        <ThemedIcon icon={CaretDownIcon} />
      </Touchable>
      {isOpen && (
        <Dialog title="Choose a condition" onDismiss={closeDialog}>
          <View role="radiogroup" style={[layoutStyles.stack, styles.options]}>
            {groups.map((group) => (
              <ConditionOption
                key={group.conditionKey}
                group={group}
                isSelected={group.conditionKey === selectedKey}
                onPress={() => {
                  onChange(group.conditionKey);
                  closeDialog();
                }}
              />
            ))}
          </View>
          <ActionButton label="Cancel" variant="secondary" onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: BORDER_WIDTH.hairline,
    borderRadius: RADIUS.key,
  },
  options: { paddingBottom: SPACE.sm },
});
