import type { Item } from '../../games/item';
import { AnswerLine } from '../ui/AnswerLine';

export function AnswerLines({ item }: { item: Item }) {
  return (
    <>
      <AnswerLine label="Your answer" answer={item.givenAnswer ?? 'No response'} variant="label" />
      <AnswerLine
        label="Correct answer"
        answer={item.correctAnswer}
        variant="label"
        color="success"
      />
    </>
  );
}
