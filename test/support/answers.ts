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
