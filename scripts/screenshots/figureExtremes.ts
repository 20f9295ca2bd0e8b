import { LEVELS, type GameId } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import type { Question } from '../../src/games/types';
import { computeSum, getElement, getLastElement } from '../../src/utils/arrays';
import { generateQuestionSeries } from '../questionSeries';

const QUESTIONS_PER_LEVEL = 1500;
const SEED = Number(process.env.FIGURE_SEED ?? 1);

const seriesByGame = new Map<GameId, Question[]>();

function getQuestionSeries(gameId: GameId): Question[] {
  const series =
    seriesByGame.get(gameId) ??
    LEVELS.flatMap((level) =>
      generateQuestionSeries(GAME_DEFINITIONS[gameId], {
        level,
        seed: SEED,
        count: QUESTIONS_PER_LEVEL,
      }),
    );
  seriesByGame.set(gameId, series);
  return series;
}

/** The JSON's length grows with a figure's element count and labels; its numbers break ties. */
function measureFigure(question: Question) {
  const json = JSON.stringify({ ...question.figure, description: undefined });
  const numberSum = computeSum((json.match(/\d+/g) ?? []).map(Number));
  return { question, length: json.length, numberSum };
}

/** The sampled questions of `templateId` with the smallest and the largest figure. */
export function findFigureExtremes(gameId: GameId, templateId: string) {
  const measurements = getQuestionSeries(gameId)
    .filter((question) => question.templateId === templateId)
    .map(measureFigure)
    .sort((first, second) => first.length - second.length || first.numberSum - second.numberSum);
  return {
    smallest: getElement(measurements, 0).question,
    largest: getLastElement(measurements).question,
  };
}
