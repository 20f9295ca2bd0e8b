import { summarizeRecentActivity } from '../../src/session/recentActivity';
import { formatPlayTime } from '../../src/utils/dateFormat';
import { createSessionFixture } from '../support/recordFixtures';

const TODAY = '2027-01-11';

function createSession(localTime, overrides = {}) {
  return createSessionFixture({ endedAt: new Date(localTime).toISOString(), ...overrides });
}

function listDailyCounts(sessions) {
  return summarizeRecentActivity(sessions, TODAY).days.map(({ sessionCount }) => sessionCount);
}

test('the days run from local midnight six days ago to the end of today', () => {
  const localTimes = [
    '2027-01-12T00:00',
    '2027-01-11T23:59:59',
    '2027-01-05T00:00',
    '2027-01-04T23:59:59',
  ];

  expect(listDailyCounts(localTimes.map((time) => createSession(time)))).toEqual([
    1, 0, 0, 0, 0, 0, 1,
  ]);
});

test('the totals cover every mode', () => {
  const sessions = [{ mode: 'practice' }, { mode: 'replay' }, { gameId: 'nback' }].map(
    (overrides) => createSession('2027-01-10T12:00', overrides),
  );

  expect(summarizeRecentActivity(sessions, TODAY)).toMatchObject({
    sessionCount: 3,
    gameCount: 2,
    durationMs: 180_000,
  });
});

test('a session played with the clock set back hides no earlier session', () => {
  const earlierSession = createSession('2027-01-10T12:00');
  const laterSession = createSession('2020-01-01T12:00', {
    playOrder: earlierSession.playOrder + 1,
  });

  expect(listDailyCounts([laterSession, earlierSession])).toEqual([0, 0, 0, 0, 0, 1, 0]);
});

test('a session dated after today is in no total', () => {
  expect(summarizeRecentActivity([createSession('2030-01-01T12:00')], TODAY)).toMatchObject({
    sessionCount: 0,
    gameCount: 0,
    durationMs: 0,
  });
});

test.each([
  [0, '0 min'],
  [20_000, '20 s'],
  [59_600, '1 min'],
  [7_860_000, '131 min'],
])('%i ms of play reads %s', (durationMs, expectedText) => {
  expect(formatPlayTime(durationMs)).toBe(expectedText);
});
