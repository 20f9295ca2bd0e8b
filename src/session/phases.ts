import { getElement } from '../utils/arrays';
import { recordAnswer } from './answers';
import { selectCurrentItem, type Phase, type SessionState, type StimulusPhase } from './state';

export function enterPhase(state: SessionState, phase: Phase): SessionState {
  return { ...state, phase, responseStartMs: state.session.durationMs };
}

function createFramePhase(
  { question }: SessionState,
  stimulusIndex: number,
  frameIndex: number,
  startMs: number,
): StimulusPhase {
  const { durationMs } = getElement(getElement(question.stimuli, stimulusIndex).frames, frameIndex);
  const deadlineMs = durationMs === null ? null : startMs + durationMs;
  return { kind: 'stimulus', stimulusIndex, frameIndex, deadlineMs };
}

/** Past the last stimulus, a self-paced question waits for its answer and a timed one ends. */
export function enterStimulus(
  state: SessionState,
  stimulusIndex: number,
  startMs: number,
): SessionState {
  if (stimulusIndex < state.question.stimuli.length) {
    return enterPhase(state, createFramePhase(state, stimulusIndex, 0, startMs));
  }
  if (state.question.timeoutAnswer === undefined) return enterPhase(state, { kind: 'answer' });
  const answeredState = selectCurrentItem(state) ? state : recordAnswer(state, null);
  return enterNextQuestion(answeredState, startMs);
}

export function enterNextFrame(
  state: SessionState,
  { stimulusIndex, frameIndex }: StimulusPhase,
  startMs: number,
): SessionState {
  const { frames } = getElement(state.question.stimuli, stimulusIndex);
  if (frameIndex + 1 === frames.length) return enterStimulus(state, stimulusIndex + 1, startMs);
  return { ...state, phase: createFramePhase(state, stimulusIndex, frameIndex + 1, startMs) };
}

export function enterNextQuestion(state: SessionState, startMs: number): SessionState {
  if (!state.nextQuestion) return enterPhase(state, { kind: 'finished' });
  const questionState = {
    ...state,
    question: state.nextQuestion,
    questionIndex: state.items.length,
    nextQuestion: null,
    input: '',
    isInputOverLimit: false,
  };
  return enterStimulus(questionState, 0, startMs);
}
