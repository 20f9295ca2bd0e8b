import type { Text } from 'react-native';

import { useInitialFocus } from '../../../hooks/useScreenReader';
import { useSessionState } from '../../../hooks/useStores';
import { ScrollBody } from '../../ui/ScrollBody';
import { Prompt } from '../Prompt';
import { ChoiceButtons } from './ChoiceButtons';
import { TypedQuestion } from './TypedQuestion';

export function QuestionView() {
  const answer = useSessionState(({ question }) => question.answer);
  const promptRef = useInitialFocus<Text>();
  const prompt = <Prompt textRef={promptRef} />;

  if (answer.kind !== 'choice') return <TypedQuestion prompt={prompt} answer={answer} />;
  return (
    <ScrollBody isFooterTall footer={<ChoiceButtons choices={answer.choices} />}>
      {prompt}
    </ScrollBody>
  );
}
