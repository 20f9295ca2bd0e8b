import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACE } from '../../../constants/theme';
import { getUnitAffixes } from '../../../games/answerFormat';
import { useSessionState } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import type { SessionState } from '../../../session/state';
import { formatNumber, NO_BREAK_SPACE } from '../../../utils/numberFormat';
import { toSpokenInput, toSpokenMath } from '../../../utils/speech';
import { ThemedText } from '../../ui/ThemedText';

// Each part selects its own text, so that a key press renders only the part that changes.

function selectInputText({ question, input }: SessionState): string {
  return question.answer.kind === 'probability' ? input : formatNumber(input).replace('-', '−');
}

function InputText({ isActive }: { isActive: boolean }) {
  const { isCompact } = useTheme();
  const text = useSessionState(selectInputText);
  if (text === '' && !isActive)
    return (
      <ThemedText color="textSecondary" style={styles.placeholder}>
        Tap to enter your answer
      </ThemedText>
    );
  return (
    <ThemedText
      variant={isCompact ? 'prompt' : 'title'}
      isTabular
      textKind="numeric"
      aria-label={`Your answer: ${toSpokenInput(text) || 'empty'}`}
    >
      {/* A no-break space gives the empty field its line height. */}
      {text || NO_BREAK_SPACE}
    </ThemedText>
  );
}

function UnitText({ side }: { side: 'prefix' | 'suffix' }) {
  const text = useSessionState(({ question, input }) =>
    getUnitAffixes(question, input)[side].trim(),
  );
  if (text === '') return null;
  return (
    <ThemedText variant="heading" color="textSecondary" aria-label={toSpokenMath(text)}>
      {text}
    </ThemedText>
  );
}

export function AnswerField({ isActive }: { isActive: boolean }) {
  const { colors } = useTheme();
  const borderColor = isActive ? colors.accent : colors.controlBorder;
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <View style={styles.value}>
        <UnitText side="prefix" />
        <InputText isActive={isActive} />
        {isActive && <View style={[styles.caret, { backgroundColor: colors.accent }]} />}
      </View>
      <UnitText side="suffix" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.key,
    borderWidth: BORDER_WIDTH.emphasis,
  },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: BORDER_WIDTH.emphasis,
  },
  placeholder: { padding: SPACE.xs },
  caret: { width: BORDER_WIDTH.emphasis, alignSelf: 'stretch', marginVertical: SPACE.xs },
});
