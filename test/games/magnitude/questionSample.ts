import { getGameSample } from '../../support/questionSample';

export const QUESTIONS = getGameSample('magnitude');

/** Throws if there are none, so that no test passes on an empty list. */
export function listTemplateQuestions(templateId, level) {
  const questions = QUESTIONS.filter(
    (question) =>
      question.templateId === templateId && question.level === (level ?? question.level),
  );
  if (questions.length === 0)
    throw new Error(`QUESTIONS has no templateId ${templateId} at level ${level}`);
  return questions;
}
