import { GAME_IDS } from '../../src/constants/games';
import { addToSummaries } from '../../src/session/conditionSummaries';
import { selectRecommendation } from '../../src/session/recommendation';
import { listSkills } from '../../src/session/skills';
import { buildLevelKey } from '../../src/session/skillStates';
import { createSessionFixture } from '../support/recordFixtures';

const TODAY = '2027-01-10';
const PERFECT = { gameId: 'percentage', score: 10 };

/** `sessionOverrides` are in order of play. Each `day` is a local day of January. */
function getRecommendation(sessionOverrides, skillStates = {}) {
  const sessions = sessionOverrides.map(({ day = 10, ...overrides }, index) =>
    createSessionFixture({ endedAt: new Date(2027, 0, day, 0, index).toISOString(), ...overrides }),
  );
  return selectRecommendation(addToSummaries({}, sessions), skillStates, TODAY);
}

function scheduleSkill(gameId, dueDate) {
  const gameLevel = { gameId, level: 1 };
  const [{ templateId }] = listSkills({}, gameLevel);
  return {
    [buildLevelKey(gameLevel)]: { [templateId]: { kind: 'scheduled', dueDate, passCount: 0 } },
  };
}

test('there is none before the first session', () => {
  expect(getRecommendation([])).toBeUndefined();
});

describe('scheduled practice', () => {
  test('comes before the next level', () => {
    expect(getRecommendation([PERFECT, PERFECT], scheduleSkill('magnitude', TODAY))).toMatchObject({
      kind: 'scheduledPractice',
      gameId: 'magnitude',
    });
  });

  test('is not offered before its due date', () => {
    const skillStates = scheduleSkill('magnitude', '2027-01-11');

    expect(getRecommendation([{}], skillStates).kind).toBe('unplayedGame');
  });

  test.each([
    ['the longest overdue', '2027-01-09', 'magnitude'],
    ["the first in Home's order on a tie", TODAY, 'percentage'],
  ])('is %s', (_name, magnitudeDueDate, expectedGameId) => {
    const skillStates = {
      ...scheduleSkill('magnitude', magnitudeDueDate),
      ...scheduleSkill('percentage', TODAY),
    };

    expect(getRecommendation([{}], skillStates).gameId).toBe(expectedGameId);
  });
});

describe('the next level', () => {
  test.each([
    ['today', [PERFECT, PERFECT]],
    ['yesterday', Array(2).fill({ ...PERFECT, day: 9 })],
    ['that practice follows', [PERFECT, PERFECT, { gameId: 'magnitude', mode: 'practice' }]],
  ])('is offered after two high results %s', (_name, sessions) => {
    expect(getRecommendation(sessions)).toEqual({
      kind: 'nextLevel',
      gameId: 'percentage',
      level: 2,
    });
  });

  test.each([
    ['one high result', [PERFECT]],
    ['the end of the next day', Array(2).fill({ ...PERFECT, day: 8 })],
    ['a standard session of another game', [PERFECT, PERFECT, { gameId: 'magnitude' }]],
    ['high results at level 4', Array(2).fill({ ...PERFECT, level: 4 })],
    ['results that suggest a lower level', Array(3).fill({ level: 2, score: 1 })],
  ])('is not offered after %s', (_name, sessions) => {
    expect(getRecommendation(sessions).kind).toBe('unplayedGame');
  });
});

describe('the recommended game', () => {
  test("is the first unplayed one in Home's order", () => {
    expect(getRecommendation([{ gameId: 'digitSpan', day: 1 }])).toEqual({
      kind: 'unplayedGame',
      gameId: 'nback',
    });
  });

  test('is otherwise the one played longest ago, in any mode', () => {
    const sessions = GAME_IDS.map((gameId) => ({ gameId, day: 9 }));

    expect(getRecommendation([...sessions, { gameId: 'digitSpan', mode: 'replay' }])).toMatchObject(
      {
        kind: 'leastRecentGame',
        gameId: 'nback',
      },
    );
  });

  test('is absent if every game was played today', () => {
    expect(getRecommendation(GAME_IDS.map((gameId) => ({ gameId })))).toBeUndefined();
  });
});
