import { suggestLevel } from '../../src/session/levelSuggestion';

/** `scores` are newest first. */
function createResults(scores, overrides = {}) {
  return scores.map((score) => ({
    score,
    correct: score,
    answered: 10,
    isFullSession: true,
    ...overrides,
  }));
}

describe.each(['percentage', 'planning', 'probability', 'magnitude'])('%s', (gameId) => {
  test.each([
    [2, [9, 10], 3],
    [2, [9, 9, 0], 3],
    [2, [], undefined],
    [2, [10], undefined],
    [2, [8, 10, 10], undefined],
    [2, [10, 8, 10], undefined],
    [4, [10, 10], undefined],
    [2, [4, 0, 4], 1],
    [2, [4, 4], undefined],
    [2, [4, 4, 5], undefined],
    [1, [0, 0, 0], undefined],
  ])('at Level %i, scores of %j out of 10 suggest %s', (level, scores, expectedLevel) => {
    const condition = { gameId, level, options: { questionCount: 10 } };

    expect(suggestLevel(condition, createResults(scores))).toBe(expectedLevel);
  });
});

test.each([[[10, 10]], [[0, 0, 0]]])('partial sessions scoring %j suggest nothing', (scores) => {
  const condition = { gameId: 'percentage', level: 2, options: { questionCount: 20 } };

  expect(suggestLevel(condition, createResults(scores, { isFullSession: false }))).toBeUndefined();
});

test.each([
  [[7, 8], 3],
  [[7, 6, 7], undefined],
  [[5, 4, 4], undefined],
  [[4, 3, 4], 1],
])('Digit Span at Level 2 with spans %j suggests %s, whatever the accuracy', (spans, expected) => {
  const condition = { gameId: 'digitSpan', level: 2, options: { startLength: 3 } };

  expect(suggestLevel(condition, createResults(spans, { correct: 4 }))).toBe(expected);
});

test.each([
  [20, [5, 6], 3],
  [20, [5, 4], undefined],
  [30, [8, 8], 3],
  [30, [7, 7], undefined],
  [20, [0, 2, 2], 1],
  [20, [3, 2, 2], undefined],
  [30, [3, 3, 3], 1],
])('N-back at Level 2 with %i trials and scores %j suggests %s', (trialCount, scores, expected) => {
  const options = { stepsBack: 2, questionCount: trialCount };
  const results = createResults(scores, { answered: trialCount - 2, correct: trialCount - 8 });

  expect(suggestLevel({ gameId: 'nback', level: 2, options }, results)).toBe(expected);
});
