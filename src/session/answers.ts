import { formatCorrectAnswer, formatGivenAnswer } from '../games/answerFormat';
import { GAME_DEFINITIONS } from '../games/definitions';
import { gradeAnswer } from '../games/grading';
import type { Item } from '../games/item';
import { getLocalDate } from '../utils/isoDates';
import { generateNextQuestion } from './questions';
import type { SessionState } from './state';
import { addTypeTotals } from './typeTotals';

function createItem(state: SessionState, input: string | null, isCorrect: boolean): Item {
  const { session, question, questionIndex } = state;
  return {
    id: `${session.id}:${questionIndex}`,
    sessionId: session.id,
    index: questionIndex,
    type: question.type,
    templateId: question.templateId,
    signature: question.signature,
    trialDigits: question.trialDigits,
    prompt: question.prompt,
    table: question.table,
    correctAnswer: formatCorrectAnswer(question),
    givenAnswer: input === null ? null : formatGivenAnswer(question, input),
    isCorrect,
    explanation: question.explanation,
    answeredAt: state.lastEventAt.isoTime,
    localDate: getLocalDate(new Date(state.lastEventAt.isoTime)),
    responseMs: session.durationMs - state.responseStartMs,
  };
}

/** A null `input` is graded as the question's `timeoutAnswer`. An invalid one changes nothing. */
export function recordAnswer(state: SessionState, input: string | null): SessionState {
  const { session, question } = state;
  const grade = gradeAnswer(question.answer, input ?? question.timeoutAnswer ?? '');
  if (grade === 'invalid') return state;

  const item = createItem(state, input, grade === 'correct');
  const items = [...state.items, item];
  const itemTotals = {
    answered: 1,
    correct: item.isCorrect ? 1 : 0,
    totalResponseMs: item.responseMs,
  };
  const nextQuestion = generateNextQuestion({ session, items });
  return {
    ...state,
    items,
    nextQuestion,
    input: input ?? '',
    session: {
      ...session,
      answered: items.length,
      correct: session.correct + itemTotals.correct,
      ...GAME_DEFINITIONS[session.gameId].scoring.computeScore(items),
      isFullSet: nextQuestion === null,
      totalsByType: {
        ...session.totalsByType,
        [item.type]: addTypeTotals(session.totalsByType[item.type], itemTotals),
      },
    },
  };
}
