import { generateQuestionSeries } from '../../scripts/questionSeries';
import { LEVELS } from '../../src/constants/games';
import { findMistakeMessage, gradeAnswer } from '../../src/games/grading';
import { getSymbolKeys } from '../../src/games/keypadLayout';
import { getDefaultOptions } from '../../src/games/options';
import { countMatches } from '../../src/utils/arrays';
import { getCorrectInput, getIncorrectInput } from './answers';
import { computeAdvantage } from './questionSample';

const SEED = 7;
const MAX_GUESSING_ADVANTAGE = 0.15;

function isTypeable({ answer }) {
  const { topRow, cornerKey } = getSymbolKeys(answer);
  const keys = [...'0123456789', ...topRow, cornerKey];
  return [...getCorrectInput(answer)].every((character) => keys.includes(character));
}

/** Lists each "always this index" and "always this label" strategy that beats the limit. */
function listWinningStrategies(questions, type) {
  const choiceQuestions = questions.filter(
    (question) => question.type === type && question.answer.kind === 'choice',
  );
  const labels = new Set(choiceQuestions.flatMap(({ answer }) => answer.choices));
  const strategies = [
    ...[0, 1, 2, 3, 4, -1].map((index) => [
      `index ${index}`,
      ({ answer }) => answer.choices.at(index),
    ]),
    ...[...labels].map((label) => [label, () => label]),
  ];
  return strategies
    .filter(
      ([, selectChoice]) =>
        computeAdvantage(choiceQuestions, selectChoice) > MAX_GUESSING_ADVANTAGE,
    )
    .map(([name]) => `${type}: ${name}`);
}

/** The properties that hold for Percentage, Probability, Magnitude and Planning. */
function registerQuestionTests({ game, level, options, questions }) {
  const choiceQuestions = questions.filter(({ answer }) => answer.kind === 'choice');
  const typedQuestions = questions.filter(({ answer }) => answer.kind !== 'choice');

  test('a seed reproduces its questions', () => {
    const repeatedSeries = generateQuestionSeries(game, {
      level,
      seed: SEED,
      count: 50,
      options,
    });

    expect(repeatedSeries).toEqual(questions.slice(0, 50));
  });

  test('the first ten questions cover every type of the level', () => {
    const listTypes = (series) => new Set(series.map((question) => question.type));

    expect(listTypes(questions.slice(0, 10))).toEqual(listTypes(questions));
  });

  test('every correct answer is graded correct', () => {
    const isMisgraded = ({ answer }) => gradeAnswer(answer, getCorrectInput(answer)) !== 'correct';

    expect(questions.filter(isMisgraded)).toEqual([]);
  });

  test('every correct answer can be typed on the keypad shown', () => {
    expect(typedQuestions.filter((question) => !isTypeable(question))).toEqual([]);
  });

  test('a choice question has exactly one correct choice', () => {
    const countCorrectChoices = ({ choices, value }) =>
      countMatches(choices, (choice) => choice === value);

    expect(choiceQuestions.filter(({ answer }) => countCorrectChoices(answer) !== 1)).toEqual([]);
  });

  test('no two choices have the same text', () => {
    const hasDuplicate = ({ answer }) => new Set(answer.choices).size !== answer.choices.length;

    expect(choiceQuestions.filter(hasDuplicate)).toEqual([]);
  });

  test('no fixed index or label scores more than 15 points above chance', () => {
    const strategies = game.questionTypes.flatMap(({ id }) => listWinningStrategies(questions, id));

    expect(strategies).toEqual([]);
  });

  test('a prompt has at most 160 characters', () => {
    expect(questions.filter(({ prompt }) => prompt.length > 160)).toEqual([]);
  });

  test('an explanation has at most 160 characters', () => {
    expect(questions.filter(({ explanation }) => explanation.length > 160)).toEqual([]);
  });

  test('no text has an unformatted value or a glyph that the font lacks', () => {
    const hasDefect = ({ prompt, table, explanation, steps, mistake, supportFormula }) =>
      /undefined|NaN|Infinity|\[object|\d\.\d{7}|\de[+-]\d|[ⁿ⁺✓✗]/.test(
        [prompt, table?.rows, explanation, steps, mistake?.message, supportFormula].join(' '),
      );

    expect(questions.filter(hasDefect)).toEqual([]);
  });

  test('every common wrong answer can be compared with an input', () => {
    const compareMistakes = () =>
      questions.map((question) => findMistakeMessage(question, getIncorrectInput(question.answer)));

    expect(compareMistakes).not.toThrow();
  });
}

function generatePracticeQuestion(game, level, options, missedQuestion) {
  return game.generateQuestion({
    level,
    options: { ...getDefaultOptions(game.optionFields), ...options },
    seed: SEED,
    questionCount: 1,
    items: [],
    practiceTargets: [{ templateId: missedQuestion.templateId }],
    excludedSignatures: [missedQuestion.signature],
  });
}

/** The properties that hold for the games built on `generateTemplateQuestion`. */
function registerTemplateTests({ game, level, options, questions }) {
  const signatures = questions.map((question) => question.signature);

  test('1,000 questions include at least 500 with distinct numbers', () => {
    expect(new Set(signatures).size).toBeGreaterThanOrEqual(500);
  });

  test('no question repeats within 20', () => {
    const isRepeat = (signature, index) =>
      signatures.slice(Math.max(0, index - 20), index).includes(signature);

    expect(signatures.filter(isRepeat)).toEqual([]);
  });

  test('practice asks the missed template with new numbers', () => {
    for (const missedQuestion of questions.slice(0, 100)) {
      const question = generatePracticeQuestion(game, level, options, missedQuestion);

      expect(question.templateId).toBe(missedQuestion.templateId);
      expect(question.signature).not.toBe(missedQuestion.signature);
    }
  });
}

/** Generates one series per level, and passes it to `registerTests`. */
function describeLevels(game, options, registerTests) {
  describe.each(LEVELS)(`level %i with options ${JSON.stringify(options)}`, (level) => {
    const questions = generateQuestionSeries(game, { level, seed: SEED, count: 1000, options });
    registerTests({ game, level, options, questions });
  });
}

export function describeQuestionProperties(game, options = {}) {
  describeLevels(game, options, registerQuestionTests);
}

/** Includes every test of `describeQuestionProperties`. */
export function describeTemplateProperties(game, options = {}) {
  describeLevels(game, options, (series) => {
    registerQuestionTests(series);
    registerTemplateTests(series);
  });
}
