import { describeAskedSkills } from '../../src/session/skillNotes';
import { listTypeSkills } from '../../src/session/skills';
import { createSessionFixture } from '../support/recordFixtures';

const TODAY = '2027-01-10';
const MASTERED = { kind: 'mastered' };
const SKILLS = listTypeSkills({}, { gameId: 'percentage', level: 1 }, 'discount');

function createScheduledState(dueDate) {
  return { kind: 'scheduled', dueDate, passCount: 0 };
}

/** The type's first skills have `states`, and the session answered the first `askedCount`. */
function getNote(states, { mode = 'practice', isCorrect = true, askedCount = states.length } = {}) {
  const entries = states.map((state, index) => [SKILLS[index].templateId, state]);
  const items = SKILLS.slice(0, askedCount).map(({ templateId }) => ({ templateId, isCorrect }));
  const record = { session: createSessionFixture({ mode }), items };
  return describeAskedSkills(
    record,
    'discount',
    { 'percentage:1': Object.fromEntries(entries) },
    TODAY,
  );
}

test.each([
  ['2027-01-09', 'comes back today'],
  ['2027-01-11', 'comes back tomorrow'],
  ['2027-01-17', 'comes back in 7 days'],
  ['2027-01-18', 'comes back today'],
])('a skill due on %s %s', (dueDate, expected) => {
  expect(getNote([createScheduledState(dueDate)])).toBe(expected);
});

test('gives the earliest due date', () => {
  expect(getNote(['2027-01-13', '2027-01-11'].map(createScheduledState))).toBe(
    'comes back tomorrow',
  );
});

test('ignores a skill that the session did not ask', () => {
  expect(getNote([MASTERED, createScheduledState(TODAY)], { askedCount: 1 })).toBe(
    'this skill is solid',
  );
});

test('a standard session has a note only for a miss', () => {
  const states = [createScheduledState('2027-01-11')];

  expect(getNote(states, { mode: 'standard', isCorrect: false })).toBe('comes back tomorrow');
  expect(getNote(states, { mode: 'standard', isCorrect: true })).toBeUndefined();
});

test('a replay has no note', () => {
  expect(
    getNote([createScheduledState('2027-01-11')], { mode: 'replay', isCorrect: false }),
  ).toBeUndefined();
});

test.each([
  [[MASTERED], 'this skill is solid'],
  [[MASTERED, MASTERED], 'these skills are solid'],
  [[MASTERED, { kind: 'correctOnce' }], undefined],
])('after practice, %j gives %s', (states, expected) => {
  expect(getNote(states)).toBe(expected);
});
