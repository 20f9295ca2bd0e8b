import { describeAnswerFormat } from '../../../games/answerFormat';
import { describeInputLimit, parseAnswer } from '../../../games/answerParsing';
import type { TypedAnswerSpec } from '../../../games/types';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useSessionState } from '../../../hooks/useStores';
import { toSpokenMath } from '../../../utils/speech';
import { ThemedText } from '../../ui/ThemedText';

/** Says how to type the answer, or why the current input cannot be submitted. */
export function AnswerHint({ answer }: { answer: TypedAnswerSpec }) {
  const errorMessage = useSessionState(({ input, isInputOverLimit }) => {
    if (isInputOverLimit) return describeInputLimit(answer);
    const parsedAnswer = parseAnswer(answer, input);
    return input === '' || parsedAnswer.isValid ? undefined : parsedAnswer.message;
  });
  useAnnouncement(errorMessage);

  const text = errorMessage ?? describeAnswerFormat(answer);
  if (text === '') return null;
  return (
    <ThemedText
      variant="caption"
      color={errorMessage ? 'accent' : 'textSecondary'}
      aria-label={toSpokenMath(text)}
    >
      {text}
    </ThemedText>
  );
}
