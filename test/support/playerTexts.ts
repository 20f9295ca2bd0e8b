import { generateQuestionSeries } from '../../scripts/questionSeries';
import { GAME_IDS, LEVELS } from '../../src/constants/games';
import { formatCorrectAnswer } from '../../src/games/answerFormat';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { GUIDE_LESSONS } from '../../src/games/guides';
import { listTemplates } from '../../src/games/templates';

const SEED = 16;
const QUESTIONS_PER_LEVEL = 400;
const MAX_QUESTIONS_PER_TEMPLATE = 16;

export const TEMPLATE_GAME_IDS = GAME_IDS.filter(
  (gameId) => GAME_DEFINITIONS[gameId].questionTypes.length > 0,
);

/** One non-empty list of questions per template, from each of its levels. */
export function sampleEveryTemplate(gameId, options = {}) {
  const definition = GAME_DEFINITIONS[gameId];
  const questions = LEVELS.flatMap((level) =>
    generateQuestionSeries(definition, { level, options, seed: SEED, count: QUESTIONS_PER_LEVEL }),
  );
  return listTemplates(definition.questionTypes).map(({ id }) => {
    const matches = questions.filter(({ templateId }) => templateId === id);
    if (matches.length === 0) throw new Error(`the sample of ${gameId} lacks template ${id}`);
    const stride = Math.ceil(matches.length / MAX_QUESTIONS_PER_TEMPLATE);
    return matches.filter((_question, index) => index % stride === 0);
  });
}

function listQuestionTexts(question) {
  const { prompt, table, answer, explanation, steps, mistake, supportFormula, figure } = question;
  return [
    [prompt, table?.note, table?.rows, answer.choices, formatCorrectAnswer(question)],
    [explanation, steps, mistake?.message, supportFormula, figure?.description],
  ]
    .flat(3)
    .filter(Boolean);
}

function listLessonTexts({ title, summary, ideaMarkdown, reasonMarkdown, buildExample }) {
  const lines = `${ideaMarkdown}\n${reasonMarkdown}`
    .replace(/^(#+|>|-|\d\.)( |$)|\*\*/gm, '')
    .split(/\n+/);
  return [title, summary, ...lines, ...listQuestionTexts(buildExample())];
}

/** Each distinct text of a game's sampled questions and of its lessons, without Markdown marks. */
export function listGameTexts(gameId) {
  const questionTexts = sampleEveryTemplate(gameId).flat().flatMap(listQuestionTexts);
  const lessonTexts = (GUIDE_LESSONS[gameId] ?? []).flatMap(listLessonTexts);
  return [...new Set([...questionTexts, ...lessonTexts])];
}
