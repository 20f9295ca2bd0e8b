import { useDispatchEvent, useSessionState } from '../../../hooks/useStores';
import { DigitQuestion } from '../../digitSpan/DigitQuestion';
import { ScrollBody } from '../../ui/ScrollBody';
import { Prompt } from '../Prompt';
import { ChoiceButtons } from './ChoiceButtons';
import { TypedQuestion } from './TypedQuestion';

export function QuestionView() {
  const dispatchEvent = useDispatchEvent();
  const answer = useSessionState(({ question }) => question.answer);

  if (answer.kind === 'digits') return <DigitQuestion answer={answer} />;
  if (answer.kind !== 'choice') return <TypedQuestion answer={answer} />;
  return (
    <ScrollBody
      isFooterTall
      footer={
        <ChoiceButtons
          choices={answer.choices}
          onSelect={(choice) => dispatchEvent({ type: 'submitChoice', choice })}
        />
      }
    >
      <Prompt takesFocus />
    </ScrollBody>
  );
}
