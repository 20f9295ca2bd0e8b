import { EMPTY_CALCULATOR, reduceCalculator } from '../../src/games/calculator';
import {
  advanceQuestion,
  answerQuestions,
  dispatchAnswer,
  dispatchEvent,
  getRemainingMs,
  getSessionState,
  getStores,
  launchStores,
  startSession,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from './harness';

beforeEach(() => launchStores());

describe('typing', () => {
  test.each(['', '3.2e', '1.2.3', '-5'])('the unreadable input %j is not an answer', (input) => {
    startSession('magnitude');
    while (getSessionState().question.answer.kind === 'choice') answerQuestions(1);
    const { answered } = getSessionState().session;

    typeCharacters(input);
    dispatchEvent('submit');

    expect(getSessionState()).toMatchObject({
      phase: { kind: 'answer' },
      input,
      session: { answered },
    });
  });

  test.each([
    ['percentage', 24],
    ['digitSpan', 3],
  ])('%s input stops at %i characters', (gameId, maxLength) => {
    startSession(gameId);
    waitUntilAnswerable();
    typeCharacters('7'.repeat(30));

    expect(getSessionState()).toMatchObject({
      input: '7'.repeat(maxLength),
      isInputOverLimit: true,
    });
  });

  test('backspace removes the last character and the limit message', () => {
    startSession('digitSpan');
    waitUntilAnswerable();
    typeCharacters('1234');
    dispatchEvent('deleteCharacter');

    expect(getSessionState()).toMatchObject({ input: '12', isInputOverLimit: false });
  });

  test('keys are ignored while the digits are shown', () => {
    startSession('digitSpan');
    typeCharacters('12');
    waitUntilAnswerable();

    expect(getSessionState().input).toBe('');
  });

  test('the next question starts with empty input', () => {
    startSession('percentage');
    answerQuestions(1);

    expect(getSessionState()).toMatchObject({ questionIndex: 1, input: '' });
  });
});

describe('pace', () => {
  test.each(['digitSpan', 'percentage', 'planning', 'probability', 'magnitude'])(
    '%s runs no timer during a question or its feedback',
    (gameId) => {
      startSession(gameId);
      waitUntilAnswerable();
      expect(getRemainingMs()).toBeNull();

      submitAnswer();
      expect(getSessionState().phase.kind).toBe('feedback');
      expect(getRemainingMs()).toBeNull();
    },
  );

  test('Next does not skip an unanswered question', () => {
    startSession('percentage');
    advanceQuestion();

    expect(getSessionState()).toMatchObject({ questionIndex: 0, phase: { kind: 'answer' } });
  });

  test('a plan appears event by event, and its last frame waits for Ready', () => {
    startSession('planning');
    const frames = waitUntilAnswerable();

    expect(frames.map(({ events }) => events.length)).toEqual([1, 2, 3]);
    expect(frames.map(({ durationMs }) => durationMs === null)).toEqual([false, false, true]);
  });

  test('Ready does not skip a timed frame', () => {
    startSession('planning');
    const { phase } = getSessionState();
    dispatchEvent('ready');

    expect(getSessionState().phase).toEqual(phase);
  });
});

test.each(['percentage', 'planning'])('a repeated %s answer is recorded once', (gameId) => {
  startSession(gameId);
  submitAnswer();
  dispatchAnswer(false);

  expect(getSessionState().items).toMatchObject([{ isCorrect: true }]);
});

describe('calculator value', () => {
  const getCalculatorStore = () => getStores().calculatorStore.getState();

  beforeEach(() => {
    startSession('percentage', { options: { calculator: true } });
    getCalculatorStore().pressKey('7');
  });

  test('is kept through typing and a pause', () => {
    typeCharacters('1');
    dispatchEvent('pause');
    dispatchEvent('resume');

    expect(getCalculatorStore().calculator).toEqual(reduceCalculator(EMPTY_CALCULATOR, '7'));
  });

  test('is cleared for the next question', () => {
    answerQuestions(1);

    expect(getCalculatorStore().calculator).toEqual(EMPTY_CALCULATOR);
  });
});
