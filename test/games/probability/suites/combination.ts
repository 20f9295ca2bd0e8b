import { COMBINATION_TYPE } from '../../../../src/games/probability/combination';
import { COMBINATION_LESSONS } from '../../../../src/games/probability/lessons/combination';
import { listEquations, listFalseEquations } from '../../../support/equations';
import { computeMatchRatio } from '../../../support/questionSample';
import { promptSolvers } from '../checkers/combination';
import { parseIntegers } from '../checkers/outcomes';
import { examples } from '../examples/combination';
import { figureSolvers } from '../figureCheckers/combination';
import { describeQuestionType, listDistinctQuestions } from '../typeContract';

describeQuestionType('combination', { promptSolvers, figureSolvers, examples });

describe.each(COMBINATION_TYPE.templates)('$id', ({ id }) => {
  test('the count is at most 10⁹', () => {
    expect(
      listDistinctQuestions(id).find(({ answer }) => Number(answer.value) > 1e9),
    ).toBeUndefined();
  });

  test('the support formula evaluates to the answer', () => {
    const equations = listDistinctQuestions(id).map(
      ({ supportFormula, answer }) => `${supportFormula} = ${answer.value}`,
    );

    expect(equations.flatMap(listEquations)).toEqual(equations);
    expect(equations.flatMap(listFalseEquations)).toEqual([]);
  });

  test('the support formula never contains the answer', () => {
    const containsAnswer = ({ supportFormula, answer }) =>
      parseIntegers(supportFormula).includes(Number(answer.value));

    expect(listDistinctQuestions(id).find(containsAnswer)).toBeUndefined();
  });

  test('at least 80% of the questions can diagnose the classic mistake', () => {
    const isDiagnosable = ({ mistake, answer }) => mistake.value !== answer.value;

    expect(computeMatchRatio(listDistinctQuestions(id), isDiagnosable)).toBeGreaterThanOrEqual(0.8);
  });
});

test.each([
  ['arrangeAll', 'When order matters', '4! = 4 × 3 × 2 × 1'],
  ['unorderedSelection', 'Why order does not matter', 'nCr = n! / (r! (n − r)!)'],
])('%s opens the lesson "%s", with its formula', (templateId, title, formula) => {
  const { lessonId } = COMBINATION_TYPE.templates.find(({ id }) => id === templateId);

  expect(COMBINATION_LESSONS.find(({ id }) => id === lessonId)).toMatchObject({
    title,
    ideaMarkdown: expect.stringContaining(formula),
  });
});
