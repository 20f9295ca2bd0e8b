import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { toSpokenMath } from '../../src/utils/speech';
import { advanceClock, launchApp, pressButton, relaunchApp } from '../support/app';
import { listHostElements, triggerSystemBack } from '../support/device';
import {
  answerQuestions,
  endSession,
  getSessionState,
  startGame,
  submitAnswer,
  typeCharacters,
} from '../support/player';
import { findSeed, launchGame, listStackRoutes, listStoredKeys } from '../support/scenarios';

const PLAY_STACK = ['index', 'setup/[gameId]', 'play'];

/** Both taps arrive before the next render. */
async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceClock();
}

describe('starting', () => {
  test('a double tap on Start opens one session', async () => {
    await launchApp({ initialUrl: '/setup/percentage' });
    await doubleTapButton('Start');

    expect(listStackRoutes()).toEqual(PLAY_STACK);
    expect(getSessionState().session).toMatchObject({ id: 'played-1', status: 'inProgress' });
  });

  test('an Unlimited session shows its question number and no progress bar', async () => {
    await launchGame('percentage', { choices: ['Questions: Unlimited'] });

    expect(screen.getByLabelText('Question 1')).toHaveTextContent('1');
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});

describe('feedback', () => {
  beforeEach(() =>
    launchGame('percentage', { seed: findSeed('percentage', 1, ({ mistake }) => mistake) }),
  );

  test('a miss shows the correct answer and the reason', async () => {
    await submitAnswer({ isCorrect: false });
    const [{ correctAnswer, explanation }] = getSessionState().items;

    expect(screen.getByText('Incorrect')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Correct answer: ${toSpokenMath(correctAnswer)}`),
    ).toBeOnTheScreen();
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  test('the common wrong answer is named', async () => {
    const { mistake } = getSessionState().question;
    await typeCharacters(mistake.value);
    await pressButton('Submit');

    expect(screen.getByText(mistake.message)).toBeOnTheScreen();
  });

  test('another wrong answer has no mistake line', async () => {
    await submitAnswer({ isCorrect: false });

    expect(screen.queryByText(getSessionState().question.mistake.message)).toBeNull();
  });
});

describe('ending', () => {
  beforeEach(() => launchGame('percentage'));

  test.each([
    ['End', () => pressButton('End')],
    ['the system Back', triggerSystemBack],
  ])('%s pauses and asks for confirmation', async (_cause, requestEnd) => {
    await requestEnd();

    expect(screen.getByText('End this session?')).toBeOnTheScreen();
    expect(getSessionState().session.status).toBe('paused');
    expect(listStackRoutes()).toEqual(PLAY_STACK);
  });

  test('the iOS back swipe is off, because it would hide Play while its timer runs', () => {
    expect(listHostElements('RNSScreen').at(-1).props.gestureEnabled).toBe(false);
  });

  test('Cancel keeps the session and its typed input', async () => {
    await typeCharacters('12');
    await triggerSystemBack();
    await pressButton('Cancel');
    await pressButton('Resume');

    expect(screen.getByLabelText('Your answer: 12')).toBeOnTheScreen();
  });

  test('with 0 answered leads Home and saves nothing', async () => {
    await endSession();

    expect(listStackRoutes()).toEqual(['index']);
    expect(listStoredKeys()).toEqual(['formatVersion', 'settings']);
  });

  test('from Pause, before the full set, is labelled and sets no best', async () => {
    await answerQuestions(1);
    await pressButton('Pause');
    await pressButton('End session');
    await doubleTapButton('End now');
    expect(screen.getByText('Ended early')).toBeOnTheScreen();

    await pressButton('Home');
    expect(screen.getByText('No best yet')).toBeOnTheScreen();
  });
});

describe('Results', () => {
  beforeEach(async () => {
    await launchGame('percentage', { choices: ['Level: 2'] });
    await answerQuestions(1);
    await endSession();
  });

  test('Play again keeps the condition, draws a new seed and is not paused', async () => {
    const { conditionKey } = getSessionState().session;
    await pressButton('Play again');

    expect(getSessionState().session).toMatchObject({ conditionKey, options: { seed: 2 } });
    expect(screen.getByText(getSessionState().question.prompt)).toBeOnTheScreen();
  });

  test('a double tap on Play again opens one session', async () => {
    await doubleTapButton('Play again');

    expect(listStackRoutes()).toEqual(PLAY_STACK);
    expect(getSessionState().session).toMatchObject({ id: 'played-2', status: 'inProgress' });
  });

  test('ending the next session with 0 answered does not show the old result', async () => {
    await pressButton('Play again');
    await endSession();

    expect(listStackRoutes()).toEqual(['index']);
  });

  test('a replay started from its answers ends on the same, updated Results', async () => {
    await pressButton('Answers');
    await pressButton('Replay');
    await answerQuestions(2);
    await endSession();

    expect(listStackRoutes()).toEqual(['index', 'setup/[gameId]', 'results']);
    expect(screen.getByLabelText('Answered: 2')).toBeOnTheScreen();
  });

  test('the system Back leads to Setup, not to Play', async () => {
    await triggerSystemBack();

    expect(screen).toHavePathname('/setup/percentage');
  });

  test.each([
    ['rejects', () => Promise.reject(new Error('share cancelled'))],
    ['never settles', () => new Promise(() => {})],
  ])('a share that %s blocks no later share', async (_outcome, share) => {
    const shareSpy = jest.spyOn(Share, 'share').mockImplementation(share);
    await pressButton('Share');
    await pressButton('Share');

    expect(shareSpy).toHaveBeenCalledTimes(2);
    expect(screen).toHavePathname('/results');
  });
});

describe('after a force-quit', () => {
  beforeEach(async () => {
    await launchApp();
    await startGame('percentage');
    await answerQuestions(1);
  });

  test.each(['/', '/setup/nback', '/play', '/results', '/no/such/route'])(
    'a launch at %s resumes at the unanswered question',
    async (initialUrl) => {
      const { prompt } = getSessionState().question;
      await relaunchApp({ initialUrl });
      expect(screen.queryByText(prompt, { includeHiddenElements: true })).toBeNull();

      await pressButton('Resume');
      expect(screen.getByText(prompt)).toBeOnTheScreen();
      expect(screen.getByText('2/10')).toBeOnTheScreen();
    },
  );

  test('a double tap on Resume opens one Play, not paused', async () => {
    await relaunchApp();
    await doubleTapButton('Resume');

    expect(listStackRoutes()).toEqual(['index', 'play']);
    expect(getSessionState().session.status).toBe('inProgress');
  });

  test.each(['/', '/setup/nback'])('Discard at %s removes the session', async (initialUrl) => {
    await relaunchApp({ initialUrl });
    await pressButton('Discard');

    expect(screen).toHavePathname(initialUrl);
    expect(listStoredKeys()).toEqual(['formatVersion', 'settings']);
  });

  test('another game can start after Discard', async () => {
    await relaunchApp();
    await pressButton('Discard');
    await startGame('nback');

    expect(screen.getByText('1/20')).toBeOnTheScreen();
  });
});
