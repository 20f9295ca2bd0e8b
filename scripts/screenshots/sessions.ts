import { createInstant } from '../../dev/samplePlayer';
import type { GameId, Level } from '../../src/constants/games';
import { DEFAULT_SETTINGS } from '../../src/constants/settings';
import { gradeAnswer } from '../../src/games/grading';
import type { Condition, GameOptions, Question } from '../../src/games/types';
import { recordAnswer } from '../../src/session/answers';
import { getDefaultCondition } from '../../src/session/condition';
import { createSessionState } from '../../src/session/initialState';
import { enterNextQuestion } from '../../src/session/phases';
import type { SessionRequest } from '../../src/session/requests';
import type { SessionState } from '../../src/session/state';
import { createRange } from '../../src/utils/arrays';
import { START_TIME } from './device';

const RESPONSE_MS = 7400;
const SEARCH_SEED_COUNT = 300;

export function createCondition(gameId: GameId, level: Level, options?: GameOptions): Condition {
  return { gameId, level, options: { ...getDefaultCondition(gameId).options, ...options } };
}

export function createRequestedSession(request: SessionRequest, seed = 1): SessionState {
  const { digitSpeedSec } = DEFAULT_SETTINGS;
  return createSessionState(
    { ...request, id: `${request.condition.gameId}-${seed}`, seed, digitSpeedSec },
    createInstant(START_TIME.getTime()),
  );
}

export function createSession(condition: Condition, seed = 1): SessionState {
  return createRequestedSession({ condition, mode: 'standard' }, seed);
}

/** Searches seeds for the first question for which `selectText` gives the longest text. */
export function findLongestTextSession(
  condition: Condition,
  selectText: (question: Question) => string | undefined,
): SessionState {
  const getLength = ({ question }: SessionState) => selectText(question)?.length ?? 0;
  const [state] = createRange(1, SEARCH_SEED_COUNT)
    .map((seed) => createSession(condition, seed))
    .filter((candidate) => getLength(candidate) > 0)
    .sort((first, second) => getLength(second) - getLength(first));
  if (!state) throw new Error(`selectText gave no text for seeds 1 to ${SEARCH_SEED_COUNT}`);
  return state;
}

export function findLongestPromptSession(
  condition: Condition,
  isMatch: (question: Question) => boolean,
): SessionState {
  return findLongestTextSession(condition, (question) =>
    isMatch(question) ? question.prompt : undefined,
  );
}

/** Prefers the question's common mistake, which has the longest feedback. */
export function getMistakenInput({ answer, mistake }: Question): string {
  if (mistake && gradeAnswer(answer, mistake.value) === 'incorrect') return mistake.value;
  const otherChoice =
    answer.kind === 'choice' ? answer.choices.find((choice) => choice !== answer.value) : undefined;
  const otherDigit = answer.value.endsWith('7') ? '8' : '7';
  return otherChoice ?? `${answer.value.slice(0, -1)}${otherDigit}`;
}

/** Answers `answerCount` questions, correctly except at `missIndexes`. */
export function answerQuestions(
  initialState: SessionState,
  answerCount: number,
  missIndexes: readonly number[] = [],
): SessionState {
  return createRange(0, answerCount - 1).reduce((state, index) => {
    const { question, session } = state;
    const input = missIndexes.includes(index) ? getMistakenInput(question) : question.answer.value;
    const durationMs = session.durationMs + RESPONSE_MS;
    const answeredState = recordAnswer({ ...state, session: { ...session, durationMs } }, input);
    return enterNextQuestion(answeredState, durationMs);
  }, initialState);
}
