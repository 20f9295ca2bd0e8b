import { act, screen } from 'expo-router/testing-library';

import { GAME_METADATA } from '../../src/constants/games';
import { selectStimulus, selectTimerDeadlineMs } from '../../src/session/state';
import { toSpokenMath } from '../../src/utils/speech';
import { getCorrectInput, getIncorrectInput, listAnswerEvents } from './answers';
import { advanceClock, getAppContext, pressButton, pressControl } from './app';

const RESPONSE_MS = 300;

const KEY_NAMES = {
  '.': 'Decimal point',
  '/': 'Fraction bar',
  '%': 'Percent',
  e: 'e, times ten to the power of',
  '-': 'Negative exponent',
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divided by',
  '=': 'Equals',
  '(': 'Open bracket',
  ')': 'Close bracket',
  '!': 'Factorial',
  '^': 'To the power of',
};

/** For reading the right answer and the next deadline. */
export function getSessionState() {
  return getAppContext().stores.sessionStore.getState().sessionState;
}

/** On Setup. `choices` are radio names, such as `Level: 2`; `switches` are toggled. */
export async function selectOptions({ choices = [], switches = [] }) {
  for (const name of choices) await pressControl('radio', name);
  for (const name of switches) await pressControl('switch', name);
}

/** From Home. */
export async function openSetup(gameId, setup = {}) {
  await pressButton(new RegExp(`^${GAME_METADATA[gameId].name},`));
  await selectOptions(setup);
}

export async function startGame(gameId, setup = {}) {
  await openSetup(gameId, setup);
  await pressButton('Start');
}

export async function typeCharacters(text) {
  for (const character of text) await pressButton(KEY_NAMES[character] ?? character);
}

/** Waits out the current frame, or taps Ready. */
export async function advanceFrame() {
  const deadlineMs = selectTimerDeadlineMs(getSessionState());
  if (deadlineMs === null) await pressButton('Ready');
  else await advanceClock(deadlineMs - performance.now());
}

export async function waitUntilAnswerable() {
  while (selectStimulus(getSessionState()) && !selectStimulus(getSessionState()).acceptsAnswer) {
    await advanceFrame();
  }
}

/** Answers the current question, and stops at its feedback or in its N-back trial. */
export async function submitAnswer({ isCorrect = true } = {}) {
  await waitUntilAnswerable();
  await advanceClock(RESPONSE_MS);
  const { answer } = getSessionState().question;
  const input = isCorrect ? getCorrectInput(answer) : getIncorrectInput(answer);
  if (answer.kind === 'choice') {
    await pressButton(toSpokenMath(input));
  } else {
    await typeCharacters(input);
    await pressButton('Submit');
  }
}

/** Taps Next, or waits out the rest of an N-back trial. */
export async function advanceQuestion() {
  const stimulus = selectStimulus(getSessionState());
  if (stimulus) {
    while (selectStimulus(getSessionState()) === stimulus) await advanceFrame();
  } else {
    await advanceClock(RESPONSE_MS);
    await pressButton('Next');
  }
}

export async function answerQuestions(count, { isCorrect = true } = {}) {
  for (let index = 0; index < count; index++) {
    await submitAnswer({ isCorrect });
    await advanceQuestion();
  }
}

/**
 * `answerQuestions` for set-up, in a game without stimuli: it sends the same events at the same
 * times straight to the store, so the screen renders once.
 */
export async function dispatchAnswers(count, { isCorrect = true } = {}) {
  const { dispatchEvent } = getAppContext().stores.sessionStore.getState();
  act(() => {
    for (let index = 0; index < count; index++) {
      const { answer } = getSessionState().question;
      jest.advanceTimersByTime(RESPONSE_MS);
      for (const event of listAnswerEvents(answer, isCorrect)) dispatchEvent(event);
      jest.advanceTimersByTime(RESPONSE_MS);
      dispatchEvent({ type: 'next' });
    }
  });
  await advanceClock();
}

/** Answers `correctCount` questions correctly, then misses until the session ends. */
export async function playToResults({ correctCount }) {
  await answerQuestions(correctCount);
  while (screen.getPathname() === '/play') await answerQuestions(1, { isCorrect: false });
}

export async function endSession() {
  await pressButton('End');
  await pressButton('End now');
}
