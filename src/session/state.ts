import type { Item } from '../games/item';
import type { Frame, Question, Stimulus } from '../games/types';
import { computeSum } from '../utils/arrays';
import type { Session } from './records';

/** Durations use `monotonicMs`; `isoTime` only labels records, because the wall clock can jump. */
export interface Instant {
  monotonicMs: number;
  isoTime: string;
}

export interface StimulusPhase {
  kind: 'stimulus';
  stimulusIndex: number;
  frameIndex: number;
  /** In play time. Null while the frame waits for Ready. */
  deadlineMs: number | null;
}

export type Phase =
  StimulusPhase | { kind: 'answer' } | { kind: 'feedback' } | { kind: 'finished' };

/** Play time is `session.durationMs`. It stops during a pause, so a pause adjusts no other field. */
export interface SessionState {
  session: Session;
  items: readonly Item[];
  question: Question;
  questionIndex: number;
  /** Generated when `question` is answered. Null before that, and when the stop rule is met. */
  nextQuestion: Question | null;
  phase: Phase;
  /** The characters typed so far, or the selected choice. */
  input: string;
  /** True if the last key was ignored because `input` is at its length limit. */
  isInputOverLimit: boolean;
  /** The play time from which `responseMs` is measured. */
  responseStartMs: number;
  /** The `monotonicMs` at which play continues after Resume into a timed frame; otherwise null. */
  resumeAtMs: number | null;
  lastEventAt: Instant;
}

export function isUnfinished(state: SessionState | null): state is SessionState {
  return state !== null && state.phase.kind !== 'finished';
}

export function isPaused(state: SessionState): boolean {
  return state.session.status === 'paused';
}

/** True during the "Get ready" that follows Resume. */
export function isResuming(state: SessionState): boolean {
  return state.resumeAtMs !== null;
}

/** The current question's item, once it is answered. */
export function selectCurrentItem(state: SessionState): Item | undefined {
  return state.items[state.questionIndex];
}

export function selectStimulus({ phase, question }: SessionState): Stimulus | undefined {
  return phase.kind === 'stimulus' ? question.stimuli[phase.stimulusIndex] : undefined;
}

export function selectFrame(state: SessionState): Frame | undefined {
  const { phase } = state;
  return phase.kind === 'stimulus' ? selectStimulus(state)?.frames[phase.frameIndex] : undefined;
}

/** The 7 in `7/20`. */
export function selectDisplayNumber(state: SessionState): number {
  return selectStimulus(state)?.displayNumber ?? state.questionIndex + 1;
}

/** The `monotonicMs` at which a `timeout` event is due; null if no timer runs. */
export function selectTimerDeadlineMs(state: SessionState): number | null {
  const { phase, session, resumeAtMs, lastEventAt } = state;
  if (resumeAtMs !== null) return resumeAtMs;
  if (phase.kind !== 'stimulus' || phase.deadlineMs === null || isPaused(state)) return null;
  return lastEventAt.monotonicMs + phase.deadlineMs - session.durationMs;
}

export function sumFrameDurations(frames: readonly Frame[]): number {
  return computeSum(frames.map((frame) => frame.durationMs ?? 0));
}

/** The time left in the current stimulus, as of the last event. */
export function selectStimulusRemainingMs(state: SessionState): number {
  const { phase, session } = state;
  if (phase.kind !== 'stimulus' || phase.deadlineMs === null) return 0;
  const laterFrames = selectStimulus(state)?.frames.slice(phase.frameIndex + 1) ?? [];
  return Math.max(0, phase.deadlineMs - session.durationMs) + sumFrameDurations(laterFrames);
}
