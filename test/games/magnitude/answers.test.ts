import { MISTAKE_SOLVERS } from './mistakeSolvers';
import { parseClaim, parseResponse } from './quantities';
import { listTemplateQuestions, QUESTIONS } from './questionSample';
import { ANSWER_SOLVERS, parsePromptQuantities } from './solvers';
import { TEMPLATE_IDS } from './templates';

const CHOICE_FACTORS = { Reasonable: 1, 'Off by ×10': 10, 'Off by ×10²': 100, 'Off by ×10³': 1000 };
const TEMPLATE_IDS_WITH_MISTAKE = [
  ...new Set(QUESTIONS.filter(({ mistake }) => mistake).map(({ templateId }) => templateId)),
];

function isWithinTenPercent(value, reference) {
  return value.sub(reference).abs().lte(reference.div(10));
}

/** True if a player who applies `solve` to the prompt responds with `value`. */
function isSolverResponse(question, solve, value) {
  const result = solve(parsePromptQuantities(question.prompt), question);
  if (question.type !== 'estimateCheck') return parseResponse(question, value).equals(result);

  const claim = parseClaim(question);
  const factor = CHOICE_FACTORS[value];
  return (
    isWithinTenPercent(claim, result.mul(factor)) || isWithinTenPercent(claim.mul(factor), result)
  );
}

test.each(TEMPLATE_IDS)('the answer of %s follows from its prompt', (templateId) => {
  const isMismatch = (question) =>
    !isSolverResponse(question, ANSWER_SOLVERS[templateId], question.answer.value);

  expect(listTemplateQuestions(templateId).find(isMismatch)).toBeUndefined();
});

test.each(TEMPLATE_IDS_WITH_MISTAKE)(
  'the mistake of %s follows from the method that it names',
  (templateId) => {
    const isMismatch = (question) =>
      question.mistake &&
      !isSolverResponse(question, MISTAKE_SOLVERS[templateId], question.mistake.value);

    expect(listTemplateQuestions(templateId).find(isMismatch)).toBeUndefined();
  },
);
