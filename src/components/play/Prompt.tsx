import { StyleSheet, View, type Text } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useSessionState } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { DataTable } from '../ui/DataTable';
import { MathText } from '../ui/MathText';
import { SessionOverline } from './SessionOverline';

const LONG_PROMPT_LENGTH = 90;

function selectVariant(isLong: boolean, isCompact: boolean) {
  if (isLong && isCompact) return 'button';
  return isLong || isCompact ? 'heading' : 'prompt';
}

interface PromptProps {
  takesFocus?: boolean;
  /** Uses the smallest text, so that the figure and the feedback fit. */
  isAnswered?: boolean;
  isTableHidden?: boolean;
}

export function Prompt({ takesFocus = false, isAnswered, isTableHidden }: PromptProps) {
  const textRef = useInitialFocus<Text>(takesFocus);
  const { isCompact } = useTheme();
  const { prompt, table } = useSessionState(({ question }) => question);
  const isLong = prompt.length > LONG_PROMPT_LENGTH || prompt.includes('\n');

  return (
    <View style={[styles.prompt, !isAnswered && !table && styles.spaced]}>
      <SessionOverline />
      <MathText
        ref={textRef}
        role="heading"
        variant={isAnswered || table ? 'button' : selectVariant(isLong, isCompact)}
      >
        {isCompact || isAnswered ? prompt : prompt.replaceAll('\n', '\n\n')}
      </MathText>
      {table && !isTableHidden && <DataTable table={table} />}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.sm },
  spaced: { paddingTop: SPACE.sm },
});
