import Fraction from 'fraction.js';

import { gradeAnswer, roundToPercent } from '../src/games/grading';
import { sampleElement, sampleInteger, sampleUntil, type RandomSource } from '../src/games/random';
import type { AnswerSpec } from '../src/games/types';
import { finishSession } from '../src/session/completion';
import type { FinishedSession, SessionWithItems } from '../src/session/records';
import { reduceSession, type SessionEvent } from '../src/session/reducer';
import {
  selectCurrentItem,
  selectStimulus,
  selectTimerDeadlineMs,
  type Instant,
  type SessionState,
} from '../src/session/state';

const READING_TIME_MS = 2500;
const MAX_SPAN = 9;

export interface SamplePlayer {
  randomSource: RandomSource;
  accuracyPercent: number;
  /** Multiplies every response time. */
  responseTimeScale: number;
  /** The player taps End after this many answers. */
  maxAnswerCount: number;
}

export function createInstant(timeMs: number): Instant {
  return { monotonicMs: timeMs, isoTime: new Date(timeMs).toISOString() };
}

export function sampleChance(randomSource: RandomSource, percent: number): boolean {
  return sampleInteger(randomSource, 1, 100) <= percent;
}

function applyEvent(state: SessionState, event: SessionEvent, delayMs: number): SessionState {
  return reduceSession(state, event, createInstant(state.lastEventAt.monotonicMs + delayMs));
}

/** A value in the notation of `answer.value`, which it may equal. */
function sampleGuess(randomSource: RandomSource, answer: AnswerSpec): string {
  switch (answer.kind) {
    case 'choice':
      return sampleElement(randomSource, answer.choices);
    case 'digits':
      return `${answer.value.slice(0, -1)}${sampleInteger(randomSource, 0, 9)}`;
    case 'integer':
      return String(Number(answer.value) + sampleInteger(randomSource, 5, 20, 5));
    case 'decimal':
      return `${answer.value}e${sampleInteger(randomSource, -1, 1)}`;
    case 'probability':
      return `1/${sampleInteger(randomSource, 2, 8)}`;
  }
}

/** The characters that enter `value`, which is in the notation of `answer.value`. */
export function formatInput(answer: AnswerSpec, value: string): string {
  const isPercentOnly = answer.kind === 'probability' && answer.format === 'percent';
  return isPercentOnly ? `${roundToPercent(new Fraction(value))}%` : value;
}

function sampleInput({ randomSource, accuracyPercent }: SamplePlayer, answer: AnswerSpec): string {
  const exceedsSpan =
    answer.kind === 'digits' && answer.value.length > (MAX_SPAN * accuracyPercent) / 100;
  if (!exceedsSpan && sampleChance(randomSource, accuracyPercent)) {
    return formatInput(answer, answer.value);
  }
  return sampleUntil(
    () => formatInput(answer, sampleGuess(randomSource, answer)),
    (input) => gradeAnswer(answer, input) === 'incorrect',
  );
}

function answerQuestion(state: SessionState, player: SamplePlayer): SessionState {
  const { answer, timeoutAnswer } = state.question;
  const input = sampleInput(player, answer);
  const baseResponseMs = timeoutAnswer
    ? sampleInteger(player.randomSource, 700, 1500)
    : sampleInteger(player.randomSource, 6000, 24_000);
  const responseMs = Math.round(baseResponseMs * player.responseTimeScale);
  if (answer.kind === 'choice') {
    return applyEvent(state, { type: 'submitChoice', choice: input }, responseMs);
  }
  const typedState = [...input].reduce(
    (previousState, character) =>
      applyEvent(previousState, { type: 'typeCharacter', character }, 0),
    state,
  );
  return applyEvent(typedState, { type: 'submit' }, responseMs);
}

function playStep(state: SessionState, player: SamplePlayer): SessionState {
  const { phase, items, lastEventAt } = state;
  if (items.length >= player.maxAnswerCount) {
    return applyEvent(state, { type: 'end' }, READING_TIME_MS);
  }
  if (phase.kind === 'feedback') return applyEvent(state, { type: 'next' }, READING_TIME_MS);

  const acceptsAnswer = phase.kind === 'answer' || selectStimulus(state)?.acceptsAnswer;
  if (acceptsAnswer && !selectCurrentItem(state)) return answerQuestion(state, player);

  const deadlineMs = selectTimerDeadlineMs(state);
  return deadlineMs === null
    ? applyEvent(state, { type: 'ready' }, READING_TIME_MS)
    : applyEvent(state, { type: 'timeout' }, deadlineMs - lastEventAt.monotonicMs);
}

/** Plays a session to its end through the session reducer, on a simulated clock. */
export function playSampleSession(
  initialState: SessionState,
  player: SamplePlayer,
): SessionWithItems<FinishedSession> {
  let state = initialState;
  while (state.phase.kind !== 'finished') state = playStep(state, player);
  return { session: finishSession(state.session, state.lastEventAt.isoTime), items: state.items };
}
