import { PROBABILITY_LESSONS } from '../../../src/constants/guides/probability';
import { probabilityGame } from '../../../src/games/probability';
import { listEquations, listFalseEquations } from '../../support/equations';
import { CHECKERS } from './checkers';

/** The text of the last step of the worked example whose question contains `questionPart`. */
function findLastStep(type, questionPart) {
  const { markdown } = PROBABILITY_LESSONS.find((lesson) => lesson.questionType === type);
  const blocks = markdown.split('\n\n');
  const questionIndex = blocks.findIndex(
    (block) => block.startsWith('**') && block.includes(questionPart),
  );
  return blocks[questionIndex + 1].split('\n').at(-1);
}

test('there is one lesson per question type, in the same order', () => {
  expect(PROBABILITY_LESSONS.map((lesson) => lesson.questionType)).toEqual(
    probabilityGame.questionTypes.map((type) => type.id),
  );
});

describe.each(PROBABILITY_LESSONS)('the $questionType lesson', ({ markdown }) => {
  test('has only true equations', () => {
    expect(listEquations(markdown)).not.toEqual([]);
    expect(listFalseEquations(markdown)).toEqual([]);
  });

  test.each([
    ['a formula card', /^> /m],
    ['a worked example', /^### Worked example\n\n\*\*.+\*\*\n\n1\. /m],
    ['the usual trap', /^## The usual trap$/m],
  ])('has %s', (_description, pattern) => {
    expect(markdown).toMatch(pattern);
  });

  test('has no table, single asterisk or glyph that the font lacks', () => {
    expect(markdown.replaceAll('**', '')).not.toMatch(/[|*ⁿ⁻⁺✓✗]/);
  });
});

test.each([
  ['exactChance', 'dependentPair', 'both are red', [3, 2, 2]],
  ['exactChance', 'overlappingUnion', 'multiple of 2 or 5', [1, 20, 2, 5]],
  ['exactChance', 'atLeastOne', 'at least one win', [3, 1, 4]],
  ['exactChance', 'exactHeads', 'exactly 2 heads', [5, 2]],
  ['exactChance', 'conditionalDice', 'at least 10', [2, 6, 10]],
  ['combination', 'unorderedSelection', 'groups of 3', [3, 7]],
  ['combination', 'adjacentPair', 'next to each other', [5]],
  ['combination', 'teamAtLeastOne', 'at least one adult', [3, 3, 4]],
  ['combination', 'distributeIdentical', 'identical coins', [6, 3]],
  ['mostLikely', 'likeliestSum', '4, 8 or 11', [2, 6, 4, 8, 11]],
  ['mostLikely', 'likeliestPair', '5 red balls and 3 blue', [5, 3, 2]],
  ['mostLikely', 'likeliestWinCount', 'number of wins', [3, 2, 3]],
  ['strategyComparison', 'retryVersusOne', '80%', [1, 2, 1, 2, 80]],
  ['strategyComparison', 'majorityVersusOne', '30%', [2, 3, 1, 3, 30]],
  ['strategyComparison', 'expectedPoints', '36 points', [0, 1, 3, 36, 2, 3, 18]],
  ['likelihood', 'anyRedBand', 'at least one red', [1, 3, 2]],
  ['likelihood', 'matchBand', 'a match', [4, 6]],
  ['likelihood', 'conditionalBand', 'multiple of 6', [1, 24, 6, 4]],
])(
  'the %s example of %s agrees with an enumeration',
  (type, templateId, questionPart, integers) => {
    const { solvers, formatAnswer } = CHECKERS[type];
    const expectedAnswer = formatAnswer(solvers[templateId](integers, questionPart)).replace(
      / \(.+/,
      '',
    );

    expect(findLastStep(type, questionPart).toLowerCase()).toContain(
      `**${expectedAnswer.toLowerCase()}**`,
    );
  },
);
