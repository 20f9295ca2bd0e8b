import { generateQuestionSeries } from '../../../scripts/questionSeries';
import { LEVELS } from '../../../src/constants/games';
import { magnitudeGame } from '../../../src/games/magnitude';
import { createRange } from '../../../src/utils/arrays';

export const QUESTIONS = LEVELS.flatMap((level) =>
  createRange(1, 50)
    .flatMap((seed) => generateQuestionSeries(magnitudeGame, { level, seed, count: 40 }))
    .map((question) => ({ ...question, level })),
);

/** Throws if there are none, so that no test passes on an empty list. */
export function listTemplateQuestions(templateId) {
  const questions = QUESTIONS.filter((question) => question.templateId === templateId);
  if (questions.length === 0) throw new Error(`QUESTIONS has no templateId ${templateId}`);
  return questions;
}
