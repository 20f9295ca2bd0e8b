import { probabilityGame } from '../../../src/games/probability';
import { createRandomSource } from '../../../src/games/random';
import { createRange } from '../../../src/utils/arrays';

const SEEDS = createRange(1, 20);
// Seeding costs more than generating a question, so each seed gives several.
const QUESTIONS_PER_SEED = 7;

function sampleTemplate(template, options) {
  const contexts = template.levels.flatMap((level) =>
    SEEDS.map((seed) => ({
      randomSource: createRandomSource(seed, template.id, level),
      level,
      options,
    })),
  );
  return contexts.flatMap((context) =>
    createRange(1, QUESTIONS_PER_SEED).map(() => ({
      templateId: template.id,
      ...template.generateContent(context),
    })),
  );
}

/** Samples every template of `type` at each of its levels and correct choices, without duplicates. */
export function sampleQuestions(type, options = {}) {
  const { templates } = probabilityGame.questionTypes.find(({ id }) => id === type);
  const questions = templates.flatMap((template) => sampleTemplate(template, options));
  return [
    ...new Map(questions.map((question) => [question.prompt, { type, ...question }])).values(),
  ];
}

export function sampleAllQuestions() {
  return probabilityGame.questionTypes.flatMap(({ id }) => sampleQuestions(id));
}
