import { StyleSheet, View, type Text } from 'react-native';

import { SPACE } from '../../constants/theme';
import { useInitialFocus } from '../../hooks/useScreenReader';
import { useSessionState } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import { MathText } from '../ui/MathText';
import { SessionOverline } from './SessionOverline';

const LONG_PROMPT_LENGTH = 90;

export function Prompt({ takesFocus = false }: { takesFocus?: boolean }) {
  const textRef = useInitialFocus<Text>(takesFocus);
  const { isCompact } = useTheme();
  const prompt = useSessionState(({ question }) => question.prompt);
  const [shortVariant, longVariant] = isCompact
    ? (['heading', 'button'] as const)
    : (['prompt', 'heading'] as const);

  return (
    <View style={styles.prompt}>
      <SessionOverline />
      <MathText
        ref={textRef}
        role="heading"
        variant={prompt.length > LONG_PROMPT_LENGTH ? longVariant : shortVariant}
      >
        {isCompact ? prompt : prompt.replaceAll('\n', '\n\n')}
      </MathText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACE.sm, paddingTop: SPACE.sm },
});
