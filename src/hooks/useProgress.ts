import { GAME_METADATA } from '../constants/games';
import { selectDisplayNumber } from '../session/state';
import { useSessionState } from './useStores';

/** `text` is `7/20`; without a fixed count it is `7`, and `ratio` is null. */
export function useProgress() {
  const displayNumber = useSessionState(selectDisplayNumber);
  const questionCount = useSessionState(({ session }) => session.questionCount);
  const noun = useSessionState(({ session }) => GAME_METADATA[session.gameId].questionNoun);

  if (questionCount === null) {
    return {
      noun,
      text: String(displayNumber),
      spokenText: `${noun} ${displayNumber}`,
      ratio: null,
    };
  }
  return {
    noun,
    text: `${displayNumber}/${questionCount}`,
    spokenText: `${noun} ${displayNumber} of ${questionCount}`,
    ratio: displayNumber / questionCount,
  };
}
