import { sampleInteger } from '../../src/games/random';
import { generateTemplateQuestion } from '../../src/games/templateQuestions';
import { buildSignature } from '../../src/games/templates';
import { createRange } from '../../src/utils/arrays';

function createTemplate(id, variantCount) {
  return {
    id,
    levels: [1],
    sampleParameters: ({ randomSource }) => ({
      count: sampleInteger(randomSource, 1, variantCount),
      presentation: sampleInteger(randomSource, 0, 9),
    }),
    buildContent: ({ count }) => ({ prompt: `${id} ${count}` }),
  };
}

const QUESTION_TYPES = [
  { id: 'counting', templates: [createTemplate('queue', 3), createTemplate('team', 1)] },
  { id: 'chance', templates: [createTemplate('coin', 100)] },
];

/** The prompts of a practice session on `queue` that excludes the variants in `excludedCounts`. */
function listPracticePrompts({ questionCount, excludedCounts = [], seed }) {
  const items = [];
  const context = {
    level: 1,
    seed,
    questionCount,
    items,
    practiceTargets: createRange(1, questionCount).map(() => ({ templateId: 'queue' })),
    excludedSignatures: excludedCounts.map((count) => buildSignature('queue', { count })),
  };
  while (items.length < questionCount)
    items.push(generateTemplateQuestion(QUESTION_TYPES, context));
  return items.map(({ prompt }) => prompt);
}

describe('a signature', () => {
  const signature = buildSignature('queue', { count: 4, presentation: { settingIndex: 0 } });

  test('ignores the presentation', () => {
    expect(buildSignature('queue', { count: 4, presentation: { settingIndex: 1 } })).toBe(
      signature,
    );
  });

  test('depends on the other parameters', () => {
    expect(buildSignature('queue', { count: 5 })).not.toBe(signature);
  });

  test('depends on the template id', () => {
    expect(buildSignature('team', { count: 4 })).not.toBe(signature);
  });
});

describe.each([1, 2, 3, 4, 5])('practice with seed %i', (seed) => {
  test('does not repeat its own questions', () => {
    expect(listPracticePrompts({ questionCount: 3, seed }).sort()).toEqual([
      'queue 1',
      'queue 2',
      'queue 3',
    ]);
  });

  test('does not ask an excluded question', () => {
    expect(listPracticePrompts({ questionCount: 1, excludedCounts: [1, 3], seed })).toEqual([
      'queue 2',
    ]);
  });

  test('takes another template of the type when one is exhausted', () => {
    expect(listPracticePrompts({ questionCount: 1, excludedCounts: [1, 2, 3], seed })).toEqual([
      'team 1',
    ]);
  });

  test('repeats the least recent question of an exhausted type', () => {
    const prompts = listPracticePrompts({ questionCount: 5, excludedCounts: [2, 3, 1], seed });

    expect(prompts).toEqual(['team 1', 'queue 2', 'queue 3', 'queue 1', 'team 1']);
  });
});
