import { LEVELS } from '../../src/constants/games';
import { formatCorrectAnswer } from '../../src/games/answerFormat';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { findLesson, GUIDE_LESSONS } from '../../src/games/guides';
import { getDefaultOptions } from '../../src/games/options';
import { createRandomSource } from '../../src/games/random';
import { listLevelTypes, listTemplates } from '../../src/games/templates';
import { formatNumber } from '../../src/utils/numberFormat';
import VERSION_1_TEMPLATE_IDS from '../fixtures/templateIdsVersion1.json';
import { listFalseEquations } from './equations';
import {
  computeMatchRatio,
  getLevelSample,
  getTemplateSample,
  maskNumbers,
} from './questionSample';

const MAX_STEP_LENGTH = 110;

/** The texts that the last step must contain: both forms of a chance in the `either` format. */
function listAnswerTexts(question) {
  const { kind, value } = question.answer;
  if (kind === 'probability') return formatCorrectAnswer(question).split(' or ');
  // A choice's parenthesis defines its term, as in `Likely (over 50%)`.
  return [kind === 'choice' ? value.replace(/ \(.*\)$/, '') : formatNumber(value)];
}

function containsTerm(text, term) {
  const escapedTerm = term.replace(/[$()*+.?]/g, '\\$&');
  const flags = term.length === 1 ? '' : 'i';
  return new RegExp(`(?<![\\w/]|\\d[.,])${escapedTerm}(?![\\w/]|[.,]\\d)`, flags).test(text);
}

function reachesAnswer(question) {
  return listAnswerTexts(question).every((text) => containsTerm(question.steps.at(-1), text));
}

function computeModalAnswerRatio(questions) {
  const counts = new Map();
  for (const { answer } of questions) counts.set(answer.value, (counts.get(answer.value) ?? 0) + 1);
  return Math.max(...counts.values()) / questions.length;
}

function listGameTemplates(gameId) {
  return listTemplates(GAME_DEFINITIONS[gameId].questionTypes);
}

/** `options` selects a condition whose steps differ, such as an answer format. */
export function describeSteps(gameId, options = {}) {
  describe.each(listGameTemplates(gameId))(`steps of $id, ${JSON.stringify(options)}`, ({ id }) => {
    const getQuestions = () => getTemplateSample(gameId, id, options);

    test('there are one to five, and each is short', () => {
      const isOversized = ({ steps }) =>
        steps.length < 1 || steps.length > 5 || steps.some((step) => step.length > MAX_STEP_LENGTH);

      expect(getQuestions().find(isOversized)).toBeUndefined();
    });

    test('every equation in the steps and the reason is exact', () => {
      const texts = getQuestions().flatMap(({ steps, explanation }) => [...steps, explanation]);

      expect([...new Set(texts)].flatMap(listFalseEquations).slice(0, 5)).toEqual([]);
    });

    test('the last reaches the answer', () => {
      expect(getQuestions().find((question) => !reachesAnswer(question))).toBeUndefined();
    });
  });
}

/** The rules for Percentage, Planning, Probability and Magnitude. */
export function describeTemplateContract(gameId, minTemplateCount) {
  const { questionTypes } = GAME_DEFINITIONS[gameId];
  const templates = listGameTemplates(gameId);

  test(`there are at least ${minTemplateCount} templates, with distinct ids`, () => {
    expect(new Set(templates.map(({ id }) => id)).size).toBe(templates.length);
    expect(templates.length).toBeGreaterThanOrEqual(minTemplateCount);
  });

  test.each(questionTypes)('$id keeps the template ids that stored items name', (type) => {
    expect(type.templates.map(({ id }) => id)).toEqual(
      expect.arrayContaining(VERSION_1_TEMPLATE_IDS[gameId][type.id]),
    );
  });

  test('at least 90% of the templates always have a figure', () => {
    const hasFigure = ({ id }) => getTemplateSample(gameId, id).every(({ figure }) => figure);

    expect(computeMatchRatio(templates, hasFigure)).toBeGreaterThanOrEqual(0.9);
  });

  describe.each(templates)('$id', ({ id, levels }) => {
    test.each(levels)('no answer is right more than 45%% of the time at level %i', (level) => {
      const questions = getLevelSample(gameId, level).filter(({ templateId }) => templateId === id);

      expect(questions.length).toBeGreaterThan(30);
      expect(computeModalAnswerRatio(questions)).toBeLessThanOrEqual(0.45);
    });
  });

  describeSteps(gameId);
}

/** The further rules for Percentage, Probability and Magnitude. */
export function describeNumericGame(gameId) {
  const { questionTypes, optionFields } = GAME_DEFINITIONS[gameId];
  const templates = listGameTemplates(gameId);

  test.each(LEVELS)('level %i has at least 12 templates', (level) => {
    expect(listTemplates(listLevelTypes(questionTypes, level)).length).toBeGreaterThanOrEqual(12);
  });

  test.each(LEVELS)('level %i has at least 40 prompts with their numbers masked', (level) => {
    const prompts = getLevelSample(gameId, level).map(({ prompt }) => maskNumbers(prompt));

    expect(new Set(prompts).size).toBeGreaterThanOrEqual(40);
  });

  test.each([2, 3, 4])('at most 5%% of level %i also occurs in the level below', (level) => {
    const lowerSignatures = new Set(
      getLevelSample(gameId, level - 1).map(({ signature }) => signature),
    );
    const isRepeated = ({ signature }) => lowerSignatures.has(signature);

    expect(computeMatchRatio(getLevelSample(gameId, level), isRepeated)).toBeLessThanOrEqual(0.05);
  });

  describe.each(templates)('$id', (template) => {
    test.each(template.levels)('its parameters at level %i are JSON data', (level) => {
      const parameters = template.sampleParameters({
        randomSource: createRandomSource(1, 'question', 0),
        level,
        options: getDefaultOptions(optionFields),
      });

      expect(JSON.parse(JSON.stringify(parameters))).toEqual(parameters);
    });

    test('a prompt that speaks of a table has one', () => {
      const lacksTable = ({ prompt, table }) => /\b(the|this) table\b/i.test(prompt) && !table;

      expect(getTemplateSample(gameId, template.id).find(lacksTable)).toBeUndefined();
    });

    test('it names a lesson of its game', () => {
      expect(findLesson(gameId, template.lessonId)).toBeDefined();
    });
  });

  describe.each(GUIDE_LESSONS[gameId])('lesson $id', (lesson) => {
    test('it teaches a template', () => {
      expect(templates.map(({ lessonId }) => lessonId)).toContain(lesson.id);
    });

    test('its worked example has a figure and reaches its answer', () => {
      const example = lesson.buildExample();

      expect(example.figure).toBeDefined();
      expect(reachesAnswer(example)).toBe(true);
    });

    test('every equation is exact', () => {
      const texts = [lesson.ideaMarkdown, ...lesson.buildExample().steps, lesson.reasonMarkdown];

      expect(texts.flatMap(listFalseEquations)).toEqual([]);
    });

    test('its text is at most 900 characters', () => {
      expect((lesson.ideaMarkdown + lesson.reasonMarkdown).length).toBeLessThanOrEqual(900);
    });
  });
}
