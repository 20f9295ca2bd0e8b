import { getMaxInputLength } from '../games/answerParsing';
import { recordAnswer } from './answers';
import { enterNextFrame, enterNextQuestion, enterPhase } from './phases';
import {
  isPaused,
  isResuming,
  selectCurrentItem,
  selectStimulus,
  type Instant,
  type SessionState,
} from './state';

const MAX_TIMER_DELAY_MS = 100;
const RESUME_DELAY_MS = 1000;

/** Events that a paused session ignores. */
type PlayEvent =
  | { type: 'typeCharacter'; character: string }
  | { type: 'deleteCharacter' }
  | { type: 'submit' }
  | { type: 'submitChoice'; choice: string }
  | { type: 'ready' }
  | { type: 'next' }
  | { type: 'timeout' };

export type SessionEvent = PlayEvent | { type: 'pause' } | { type: 'resume' } | { type: 'end' };

function advanceClock(state: SessionState, now: Instant): SessionState {
  const { session } = state;
  const elapsedMs = now.monotonicMs - state.lastEventAt.monotonicMs;
  const durations =
    isPaused(state) || isResuming(state)
      ? { pausedMs: session.pausedMs + elapsedMs }
      : { durationMs: session.durationMs + elapsedMs };
  return { ...state, lastEventAt: now, session: { ...session, ...durations } };
}

function setInput(state: SessionState, input: string): SessionState {
  const { answer } = state.question;
  if (state.phase.kind !== 'answer' || answer.kind === 'choice') return state;
  if (input.length > getMaxInputLength(answer)) return { ...state, isInputOverLimit: true };
  return { ...state, input, isInputOverLimit: false };
}

function submitAnswer(state: SessionState, input: string): SessionState {
  if (state.phase.kind !== 'answer') return state;
  const answeredState = recordAnswer(state, input);
  return selectCurrentItem(answeredState) ? enterPhase(answeredState, { kind: 'feedback' }) : state;
}

function submitChoice(state: SessionState, choice: string): SessionState {
  if (selectStimulus(state)?.acceptsAnswer) {
    // Only the first response is recorded, and `deadlineMs` does not change.
    return selectCurrentItem(state) ? state : recordAnswer(state, choice);
  }
  return submitAnswer(state, choice);
}

function handleReady(state: SessionState): SessionState {
  const { phase, session } = state;
  if (phase.kind !== 'stimulus' || phase.deadlineMs !== null) return state;
  return enterNextFrame(state, phase, session.durationMs);
}

function handleNext(state: SessionState): SessionState {
  if (state.phase.kind !== 'feedback') return state;
  return enterNextQuestion(state, state.session.durationMs);
}

function handleTimeout(state: SessionState): SessionState {
  const { phase, session } = state;
  if (phase.kind !== 'stimulus' || phase.deadlineMs === null) return state;
  // A frame starts at the previous deadline, so that timer delays do not accumulate. After a stall
  // it starts at the current time, so that it is not shortened.
  const isStalled = session.durationMs - phase.deadlineMs > MAX_TIMER_DELAY_MS;
  return enterNextFrame(state, phase, isStalled ? session.durationMs : phase.deadlineMs);
}

function reducePlayEvent(state: SessionState, event: PlayEvent): SessionState {
  switch (event.type) {
    case 'typeCharacter':
      return setInput(state, state.input + event.character);
    case 'deleteCharacter':
      return setInput(state, state.input.slice(0, -1));
    case 'submit':
      return submitAnswer(state, state.input);
    case 'submitChoice':
      return submitChoice(state, event.choice);
    case 'ready':
      return handleReady(state);
    case 'next':
      return handleNext(state);
    case 'timeout':
      return handleTimeout(state);
  }
}

function handleResume(state: SessionState): SessionState {
  if (!isPaused(state)) return state;
  const { phase, session, lastEventAt } = state;
  const isTimed = phase.kind === 'stimulus' && phase.deadlineMs !== null;
  return {
    ...state,
    session: { ...session, status: 'inProgress' },
    resumeAtMs: isTimed ? lastEventAt.monotonicMs + RESUME_DELAY_MS : null,
  };
}

/** Pure. An event that does not apply to the current phase only advances the clock. */
export function reduceSession(
  previousState: SessionState,
  event: SessionEvent,
  now: Instant,
): SessionState {
  if (previousState.phase.kind === 'finished') return previousState;
  const state = advanceClock(previousState, now);
  switch (event.type) {
    case 'pause':
      return { ...state, session: { ...state.session, status: 'paused' }, resumeAtMs: null };
    case 'resume':
      return handleResume(state);
    case 'end':
      return enterPhase({ ...state, resumeAtMs: null }, { kind: 'finished' });
    default:
      if (isResuming(state))
        return event.type === 'timeout' ? { ...state, resumeAtMs: null } : state;
      return isPaused(state) ? state : reducePlayEvent(state, event);
  }
}
