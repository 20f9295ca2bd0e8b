import { generateQuestionSeries } from '../../scripts/questionSeries';
import { LEVELS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { computeSum } from '../../src/utils/arrays';

const SEED = 90210;
const QUESTIONS_PER_LEVEL = 3000;

const samplesByKey = new Map();

/** A fixed sample of one level's questions, each with its `level`. */
export function getLevelSample(gameId, level, options = {}) {
  const key = JSON.stringify([gameId, level, options]);
  if (!samplesByKey.has(key)) {
    const request = { level, options, seed: SEED, count: QUESTIONS_PER_LEVEL };
    const questions = generateQuestionSeries(GAME_DEFINITIONS[gameId], request);
    samplesByKey.set(
      key,
      questions.map((question) => ({ ...question, level })),
    );
  }
  return samplesByKey.get(key);
}

export function getGameSample(gameId, options = {}) {
  return LEVELS.flatMap((level) => getLevelSample(gameId, level, options));
}

export function getTemplateSample(gameId, templateId, options = {}) {
  return getGameSample(gameId, options).filter((question) => question.templateId === templateId);
}

/** The fraction of `elements` that satisfy `isMatch`. */
export function computeMatchRatio(elements, isMatch) {
  return elements.filter(isMatch).length / elements.length;
}

/** The accuracy of `selectChoice` minus that of guessing. It guesses where it selects no choice. */
export function computeAdvantage(questions, selectChoice) {
  const gains = questions.map((question) => {
    const { choices, value } = question.answer;
    const choice = selectChoice(question);
    return choices.includes(choice) ? Number(choice === value) - 1 / choices.length : 0;
  });
  return computeSum(gains) / questions.length;
}

export function maskNumbers(text) {
  return text.replace(/\d+(?:[.,:]\d+)*|[⁻⁰¹²³⁴-⁹]+/g, '#');
}
