import { screen, within } from 'expo-router/testing-library';

import { DigitTile } from '../../src/components/ui/DigitTile';
import storedEntries from '../fixtures/storageVersion1.json';
import { advanceClock, launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { listAnnouncements } from '../support/device';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  advanceFrame,
  answerQuestions,
  endSession,
  getSessionState,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from '../support/player';
import { findSeed, launchGame } from '../support/scenarios';

const SPEECH_DELAY_MS = 200;
const SEED_OF_582 = findSeed('digitSpan', 1, ({ answer }) => answer.value === '582');

async function submitDigits(digits) {
  await launchGame('digitSpan', { seed: SEED_OF_582 });
  await waitUntilAnswerable();
  await typeCharacters(digits);
  await pressButton('Submit');
}

/** `outcomes` has + for a correct answer and - for a miss. Stops at the last one's feedback. */
async function playRounds(outcomes) {
  await launchGame('digitSpan');
  for (const outcome of outcomes.slice(0, -1))
    await answerQuestions(1, { isCorrect: outcome === '+' });
  await submitAnswer({ isCorrect: outcomes.endsWith('+') });
}

async function openSessionDetail() {
  const { id } = getSessionState().session;
  await endSession();
  await relaunchApp({ initialUrl: `/session/${id}` });
}

describe('feedback on 582', () => {
  test.each([
    ['572', 'wrong', '5, 7 wrong, 2', 'You entered 7 instead of 8.'],
    ['52', 'missing', '5, 8 missing, 2', 'You left out an 8.'],
    ['528', 'swapped', '5, 2 8 swapped', 'You had every digit, but swapped 8 and 2.'],
    ['258', 'extra', '2 extra, 5 8, 2 missing', 'You had every digit, but not in order.'],
  ])('entered as %s has the mark "%s"', async (input, mark, spokenEntry, sentence) => {
    await submitDigits(input);

    const figure = screen.getByLabelText(`Shown: 5 8 2. You entered: ${spokenEntry}.`);
    expect(within(figure).getByText(mark)).toBeOnTheScreen();
    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  test('is announced with the digits, the error and the next length', async () => {
    await submitDigits('52');
    await advanceClock(SPEECH_DELAY_MS);

    expect(listAnnouncements().at(-1)).toMatch(
      /^Incorrect\. The answer is 5 8 2\. You left out an 8\. Next: 3 digits\./,
    );
  });
});

describe('progression', () => {
  test.each([
    ['+', 'Next: 4 digits. The session ends after 3 misses at that length.'],
    ['+-', 'Next: 4 digits. The session ends after 2 more misses at that length.'],
    ['+--', 'Next: 3 digits. The session ends after 3 misses at that length.'],
    ['+--+', 'Next: 4 digits. The session ends after 1 more miss at that length.'],
    ['+--+-', 'The session is over: 3 misses at 4 digits.'],
  ])('after %s reads "%s"', async (outcomes, expectedText) => {
    await playRounds(outcomes);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('fills the lengths recalled and outlines the next', async () => {
    await playRounds('++');
    const row = screen.getByTestId('length-row', { includeHiddenElements: true });
    const tiles = within(row).UNSAFE_getAllByType(DigitTile).slice(0, 4);

    expect(tiles.map(({ props }) => `${props.digit} ${props.variant}`)).toEqual([
      '3 solid',
      '4 solid',
      '5 outline',
      '6 muted',
    ]);
  });

  test('gives the longest correct span, not the last', async () => {
    await playRounds('++----+');

    expect(screen.getByText('Longest: 4 digits')).toBeOnTheScreen();
  });
});

describe('Resume during the second of three single digits', () => {
  beforeEach(async () => {
    await launchGame('digitSpan', { seed: SEED_OF_582, choices: ['Level: 2'] });
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await advanceFrame();
    await pressButton('Pause');
    await pressButton('Resume');
    await advanceFrame();
  });

  test('shows that digit with its position', () => {
    expect(screen.getByTestId('stimulus-character')).toHaveTextContent('8');
    expect(screen.getByText('Digit 2 of 3')).toBeOnTheScreen();
  });

  test('announces the position before the digit', () => {
    expect(listAnnouncements().slice(-2)).toEqual(['Digit 2 of 3', '8']);
  });
});

describe('Session detail', () => {
  test('aligns the digits as the feedback did', async () => {
    await submitDigits('528');
    await openSessionDetail();

    expect(screen.getByLabelText('Shown: 5 8 2. You entered: 5, 2 8 swapped.')).toBeOnTheScreen();
  });

  test('aligns the digits of a format 1 session', async () => {
    const storage = createMemoryStorage(storedEntries);
    storage.entries.delete('activeSession');
    await launchApp({ storage, initialUrl: '/history' });
    await pressButton(/^Digit Span, /);

    expect(screen.getByLabelText('Shown: 7 0 7. You entered: 7 0 7.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Shown: 8 5 2 8 8 3\. You entered: 1 wrong, /)).toBeOnTheScreen();
  });

  test('says that the lengths of a replay follow the answers', async () => {
    await submitDigits('582');
    await openSessionDetail();

    expect(screen.getByText(/Lengths follow your answers/)).toBeOnTheScreen();
    expect(screen.getByHintText(/Lengths follow your answers/)).toHaveAccessibleName('Replay');
  });
});

test("a replay uses the original's digit speed, not the current setting", async () => {
  await submitDigits('582');
  const { session, question } = getSessionState();
  await endSession();
  await relaunchApp({ initialUrl: '/settings' });
  await pressControl('radio', /1\.5/);
  await relaunchApp({ initialUrl: `/session/${session.id}` });

  await pressButton('Replay');

  expect(getSessionState().question.stimuli).toEqual(question.stimuli);
});
