import { LEVELS } from '../../src/constants/games';
import {
  createScheduledPracticeRequest,
  createTypePracticeRequest,
  findScheduledPractice,
  listScheduledPractices,
} from '../../src/session/skillPractice';
import {
  countSkillsByLevel,
  countSkillsByType,
  listSkills,
  listTypeSkills,
} from '../../src/session/skills';
import { addToSkillStates } from '../../src/session/skillStates';
import { createSessionFixture } from '../support/recordFixtures';

const GAME_LEVEL = { gameId: 'percentage', level: 3 };
const TEMPLATE_IDS = listTemplateIds(listSkills({}, GAME_LEVEL));
const [FIRST_ID, SECOND_ID] = TEMPLATE_IDS;

function listTemplateIds(skills) {
  return skills.map(({ templateId }) => templateId);
}

function getDate(day) {
  return `2027-01-${String(day).padStart(2, '0')}`;
}

function createPass(day, templateId = FIRST_ID) {
  return {
    templateId,
    isCorrect: true,
    localDate: getDate(day),
    signature: `${templateId}:${day}`,
  };
}

function createMiss(day, templateId) {
  return { ...createPass(day, templateId), isCorrect: false };
}

function computeStates(items, overrides = {}) {
  return addToSkillStates(
    {},
    { session: createSessionFixture({ ...GAME_LEVEL, ...overrides }), items },
  );
}

describe('a skill', () => {
  test.each(
    [
      ['no answer', [], 'new'],
      ['one right answer', [createPass(1)], 'learning'],
      ['two right answers', [createPass(1), createPass(1)], 'mastered'],
      ['a miss', [createMiss(1)], 'learning', 2],
      ['a right answer before the due day', [createMiss(1), createPass(1)], 'learning', 2],
      ['the first pass', [createMiss(1), createPass(2)], 'learning', 5],
      ['a late first pass', [createMiss(1), createPass(9)], 'learning', 12],
      ['the second pass', [createMiss(1), createPass(2), createPass(5)], 'learning', 12],
      ['the third pass', [createMiss(1), createPass(2), createPass(5), createPass(12)], 'mastered'],
      [
        'a miss after two passes',
        [createMiss(1), createPass(2), createPass(5), createMiss(6), createPass(7)],
        'learning',
        10,
      ],
      ['a miss when mastered', [createPass(1), createPass(1), createMiss(3)], 'learning', 4],
      ['a pass after the clock moves back', [createMiss(30), createPass(1)], 'learning', 4],
    ].map(([name, items, status, dueDay]) => ({ name, items, status, dueDay })),
  )('after $name is $status, with due day $dueDay', ({ items, status, dueDay }) => {
    const [skill] = listSkills(computeStates(items), GAME_LEVEL);

    expect([skill.status, skill.state?.dueDate]).toEqual([status, dueDay && getDate(dueDay)]);
  });

  test.each([{ mode: 'replay' }, { gameId: 'nback' }])('ignores a session with %j', (overrides) => {
    expect(computeStates([createMiss(1)], overrides)).toEqual({});
  });
});

describe('scheduled practice', () => {
  test.each([
    [2, 2],
    [3, undefined],
    [9, undefined],
    [10, 10],
    [31, 10],
  ])('on day %i, a skill with due day 10 is due since day %s', (today, expectedDay) => {
    const practice = findScheduledPractice(
      computeStates([createMiss(9)]),
      GAME_LEVEL,
      getDate(today),
    );

    expect(practice?.dueSince).toBe(expectedDay && getDate(expectedDay));
  });

  test('has the 10 longest overdue skills, in that order', () => {
    const missedIds = TEMPLATE_IDS.slice(0, 12).reverse();
    const states = computeStates(missedIds.map((id, index) => createMiss(index + 1, id)));

    const { skills } = findScheduledPractice(states, GAME_LEVEL, getDate(31));

    expect(listTemplateIds(skills)).toEqual(missedIds.slice(0, 10));
  });

  test('ignores a template that the level no longer offers', () => {
    expect(listScheduledPractices(computeStates([createMiss(1, 'removed')]), getDate(9))).toEqual(
      [],
    );
  });

  test("lists the longest overdue level first, and ties in Home's order", () => {
    const computeMissStates = (gameId, day) => {
      const [{ templateId }] = listSkills({}, { gameId, level: 3 });
      return computeStates([createMiss(day, templateId)], { gameId });
    };
    const states = {
      ...computeMissStates('probability', 2),
      ...computeMissStates('percentage', 2),
      ...computeMissStates('magnitude', 1),
    };

    expect(listScheduledPractices(states, getDate(9)).map(({ gameId }) => gameId)).toEqual([
      'magnitude',
      'percentage',
      'probability',
    ]);
  });

  test('asks each due template once, without the missed questions', () => {
    const states = computeStates([createMiss(2), createMiss(1, SECOND_ID)]);
    const practice = findScheduledPractice(states, GAME_LEVEL, getDate(9));
    const options = { calculator: true, questionCount: 20 };

    expect(createScheduledPracticeRequest(practice, options)).toEqual({
      condition: { ...GAME_LEVEL, options },
      mode: 'practice',
      practiceTargets: [{ templateId: SECOND_ID }, { templateId: FIRST_ID }],
      excludedSignatures: [`${SECOND_ID}:1`, `${FIRST_ID}:2`],
    });
  });
});

describe('a question type', () => {
  const { typeId } = countSkillsByType({}, GAME_LEVEL).find(({ counts }) => counts.total >= 3);
  const [masteredId, ...otherIds] = listTemplateIds(listTypeSkills({}, GAME_LEVEL, typeId));
  const learningId = otherIds.at(-1);
  const newIds = otherIds.slice(0, -1);
  const states = computeStates([
    createPass(1, masteredId),
    createPass(1, masteredId),
    createMiss(1, learningId),
  ]);

  test('is practised in 10 questions: learning skills, then new ones, then mastered ones', () => {
    const cycle = [learningId, ...newIds, masteredId];

    const { practiceTargets } = createTypePracticeRequest(states, GAME_LEVEL, typeId);

    expect(listTemplateIds(practiceTargets)).toEqual(
      [cycle, cycle, cycle, cycle].flat().slice(0, 10),
    );
  });

  test('cannot be practised at a level that does not offer it', () => {
    expect(createTypePracticeRequest(states, GAME_LEVEL, 'removed')).toBeNull();
  });

  test('has its skills counted by status', () => {
    const { counts } = countSkillsByType(states, GAME_LEVEL).find((type) => type.typeId === typeId);

    expect(counts).toEqual({
      new: newIds.length,
      learning: 1,
      mastered: 1,
      total: newIds.length + 2,
    });
  });

  test('counts only toward its own level', () => {
    expect(countSkillsByLevel(states, 'percentage')).toMatchObject(
      LEVELS.map((level) => ({ level, counts: { mastered: level === 3 ? 1 : 0 } })),
    );
  });
});
