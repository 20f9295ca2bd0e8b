import { GAME_METADATA } from '../constants/games';
import { selectDisplayNumber } from '../session/state';
import { useSessionState } from './useStores';

/** `text` is `7/20`, `7` in Unlimited, or `Round 7`. Without a fixed count, `ratio` is null. */
export function useProgress() {
  const displayNumber = useSessionState(selectDisplayNumber);
  const questionCount = useSessionState(({ session }) => session.questionCount);
  const isUnlimited = useSessionState(({ session }) => session.options.questionCount === null);
  const noun = useSessionState(({ session }) => GAME_METADATA[session.gameId].questionNoun);

  if (questionCount === null) {
    const spokenText = `${noun} ${displayNumber}`;
    return {
      text: isUnlimited ? String(displayNumber) : spokenText,
      spokenText,
      ratio: null,
    };
  }
  return {
    text: `${displayNumber}/${questionCount}`,
    spokenText: `${noun} ${displayNumber} of ${questionCount}`,
    ratio: displayNumber / questionCount,
  };
}
