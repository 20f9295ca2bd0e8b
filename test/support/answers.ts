import { formatInput } from '../../dev/samplePlayer';

/** The characters or the choice that answer `answer` correctly. */
export function getCorrectInput(answer) {
  return formatInput(answer, answer.value);
}

/** A readable input that `answer` grades as incorrect. */
export function getIncorrectInput(answer) {
  switch (answer.kind) {
    case 'choice':
      return answer.choices.find((choice) => choice !== answer.value);
    case 'probability':
      return answer.format === 'percent' ? '100' : '1/1';
    default:
      return answer.value === '1' ? '2' : '1';
  }
}

/** The session events that enter and submit an answer. */
export function listAnswerEvents(answer, isCorrect) {
  const input = isCorrect ? getCorrectInput(answer) : getIncorrectInput(answer);
  if (answer.kind === 'choice') return [{ type: 'submitChoice', choice: input }];
  const keyEvents = [...input].map((character) => ({ type: 'typeCharacter', character }));
  return [...keyEvents, { type: 'submit' }];
}
