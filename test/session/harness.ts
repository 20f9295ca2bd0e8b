import { getDefaultCondition } from '../../src/session/condition';
import {
  isUnfinished,
  selectFrame,
  selectStimulus,
  selectTimerDeadlineMs,
} from '../../src/session/state';
import { createAppStores } from '../../src/store/appStores';
import { listAnswerEvents } from '../support/answers';
import { createIdService } from '../support/idService';
import { createMemoryStorage } from '../support/memoryStorage';

const TAP_DELAY_MS = 300;

let services;
let stores;

/** Simulates a force-quit after the pending writes: only storage survives. */
export async function relaunchStores({ closedMs = 0 } = {}) {
  await stores?.flushWrites();
  jest.advanceTimersByTime(closedMs);
  stores = createAppStores(services);
  await stores.recordsLoaded;
}

/** Creates the real stores on fake timers, with no renderer. */
export async function launchStores(storage = createMemoryStorage()) {
  jest.useFakeTimers({ now: new Date('2027-01-11T10:00:00Z') });
  services = { storage, idService: createIdService(), logService: { logError: jest.fn() } };
  await relaunchStores();
}

export function getStores() {
  return stores;
}

export function getSessionStore() {
  return stores.sessionStore.getState();
}

export function getSessionState() {
  return getSessionStore().sessionState;
}

export function startSession(gameId, { level = 1, options = {}, ...request } = {}) {
  const condition = {
    gameId,
    level,
    options: { ...getDefaultCondition(gameId).options, ...options },
  };
  return getSessionStore().startSession({ condition, mode: 'standard', ...request });
}

export function dispatchEvent(type, { delayMs = 0, ...fields } = {}) {
  jest.advanceTimersByTime(delayMs);
  getSessionStore().dispatchEvent({ type, ...fields });
}

/** Null if no timer runs. */
export function getRemainingMs() {
  const deadlineMs = selectTimerDeadlineMs(getSessionState());
  return deadlineMs === null ? null : deadlineMs - performance.now();
}

/** Waits out the current frame, or taps Ready. */
export function advanceFrame({ timerDelayMs = 0 } = {}) {
  const remainingMs = getRemainingMs();
  if (remainingMs === null) dispatchEvent('ready', { delayMs: TAP_DELAY_MS });
  else dispatchEvent('timeout', { delayMs: remainingMs + timerDelayMs });
}

/** Returns the content and display time of each frame shown on the way. */
export function waitUntilAnswerable() {
  const shownFrames = [];
  while (selectStimulus(getSessionState()) && !selectStimulus(getSessionState()).acceptsAnswer) {
    shownFrames.push({ ...selectFrame(getSessionState()).content, durationMs: getRemainingMs() });
    advanceFrame();
  }
  return shownFrames;
}

export function typeCharacters(text) {
  for (const character of text) dispatchEvent('typeCharacter', { character });
}

/** Sends the answer's events at once, whatever the phase. */
export function dispatchAnswer(isCorrect) {
  const { answer } = getSessionState().question;
  for (const { type, ...fields } of listAnswerEvents(answer, isCorrect)) {
    dispatchEvent(type, fields);
  }
}

/** Answers the current question, and stops at its feedback or in its N-back trial. */
export function submitAnswer({ isCorrect = true } = {}) {
  waitUntilAnswerable();
  jest.advanceTimersByTime(TAP_DELAY_MS);
  dispatchAnswer(isCorrect);
}

/** Taps Next, or waits out the rest of an N-back trial. */
export function advanceQuestion() {
  const stimulus = selectStimulus(getSessionState());
  if (!stimulus) dispatchEvent('next', { delayMs: TAP_DELAY_MS });
  else while (selectStimulus(getSessionState()) === stimulus) advanceFrame();
}

/** Stops early if the session ends. */
export function answerQuestions(count, { isCorrect = true } = {}) {
  for (let index = 0; index < count && isUnfinished(getSessionState()); index++) {
    submitAnswer({ isCorrect });
    advanceQuestion();
  }
}

/** Relaunches, and returns the history that storage holds. */
export async function loadSavedHistory() {
  await relaunchStores();
  await stores.historyStore.getState().loadSessions();
  const { sessions, bests, loadSessionDetail } = stores.historyStore.getState();
  const records = await Promise.all(sessions.map(({ id }) => loadSessionDetail(id)));
  return { sessions, records, bests: Object.values(bests) };
}
