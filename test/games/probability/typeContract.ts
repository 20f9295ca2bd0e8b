import { probabilityGame } from '../../../src/games/probability';
import { getTemplateSample } from '../../support/questionSample';

/** The sampled questions of one template, without duplicates. */
export function listDistinctQuestions(templateId, options = {}) {
  const entries = getTemplateSample('probability', templateId, options).map((question) => [
    JSON.stringify([question.prompt, question.table, question.answer]),
    question,
  ]);
  return [...new Map(entries).values()];
}

function extractText({
  prompt,
  table,
  answer,
  explanation,
  steps,
  mistake,
  supportFormula,
  figure,
}) {
  return {
    prompt,
    table,
    choices: answer.choices,
    answer: answer.value,
    explanation,
    steps,
    mistake,
    supportFormula,
    figureDescription: figure?.description,
  };
}

/**
 * Each argument is keyed by template id. A prompt solver receives `{ prompt, table, choices }`, a
 * figure solver receives the figure without its description, and then the choices; both return
 * `answer.value`. An example is `{ parameters, ...text }`, with the fields of `extractText`.
 */
export function describeQuestionType(typeId, { promptSolvers, figureSolvers, examples }) {
  const { templates } = probabilityGame.questionTypes.find(({ id }) => id === typeId);

  describe.each(templates)('$id', ({ id, buildContent }) => {
    test('the answer agrees with a solution of the prompt', () => {
      const isMismatch = ({ prompt, table, answer }) =>
        promptSolvers[id]({ prompt, table, choices: answer.choices }) !== answer.value;

      expect(listDistinctQuestions(id).find(isMismatch)).toBeUndefined();
    });

    test("the answer follows from the figure's data", () => {
      const isMismatch = ({ figure, answer }) =>
        figureSolvers[id]({ ...figure, description: undefined }, answer.choices) !== answer.value;

      expect(listDistinctQuestions(id).find(isMismatch)).toBeUndefined();
    });

    test('fixed parameters give the expected text', () => {
      const { parameters, ...expectedText } = examples[id];

      expect(extractText(buildContent(parameters))).toEqual(expectedText);
    });
  });
}
