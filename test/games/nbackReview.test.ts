import { nbackGame } from '../../src/games/nback';
import { parseTrialDigits } from '../../src/games/nback/formatVersion1';
import { describeLures, describeOutcomes } from '../../src/games/nback/resultText';
import { computeMeanHitMs, listTrialResults } from '../../src/games/nback/trialResults';
import { formatBestScore, formatScore } from '../../src/session/sessionText';
import { createRange } from '../../src/utils/arrays';
import storedEntries from '../fixtures/storageVersion1.json';
import { launchStores, loadSavedHistory } from '../session/harness';
import { createMemoryStorage } from '../support/memoryStorage';
import { createSessionFixture } from '../support/recordFixtures';

/** `responses` has `M` under each digit that got Match. Trial `n` takes `n × 100` ms. */
function createItems(digits, responses, stepsBack = 2) {
  return createRange(stepsBack, digits.length - 1).map((trialIndex) => {
    const index = trialIndex - stepsBack;
    const hasResponse = responses[trialIndex] === 'M';
    return {
      index,
      trialDigits: digits.slice(index, trialIndex + 1),
      givenAnswer: hasResponse ? 'Match' : null,
      isCorrect: hasResponse === (digits[index] === digits[trialIndex]),
      responseMs: (trialIndex + 1) * 100,
    };
  });
}

describe('the review of a sequence', () => {
  test('gives each digit its outcome', () => {
    const trials = listTrialResults(createItems('474719', '..M.M.'), 2);

    expect(trials.map(({ digit, outcome }) => [digit, outcome])).toEqual([
      ['4', undefined],
      ['7', undefined],
      ['4', 'hit'],
      ['7', 'miss'],
      ['1', 'falseAlarm'],
      ['9', 'correctRejection'],
    ]);
  });

  test.each([
    ['5125', '...M', 2, [0]],
    ['1255', '...M', 2, [2]],
    ['515', '..M', 1, [0]],
    ['5125', '....', 2, []],
    ['5126', '...M', 2, []],
  ])(
    'of %s with responses %s in %i-back has lures at %j',
    (digits, responses, stepsBack, expectedIndexes) => {
      const trials = listTrialResults(createItems(digits, responses, stepsBack), stepsBack);

      expect(trials.flatMap(({ isLureSource }, index) => (isLureSource ? index : []))).toEqual(
        expectedIndexes,
      );
    },
  );

  test('says how far back each lure was', () => {
    expect(describeLures(listTrialResults(createItems('512588', '...M.M'), 2), 2)).toBe(
      'A lure is the same digit, one step off: the 5 was 3 steps back and the 8 was 1 step back, not 2.',
    );
  });

  test('averages the time of the hits only', () => {
    expect(computeMeanHitMs(createItems('474719', '..MMM.'))).toBe(350);
  });
});

test.each([
  [6, 5, 1, 'You caught 5 matches, with 1 false alarm.'],
  [6, 1, 0, 'You caught 1 match, with no false alarms.'],
  [6, 6, 13, 'You caught 6 matches, with 13 false alarms. Each false alarm loses a point.'],
  [6, 0, 2, 'You caught no matches, with 2 false alarms.'],
  [6, 0, 0, 'You caught no matches. Tap Match when you see one.'],
  [0, 0, 0, 'No match came up, and you had no false alarms.'],
])(
  '%i targets, %i hits and %i false alarms read %j',
  (targetCount, hitCount, falseAlarmCount, expectedText) => {
    expect(describeOutcomes({ targetCount, hitCount, falseAlarmCount })).toBe(expectedText);
  },
);

describe('format 1', () => {
  let record;
  let best;

  beforeAll(async () => {
    await launchStores(createMemoryStorage(storedEntries));
    const { records, bests } = await loadSavedHistory();
    record = records.find(({ session }) => session.gameId === 'nback');
    best = bests.find(({ gameId }) => gameId === 'nback');
  });

  test('keeps its 2-back condition although the default is 1-back', () => {
    const conditionKey =
      '{"gameId":"nback","level":2,"options":{"questionCount":20,"stepsBack":2}}';

    expect([record.session, best]).toMatchObject([{ conditionKey }, { conditionKey }]);
  });

  test('items give the stored score', () => {
    expect(nbackGame.scoring.computeScore(record.items)).toEqual({
      score: record.session.score,
      maxScore: 6,
    });
  });

  test('items give the whole sequence', () => {
    expect(
      listTrialResults(record.items, 2)
        .map(({ digit }) => digit)
        .join(''),
    ).toBe('12134491937591979393');
  });

  test('a session and its best read "2 of 6"', () => {
    expect([formatScore(record.session), formatBestScore(best)]).toEqual(['2 of 6', '2 of 6']);
  });

  test('a digit that no item names is unknown', () => {
    expect(listTrialResults(record.items.slice(0, 1), 2).map(({ digit }) => digit)).toEqual([
      '1',
      '?',
      '1',
    ]);
  });

  test.each([
    ['This digit was 4, and the one 1 step earlier was 9.', '94'],
    ['This digit was 0, and the one 3 steps earlier was 0.', '0??0'],
    ['25% of 80 is 20.', undefined],
  ])('the explanation %j gives the digits %j', (explanation, expectedDigits) => {
    expect(parseTrialDigits({ explanation })).toBe(expectedDigits);
  });

  test.each([
    // 3 hits, 1 miss and 1 false alarm.
    [{ score: 2, answered: 12, correct: 10 }, '2 of 4'],
    [{ score: 0, answered: 12, correct: 10 }, '0 points'],
  ])('a session that ended early with %j reads %j', (totals, expectedText) => {
    expect(formatScore(createSessionFixture({ gameId: 'nback', ...totals }))).toBe(expectedText);
  });
});
