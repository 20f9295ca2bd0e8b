import { useSessionState } from '../../../hooks/useStores';
import { ScrollBody } from '../../ui/ScrollBody';
import { Prompt } from '../Prompt';
import { ChoiceButtons } from './ChoiceButtons';
import { DigitQuestion } from './DigitQuestion';
import { TypedQuestion } from './TypedQuestion';

export function QuestionView() {
  const answer = useSessionState(({ question }) => question.answer);

  if (answer.kind === 'digits') return <DigitQuestion answer={answer} />;
  if (answer.kind !== 'choice') return <TypedQuestion answer={answer} />;
  return (
    <ScrollBody isFooterTall footer={<ChoiceButtons choices={answer.choices} />}>
      <Prompt takesFocus />
    </ScrollBody>
  );
}
