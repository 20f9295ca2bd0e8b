import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { createFakeAdService } from '../../dev/fakeAdService';
import { GAME_IDS, GAME_METADATA } from '../../src/constants/games';
import { advanceClock, launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import {
  listHostElements,
  setSystemPreferences,
  SMALL_WINDOW_WITH_LARGE_TEXT,
} from '../support/device';
import { isInsideScrollView } from '../support/elements';
import {
  advanceQuestion,
  answerQuestions,
  endSession,
  getSessionState,
  openSetup,
  playToResults,
  startGame,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from '../support/player';
import {
  deleteFromHistory,
  launchChanceQuestion,
  launchGame,
  launchWithHistory,
} from '../support/scenarios';

function countBanners() {
  return screen.queryAllByText('Test banner', { includeHiddenElements: true }).length;
}

test('acceptance 1: every game plays offline, with no ad slot and no error', async () => {
  await launchApp({ adService: createFakeAdService({ consent: 'offline', banner: 'banner' }) });

  for (const gameId of GAME_IDS) {
    await startGame(gameId);
    await answerQuestions(1);
    await endSession();
    expect(screen.getByText(`${GAME_METADATA[gameId].name} results`)).toBeOnTheScreen();

    await pressButton('Home');
    expect(countBanners()).toBe(0);
    expect(screen.queryByRole('alert')).toBeNull();
  }
});

test('acceptance 2: History is empty on a fresh install', async () => {
  await launchApp();
  await pressButton('History');

  expect(screen.getByText('Play a session to see history')).toBeOnTheScreen();
  expect(screen.queryByText(/L\d · /)).toBeNull();
});

test('acceptance 3: 2/4 is correct for 1/2 in the either format', async () => {
  await launchChanceQuestion('1/2', 2);
  await typeCharacters('2/4');
  await pressButton('Submit');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
});

test('acceptance 4: Magnitude feedback stays until Next', async () => {
  await launchGame('magnitude');
  await submitAnswer();

  await advanceClock(60_000);
  expect(screen.getByText('Correct')).toBeOnTheScreen();
  expect(screen.getByText('1/10')).toBeOnTheScreen();

  await pressButton('Next');
  expect(screen.getByText('2/10')).toBeOnTheScreen();
});

describe('N-back, 1 s into its first scored trial', () => {
  const GET_READY_MS = 1000;

  beforeEach(async () => {
    await launchGame('nback', { choices: ['Steps back (N): 2'] });
    await waitUntilAnswerable();
    await advanceClock(1000);
  });

  test('acceptance 5: Pause hides the stimulus and freezes the timer', async () => {
    await pressButton('Pause');
    await advanceClock(60_000);

    expect(screen.queryByTestId('stimulus-character', { includeHiddenElements: true })).toBeNull();
    expect(screen.getByLabelText('Trial 3 of 20')).toBeOnTheScreen();
  });

  test('acceptance 5: Resume continues the same trial with its remaining time', async () => {
    const digit = screen.getByTestId('stimulus-character').props.children;
    await pressButton('Pause');
    await advanceClock(60_000);
    await pressButton('Resume');
    await advanceClock(GET_READY_MS);

    await advanceClock(999);
    expect(screen.getByTestId('stimulus-character')).toHaveTextContent(digit);
    await advanceClock(500);
    expect(screen.getByText('3/20')).toBeOnTheScreen();
    await advanceClock(1);
    expect(screen.getByText('4/20')).toBeOnTheScreen();
  });

  test('acceptance 5: the Results duration excludes the pause', async () => {
    await pressButton('Pause');
    await advanceClock(60_000);
    await pressButton('Resume');
    await advanceClock(GET_READY_MS + 2000);
    await endSession();

    // 1 s of lead-in, two unscored trials, 1 s before the pause and 2 s after it.
    expect(screen.getByLabelText('Duration: 0:09')).toBeOnTheScreen();
  });
});

test('acceptance 6: a Digit Span score of 6 leaves the best at 7', async () => {
  await launchGame('digitSpan', { choices: ['Start length: 5'] });
  await playToResults({ correctCount: 3 });
  expect(screen.getByText('New best')).toBeOnTheScreen();

  await pressButton('Play again');
  await playToResults({ correctCount: 2 });
  expect(screen.getByLabelText('Score: 6 digits')).toBeOnTheScreen();
  expect(screen.queryByText('New best')).toBeNull();

  await pressButton('Home');
  expect(
    screen.getByLabelText('High score: Digit Span, L1 · Start length 5, 7 digits'),
  ).toBeOnTheScreen();
});

test('acceptance 6: Level 2 has its own best', async () => {
  await launchWithHistory([{ gameId: 'digitSpan', score: 7 }]);
  await startGame('digitSpan', { choices: ['Level: 2'] });
  await playToResults({ correctCount: 1 });
  await pressButton('Home');

  await openSetup('digitSpan', { choices: ['Level: 2'] });
  expect(screen.getByText('3 digits')).toBeOnTheScreen();
  await pressControl('radio', 'Level: 1');
  expect(screen.getByText('7 digits')).toBeOnTheScreen();
});

test('acceptance 7: the calculator leaves the answer field unchanged', async () => {
  await launchGame('percentage', { switches: ['Calculator'] });
  await typeCharacters('4');
  await pressButton('Calculator');

  await typeCharacters('37×29=');
  expect(screen.getByText('1,073')).toBeOnTheScreen();

  await pressButton('Close');
  expect(screen.getByLabelText('Your answer: 4')).toBeOnTheScreen();
});

test('acceptance 8: deleting the only session removes its best', async () => {
  await launchWithHistory([{ score: 9 }]);
  await deleteFromHistory(/9 out of 10/);

  expect(screen.getByText('No scores yet')).toBeOnTheScreen();
});

test('acceptance 8: deleting the best session falls back to the next highest', async () => {
  await launchWithHistory([{ score: 7 }, { score: 9 }, { score: 5 }]);
  await deleteFromHistory(/9 out of 10/);
  await relaunchApp();

  expect(screen.getByText('7/10')).toBeOnTheScreen();
});

test('acceptance 9: Share opens the system sheet with the summary line', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await launchGame('magnitude', { choices: ['Level: 3'] });
  await answerQuestions(1);
  await answerQuestions(1, { isCorrect: false });
  await endSession();
  await pressButton('Share');

  expect(shareSpy.mock.calls).toEqual([[{ message: 'Magnitude L3 · 1/2 (50%) · Ended early' }]]);
});

describe('with larger text and reduced motion', () => {
  beforeEach(async () => {
    setSystemPreferences({ isReducedMotion: true, window: SMALL_WINDOW_WITH_LARGE_TEXT });
    await launchGame('probability', { choices: ['Level: 4'] });
  });

  // Jest computes no layout; `npm run screenshots` measures the clipping.
  test('acceptance 10: a prompt scales to 200%, has no line limit and scrolls', () => {
    const prompt = screen.getByText(getSessionState().question.prompt);

    expect(prompt).toHaveProp('maxFontSizeMultiplier', 2);
    expect(prompt.props.numberOfLines).toBeUndefined();
    expect(isInsideScrollView(prompt)).toBe(true);
  });

  test('acceptance 10: no transition is animated', async () => {
    await submitAnswer();
    expect(screen.UNSAFE_root.findAll(({ props }) => Boolean(props.entering))).toHaveLength(0);

    await advanceQuestion();
    await endSession();
    const animations = listHostElements('RNSScreen').map(({ props }) => props.stackAnimation);
    expect(animations).toEqual(['none', 'none', 'none']);
  });
});

test('acceptance 11: a force-quit after 4 answers offers to resume with 4 answered', async () => {
  await launchGame('percentage', { choices: ['Questions: Unlimited'] });
  await answerQuestions(4);
  await relaunchApp();

  expect(screen.getByText('Resume your session?')).toBeOnTheScreen();
  expect(screen.getByText(/Unlimited\s4 answered/)).toBeOnTheScreen();
});

describe('online with consent granted', () => {
  beforeEach(() =>
    launchApp({ adService: createFakeAdService({ consent: 'granted', banner: 'banner' }) }),
  );

  test('acceptance 12: Home has one banner, below the summary', () => {
    const texts = screen.getAllByText(/No scores yet|Test banner/);

    expect(texts.map(({ props }) => props.children)).toEqual(['No scores yet', 'Test banner']);
  });

  test('acceptance 12: Setup and Play have no banner', async () => {
    await openSetup('percentage');
    expect(countBanners()).toBe(0);

    await pressButton('Start');
    expect(countBanners()).toBe(0);
  });
});
