import { selectFrame, selectStimulusRemainingMs } from '../../src/session/state';
import {
  advanceFrame,
  dispatchAnswer,
  dispatchEvent,
  getRemainingMs,
  getSessionState,
  getSessionStore,
  launchStores,
  startSession,
  typeCharacters,
  waitUntilAnswerable,
} from './harness';

const TEN_MINUTES_MS = 600_000;

beforeEach(() => launchStores());

function startScoredTrial() {
  startSession('nback');
  waitUntilAnswerable();
}

describe('pause', () => {
  test('stops the timer', () => {
    startScoredTrial();
    dispatchEvent('pause', { delayMs: 700 });

    expect(getRemainingMs()).toBeNull();
  });

  test('Resume continues the same frame with its remaining time', () => {
    startScoredTrial();
    const frame = selectFrame(getSessionState());
    dispatchEvent('pause', { delayMs: 700 });
    dispatchEvent('resume', { delayMs: TEN_MINUTES_MS });
    dispatchEvent('timeout', { delayMs: 1000 });

    expect(selectFrame(getSessionState())).toBe(frame);
    expect(getRemainingMs()).toBe(1300);
    expect(selectStimulusRemainingMs(getSessionState())).toBe(1800);
  });

  test('ignores a response and a late timer', () => {
    startScoredTrial();
    const { phase } = getSessionState();
    dispatchEvent('pause');
    dispatchAnswer(true);
    dispatchEvent('timeout', { delayMs: 2000 });

    expect(getSessionState()).toMatchObject({ phase, items: [], session: { status: 'paused' } });
  });

  test('keeps the typed input', () => {
    startSession('percentage');
    typeCharacters('12');
    dispatchEvent('pause');
    dispatchEvent('resume');

    expect(getSessionState().input).toBe('12');
  });

  test('is idempotent', () => {
    startSession('percentage');
    dispatchEvent('pause', { delayMs: 1000 });
    dispatchEvent('pause', { delayMs: 2000 });
    dispatchEvent('resume', { delayMs: 3000 });

    expect(getSessionState().session).toMatchObject({
      status: 'inProgress',
      durationMs: 1000,
      pausedMs: 5000,
    });
  });

  test('counts in neither durationMs nor responseMs', () => {
    startSession('percentage');
    dispatchEvent('pause', { delayMs: 2000 });
    dispatchEvent('resume', { delayMs: TEN_MINUTES_MS });
    jest.advanceTimersByTime(3000);
    dispatchAnswer(true);
    dispatchEvent('pause', { delayMs: 1000 });
    dispatchEvent('end', { delayMs: TEN_MINUTES_MS });

    expect(getSessionStore().result).toMatchObject({
      session: { durationMs: 6000, pausedMs: 2 * TEN_MINUTES_MS },
      items: [{ responseMs: 5000 }],
    });
  });
});

describe('the delay after Resume', () => {
  beforeEach(() => {
    startScoredTrial();
    dispatchEvent('pause', { delayMs: 700 });
    dispatchEvent('resume', { delayMs: 5000 });
  });

  test('lasts one second', () => {
    expect(getRemainingMs()).toBe(1000);
  });

  test('counts as paused time, even if its timer is late', () => {
    advanceFrame({ timerDelayMs: 400 });
    dispatchAnswer(true);

    expect(getSessionState()).toMatchObject({
      session: { pausedMs: 6400 },
      items: [{ responseMs: 700 }],
    });
  });

  test('ignores a response', () => {
    dispatchAnswer(true);

    expect(getSessionState().items).toEqual([]);
  });

  test('is not extended by a second Resume', () => {
    dispatchEvent('resume', { delayMs: 150 });

    expect(getRemainingMs()).toBe(850);
  });

  test('is cancelled by Pause', () => {
    dispatchEvent('pause', { delayMs: 900 });

    expect(getRemainingMs()).toBeNull();
  });
});

describe('timers', () => {
  test('delays of up to 100 ms do not accumulate', () => {
    startScoredTrial();
    const startMs = performance.now();
    for (let frameIndex = 0; frameIndex < 20; frameIndex++) advanceFrame({ timerDelayMs: 100 });

    expect(getSessionState().items).toHaveLength(10);
    expect(performance.now() - startMs).toBe(10 * 2500 + 100);
  });

  test.each([101, 30_000])('a stall of %i ms skips and shortens no digit', (timerDelayMs) => {
    startScoredTrial();
    advanceFrame();
    advanceFrame({ timerDelayMs });

    expect(getSessionState().questionIndex).toBe(1);
    expect(getRemainingMs()).toBe(2000);
  });

  test.each([-86_400_000, 86_400_000])('a wall-clock jump of %i ms has no effect', (offsetMs) => {
    startScoredTrial();
    jest.advanceTimersByTime(400);
    jest.setSystemTime(Date.now() + offsetMs);
    dispatchAnswer(true);

    expect(getSessionState().items).toMatchObject([{ responseMs: 400 }]);
    expect(getRemainingMs()).toBe(1600);
  });
});
