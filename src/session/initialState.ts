import { GAME_DEFINITIONS } from '../games/definitions';
import type { Question } from '../games/types';
import { buildConditionKey, extractCondition, getQuestionCount } from './condition';
import { enterStimulus } from './phases';
import { generateNextQuestion, hasCurrentGenerator } from './questions';
import type { Session, SessionWithItems } from './records';
import type { SessionRequest } from './requests';
import type { Instant, SessionState } from './state';

interface SessionParameters extends SessionRequest {
  id: string;
  seed: number;
  digitSpeedSec: number;
}

function createSession(parameters: SessionParameters, startedAt: string): Session {
  const { id, mode, seed, digitSpeedSec, practiceTargets, excludedSignatures } = parameters;
  const condition = extractCondition(parameters.condition);
  const { generatorVersion } = GAME_DEFINITIONS[condition.gameId];
  return {
    id,
    gameId: condition.gameId,
    conditionKey: buildConditionKey(condition),
    level: condition.level,
    options: {
      ...condition.options,
      seed,
      generatorVersion,
      digitSpeedSec,
      practiceTargets,
      excludedSignatures,
    },
    mode,
    status: 'inProgress',
    startedAt,
    endedAt: null,
    questionCount: getQuestionCount({ ...condition.options, practiceTargets }),
    isFullSet: false,
    answered: 0,
    correct: 0,
    score: 0,
    durationMs: 0,
    pausedMs: 0,
    totalsByType: {},
  };
}

function createState(
  { session, items }: SessionWithItems,
  question: Question,
  now: Instant,
): SessionState {
  const state: SessionState = {
    session,
    items,
    question,
    questionIndex: items.length,
    nextQuestion: null,
    phase: { kind: 'answer' },
    input: '',
    isInputOverLimit: false,
    responseStartMs: 0,
    resumeAtMs: null,
    lastEventAt: now,
  };
  return enterStimulus(state, 0, session.durationMs);
}

export function createSessionState(parameters: SessionParameters, now: Instant): SessionState {
  const record = { session: createSession(parameters, now.isoTime), items: [] };
  const question = generateNextQuestion(record);
  if (!question) throw new Error(`condition ${record.session.conditionKey} has no first question`);
  return createState(record, question, now);
}

/** Returns the session paused at its first unanswered question, or null if it cannot continue. */
export function restoreSessionState(record: SessionWithItems, now: Instant): SessionState | null {
  const question = hasCurrentGenerator(record.session) ? generateNextQuestion(record) : null;
  if (!question) return null;
  return createState(
    { ...record, session: { ...record.session, status: 'paused' } },
    { ...question, stimuli: question.restoreStimuli ?? question.stimuli },
    now,
  );
}
