import { screen } from 'expo-router/testing-library';

import { GUIDE_LESSONS } from '../../src/games/guides';
import { formatNumber } from '../../src/utils/numberFormat';
import storedEntries from '../fixtures/storageVersion1.json';
import { advanceClock, launchApp, pressButton, pressControl, relaunchApp } from '../support/app';
import { listAnnouncements, listHostElements, openLink, setAppState } from '../support/device';
import { createMemoryStorage } from '../support/memoryStorage';
import {
  advanceQuestion,
  endSession,
  getSessionState,
  submitAnswer,
  typeCharacters,
  waitUntilAnswerable,
} from '../support/player';
import { REGIONS } from '../support/regions';
import { findSeed, launchGame } from '../support/scenarios';

const NUMBER_PATTERN = /\d+(?:[.,]\d+)+/g;
const UNCONVERTED_TIME_PATTERN = /\d:\d\d(?!\s[AP]M)|[AP]M\s[AP]M/;

let region;
const regionService = { readRegion: () => region };

async function changeRegion(nextRegion) {
  region = nextRegion;
  await setAppState('active');
}

/** Includes the text of figures, and of the screens behind the current one. */
function listTexts() {
  return [
    ...listHostElements('Text').flatMap(({ children }) => children),
    ...listHostElements('RNSVGTSpan').map(({ props }) => props.content),
  ].filter((text) => typeof text === 'string');
}

function listLabels() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string').flatMap(
    ({ props }) => props.accessibilityLabel ?? props['aria-label'] ?? [],
  );
}

function listNumbers() {
  return listTexts().flatMap((text) => text.match(NUMBER_PATTERN) ?? []);
}

function swapSeparators(text) {
  return text.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'));
}

/** A number that is converted twice, or not at all, is the same in both regions. Returns the count. */
async function checkNumbers() {
  const canonicalNumbers = listNumbers();
  await changeRegion(REGIONS.DE);
  expect(listNumbers()).toEqual(canonicalNumbers.map(swapSeparators));
  expect([...listLabels(), ...listAnnouncements()].filter((text) => /\d[.,]\d/.test(text))).toEqual(
    [],
  );
  await changeRegion(REGIONS.GB);
  return canonicalNumbers.length;
}

function expectTwelveHourTimes() {
  const texts = [...listTexts(), ...listLabels(), ...listAnnouncements()];
  expect(texts).toContainEqual(expect.stringMatching(/\d:\d\d\s[AP]M/));
  // Under ten minutes, a duration is `m:ss`, which no 24-hour time is.
  const timeTexts = texts.filter((text) => !/^(Duration: )?\d:\d\d$/.test(text));
  expect(timeTexts.filter((text) => UNCONVERTED_TIME_PATTERN.test(text))).toEqual([]);
}

/** Opens a session that format 1 stored. */
async function launchStoredSession(gameId) {
  const storage = createMemoryStorage(storedEntries);
  storage.entries.delete('activeSession');
  const { id } = Object.entries(storedEntries)
    .filter(([key]) => key.startsWith('session:'))
    .map(([, json]) => JSON.parse(json))
    .find((session) => session.gameId === gameId);
  await launchApp({ storage, regionService, initialUrl: `/session/${id}` });
  await advanceClock(50);
}

function launchDecimalQuestion() {
  const isMatch = ({ answer, figure }) =>
    answer.kind === 'decimal' && answer.value.includes('.') && figure.kind === 'placeValue';
  return launchGame('magnitude', {
    regionService,
    seed: findSeed('magnitude', 2, isMatch),
    choices: ['Level: 2'],
  });
}

describe('under a decimal comma, every number is converted once', () => {
  beforeEach(() => {
    region = REGIONS.GB;
  });

  test.each(['percentage', 'probability', 'magnitude'])(
    'from a %s question to History',
    async (gameId) => {
      await launchGame(gameId, { regionService, choices: ['Level: 4'] });
      for (const isCorrect of [true, false]) {
        await checkNumbers();
        await submitAnswer({ isCorrect });
        await pressButton('Show steps');
        await checkNumbers();
        await advanceQuestion();
      }
      await endSession();
      expect(await checkNumbers()).toBeGreaterThan(0);
      await openLink('history');
      await pressControl('radio', new RegExp(`^Game: ${gameId}`, 'i'));
      expect(await checkNumbers()).toBeGreaterThan(0);
    },
  );

  test('in the Magnitude lessons', async () => {
    await launchApp({ regionService, initialUrl: '/guide/magnitude' });
    let numberCount = 0;
    for (const index of GUIDE_LESSONS.magnitude.keys()) {
      await pressButton(index === 0 ? /^Lesson 1:/ : 'Next lesson');
      numberCount += await checkNumbers();
    }
    expect(numberCount).toBeGreaterThan(50);
  });

  test('in a stored session', async () => {
    await launchStoredSession('magnitude');

    expect(await checkNumbers()).toBeGreaterThan(10);
  });
});

describe('on a German phone', () => {
  beforeEach(() => {
    region = REGIONS.DE;
  });

  test('the comma key types a decimal that is graded and stored with a point', async () => {
    await launchDecimalQuestion();
    const { value } = getSessionState().question.answer;
    const [integerDigits, decimalDigits] = value.split('.');

    await typeCharacters(integerDigits);
    expect(screen.getByRole('button', { name: 'Decimal comma' })).toHaveTextContent(',');
    await pressButton('Decimal comma');
    expect(screen.getByLabelText(/^Your answer: .* point$/)).toHaveTextContent(/\d,$/);
    await typeCharacters(decimalDigits);
    await pressButton('Submit');

    expect(getSessionState().items).toMatchObject([
      { isCorrect: true, givenAnswer: expect.stringContaining(formatNumber(value)) },
    ]);
    expect(listHostElements('RNSVGTSpan').map(({ props }) => props.content)).toContain(',');
  });

  test('the calculator shows an incomplete decimal', async () => {
    await launchGame('percentage', { regionService, switches: [/calculator/i] });
    await pressButton('Calculator');
    await typeCharacters('1234');
    await pressButton('Decimal comma');

    expect(screen.getByLabelText('1234 point')).toHaveTextContent('1.234,');
  });

  test('the number format setting overrides the region, after a relaunch too', async () => {
    await launchApp({ regionService, initialUrl: '/settings' });
    expect(listNumbers()).toEqual(['1,234.5', '1.234,5', '0,8', '1,0', '1,5']);

    await pressControl('radio', 'Number format: Decimal point');
    await relaunchApp({ initialUrl: '/settings' });

    expect(listNumbers()).toEqual(['1,234.5', '1.234,5', '0.8', '1.0', '1.5']);
  });
});

describe('on an American phone', () => {
  beforeEach(() => {
    region = REGIONS.US;
  });

  test("Planning's Setup and tutorial have 12-hour times", async () => {
    await launchApp({ regionService, initialUrl: '/setup/planning' });
    expectTwelveHourTimes();
    await pressButton('Try it');
    expectTwelveHourTimes();
  });

  test('a plan and its feedback have 12-hour times and the month first', async () => {
    await launchGame('planning', { regionService, choices: ['Level: 2'] });
    expect(screen.getAllByText(/^\w+day, [A-Z]\w+ \d+$/)).not.toHaveLength(0);
    expectTwelveHourTimes();
    await waitUntilAnswerable();
    await changeRegion(REGIONS.GB);
    await submitAnswer({ isCorrect: false });
    await changeRegion(REGIONS.US);
    await advanceClock(300);
    expectTwelveHourTimes();
  });

  test('a stored Planning session and History have 12-hour times', async () => {
    await launchStoredSession('planning');
    expectTwelveHourTimes();
    await openLink('history');
    await advanceClock(50);
    expectTwelveHourTimes();
  });

  test('a duration of 12:05 in Planning is not a time', async () => {
    await launchGame('planning', { regionService });
    await advanceClock(725_000);
    await pressButton('Pause');

    expect(screen.getByLabelText('Time played: 12:05')).toHaveTextContent(/^12:05Time/);
  });
});
