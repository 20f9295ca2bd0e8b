import { LEVELS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { GUIDE_LESSONS } from '../../src/games/guides';
import { listTemplates } from '../../src/games/templates';
import { getDefaultCondition } from '../../src/session/condition';
import {
  createLessonPracticeRequest,
  createMissPracticeRequest,
  listPracticeMisses,
} from '../../src/session/practice';
import { createRange } from '../../src/utils/arrays';

function createRecord(itemOverrides) {
  const items = itemOverrides.map((overrides, index) => ({
    type: 'discount',
    templateId: 'salePrice',
    signature: `question ${index}`,
    isCorrect: true,
    ...overrides,
  }));
  return { session: getDefaultCondition('percentage'), items };
}

describe('practice of misses', () => {
  test.each(['priceBeforeDiscount', 'removedTemplate'])('ignores %s at level 1', (templateId) => {
    expect(listPracticeMisses(createRecord([{ templateId, isCorrect: false }]))).toEqual([]);
  });

  test('excludes the misses and the last 20 questions', () => {
    const record = createRecord(createRange(0, 29).map((index) => ({ isCorrect: index !== 2 })));

    expect(createMissPracticeRequest(record).excludedSignatures).toEqual(
      [2, ...createRange(10, 29)].map((index) => `question ${index}`),
    );
  });

  test('excludes nothing for an item without a signature', () => {
    const record = createRecord([{ signature: undefined, isCorrect: false }]);

    expect(createMissPracticeRequest(record)).toMatchObject({
      practiceTargets: [{ templateId: 'salePrice' }],
      excludedSignatures: [],
    });
  });
});

describe.each(Object.keys(GUIDE_LESSONS))('practice of each %s lesson', (gameId) => {
  const templates = listTemplates(GAME_DEFINITIONS[gameId].questionTypes);
  const cases = GUIDE_LESSONS[gameId].flatMap(({ id }) =>
    LEVELS.map((level) => ({
      level,
      lessonTemplates: templates.filter(({ lessonId }) => lessonId === id),
      request: createLessonPracticeRequest({ ...getDefaultCondition(gameId), level }, id),
    })),
  );

  test("asks three of the lesson's templates that its level offers", () => {
    for (const { lessonTemplates, request } of cases) {
      const isOffered = ({ templateId }) =>
        lessonTemplates
          .find(({ id }) => id === templateId)
          .levels.includes(request.condition.level);

      expect(request.practiceTargets.map(isOffered)).toEqual([true, true, true]);
    }
  });

  test('uses the nearest level that has them', () => {
    for (const { level, lessonTemplates, request } of cases) {
      const getDistance = (otherLevel) => Math.abs(otherLevel - level);
      const distances = lessonTemplates.flatMap(({ levels }) => levels.map(getDistance));

      expect(getDistance(request.condition.level)).toBe(Math.min(...distances));
    }
  });
});
