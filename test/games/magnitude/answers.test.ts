import { magnitudeGame } from '../../../src/games/magnitude';
import { parsePromptQuantities, parseQuantity, parseResponse } from './quantities';
import { listTemplateQuestions } from './questionSample';
import { ANSWER_SOLVERS, MISTAKE_SOLVERS } from './solvers';

const CHOICE_FACTORS = {
  Reasonable: 1n,
  'Off by ×10': 10n,
  'Off by ×10²': 100n,
  'Off by ×10³': 1000n,
};

function isWithinTenPercent(value, reference) {
  return 10n * value >= 9n * reference && 10n * value <= 11n * reference;
}

/** True if a player who applies `solve` to the prompt responds with `value`. */
function isSolverResponse(question, solve, { value, message }) {
  const result = solve(parsePromptQuantities(question.prompt), question.prompt, message);
  if (question.type !== 'estimateCheck') return parseResponse(question, value) === result;

  const claim = parseQuantity(question.prompt.split(' about ')[1]);
  const factor = CHOICE_FACTORS[value];
  return isWithinTenPercent(claim, result * factor) || isWithinTenPercent(claim * factor, result);
}

test('every template has a solver', () => {
  const templateIds = magnitudeGame.questionTypes.flatMap(({ templates }) =>
    templates.map(({ id }) => id),
  );

  expect(new Set(Object.keys(ANSWER_SOLVERS))).toEqual(new Set(templateIds));
});

test.each(Object.entries(ANSWER_SOLVERS))(
  'the answer of %s follows from its prompt',
  (templateId, solve) => {
    const isMismatch = (question) => !isSolverResponse(question, solve, question.answer);

    expect(listTemplateQuestions(templateId).filter(isMismatch)).toEqual([]);
  },
);

test.each(Object.entries(MISTAKE_SOLVERS))(
  'the mistake of %s follows from the method that it names',
  (templateId, solve) => {
    const questions = listTemplateQuestions(templateId).filter(({ mistake }) => mistake);
    const isMismatch = (question) => !isSolverResponse(question, solve, question.mistake);

    expect(questions).not.toHaveLength(0);
    expect(questions.filter(isMismatch)).toEqual([]);
  },
);
