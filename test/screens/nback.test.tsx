import { screen } from 'expo-router/testing-library';

import storedEntries from '../fixtures/storageVersion1.json';
import { advanceClock, launchApp, pressButton, relaunchApp } from '../support/app';
import { listAnnouncements, setSystemPreferences } from '../support/device';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  advanceQuestion,
  answerQuestions,
  endSession,
  getSessionState,
  openSetup,
  waitUntilAnswerable,
} from '../support/player';
import { findSeed, launchGame } from '../support/scenarios';

const TRIAL_MS = 2500;

/** Stops at the start of the first scored trial, whose right answer is `correctChoice`. */
async function launchTrial(correctChoice, launchOptions = {}) {
  const seed = findSeed('nback', 1, ({ answer }) => answer.value === correctChoice);
  await launchGame('nback', { seed, ...launchOptions });
  await waitUntilAnswerable();
}

function queryBadge() {
  return screen.queryByTestId('response-badge');
}

function listTrialLabels(pattern = /^Trial \d+: /) {
  return screen
    .queryAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

test('a fresh install starts at 1-back', async () => {
  await launchTrial('Match');

  expect(screen.getByText('Same as 1 step earlier?')).toBeOnTheScreen();
});

describe('feedback', () => {
  test.each([
    ['Match', 'Match', 'Hit'],
    ['Match', 'No match', 'False alarm'],
    ['No match', 'Match', 'Missed'],
    ['No match', 'No match', 'Correct'],
  ])(
    '%s where %s is right shows and speaks %j at once',
    async (choice, correctChoice, expectedText) => {
      await launchTrial(correctChoice);
      await pressButton(choice);

      expect(queryBadge()).toHaveTextContent(expectedText);
      expect(listAnnouncements().at(-1)).toBe(expectedText);
    },
  );

  test.each([false, true])(
    'lasts until the next digit; reduced motion: %s',
    async (isReducedMotion) => {
      setSystemPreferences({ isReducedMotion });
      await launchTrial('No match');
      await pressButton('Match');

      await advanceClock(TRIAL_MS - 1);
      expect(queryBadge()).toBeOnTheScreen();
      await advanceClock(1);
      expect(queryBadge()).toBeNull();
      expect(screen.getByText('3/20')).toBeOnTheScreen();
    },
  );

  test('is absent after a non-match without a response', async () => {
    await launchTrial('No match');
    await advanceQuestion();

    expect(queryBadge()).toBeNull();
  });

  describe('on a match without a response', () => {
    beforeEach(async () => {
      await launchTrial('Match');
      await advanceQuestion();
    });

    test('is shown as its trial ends', () => {
      expect(queryBadge()).toHaveTextContent('Missed the last one');
    });

    test('is spoken after the next digit', async () => {
      await advanceClock(600);

      expect(listAnnouncements().slice(-2).join()).toMatch(/^\d,Missed the last one$/);
    });

    test('gives way to that of the next response', async () => {
      await pressButton(getSessionState().question.answer.value);

      expect(queryBadge()).toHaveTextContent(/^(Hit|Correct)$/);
    });
  });
});

describe('a session with six hits and one false alarm', () => {
  const shareText = jest.fn();

  beforeEach(async () => {
    await launchTrial('No match', { shareService: { shareText } });
    await answerQuestions(1, { isCorrect: false });
    await answerQuestions(18);
  });

  test('shows its score, sentence and sequence on Results', () => {
    expect(screen.getByLabelText('Score: 5 of 6')).toBeOnTheScreen();
    expect(screen.getByText('You caught 6 matches, with 1 false alarm.')).toBeOnTheScreen();
    expect(screen.getByText('Hits took 0.3 s on average.')).toBeOnTheScreen();
    expect(listTrialLabels()).toHaveLength(20);
    expect(listTrialLabels(/, hit$/)).toHaveLength(6);
    expect(screen.getByLabelText(/^Trial 2: \d, false alarm$/)).toBeOnTheScreen();
  });

  test('shares its score and counts', async () => {
    await pressButton('Share');

    expect(shareText).toHaveBeenLastCalledWith(
      '1-back L1 · 5 of 6 · 6 matches caught, 1 false alarm · 95% accuracy',
    );
  });

  test("is Setup's best", async () => {
    await relaunchApp();
    await openSetup('nback');

    expect(screen.getByText('5 of 6')).toBeOnTheScreen();
  });
});

test('a false alarm on a lure marks the digit behind it', async () => {
  await launchGame('nback', { choices: ['Level: 2'] });
  await answerQuestions(19, { isCorrect: false });

  expect(listTrialLabels(/, lure$/)).toHaveLength(1);
  expect(screen.getByText(/^A lure .*: the \d was 2 steps back, not 1\.$/)).toBeOnTheScreen();
});

test('Level 1, 1-back, seed 655 has no three matches in a row', async () => {
  await launchGame('nback', { seed: 655 });
  await answerQuestions(19);

  const hitFlags = listTrialLabels().map((label) => Number(label.endsWith('hit')));
  expect(hitFlags.join('')).toMatch(/^(?!.*111)[01]{20}$/);
});

test('touching nothing reads "0 of 6", with advice', async () => {
  await launchTrial('Match');
  await advanceClock(19 * TRIAL_MS);

  expect(screen.getByLabelText('Score: 0 of 6')).toBeOnTheScreen();
  expect(screen.getByText(/^You caught no matches\. .*Match/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Accuracy: 68%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Answered: 19')).toBeOnTheScreen();
});

test('a session that ended early counts only the matches that came up', async () => {
  await launchTrial('Match');
  await advanceQuestion();
  await endSession();
  expect(screen.getByLabelText('Score: 0 of 1')).toBeOnTheScreen();

  await relaunchApp({ initialUrl: '/history' });
  expect(screen.getByRole('button', { name: /, 0 of 1, .*Ended early/ })).toBeOnTheScreen();
});

test('the detail of a format 1 session shows the sequence in place of a panel per trial', async () => {
  const storage = createMemoryStorage(storedEntries);
  storage.entries.delete('activeSession');
  await launchApp({ storage, initialUrl: '/history' });
  await pressButton(/^N-back, .*, 2 of 6, /);

  expect(listTrialLabels()).toHaveLength(20);
  expect(listTrialLabels().slice(1, 5)).toEqual([
    'Trial 2: 2, not scored',
    'Trial 3: 1, missed match, no response',
    'Trial 4: 3, not a match, correct',
    'Trial 5: 4, false alarm',
  ]);
  expect(screen.queryByLabelText(/^Your answer/)).toBeNull();
});
