import { createHash } from 'node:crypto';

import { GAME_IDS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { listConditions } from '../support/conditions';

// Restore and replay regenerate questions from a stored seed. When a game's output changes,
// increment its `generatorVersion` and add an entry; never edit the entry of a released version.
// This is not a snapshot, so that `jest -u` cannot update it.
const HASHES_BY_VERSION = {
  digitSpan: { 1: '76b4436752f75b89' },
  nback: { 1: 'f3c491dc5f28f119' },
  percentage: { 1: 'c83a8a2448eb3a61' },
  planning: { 1: '73340b7588b24bdc' },
  probability: { 1: '41340aea5c180720' },
  magnitude: { 1: '775d18160a32d4af' },
};

const SEEDS = [0, 1, 2 ** 32 - 1];
const MAX_QUESTION_COUNT = 60;

/** Misses every third question. */
function generateQuestions({ gameId, level, options }, seed, practiceTargets) {
  const questionCount = practiceTargets?.length ?? options.questionCount ?? null;
  const context = { level, options, seed, digitDurationMs: 1000, questionCount, practiceTargets };
  const items = [];
  while (items.length < MAX_QUESTION_COUNT) {
    const question = GAME_DEFINITIONS[gameId].generateQuestion({ ...context, items });
    if (!question) break;
    items.push({ ...question, isCorrect: items.length % 3 !== 2 });
  }
  return items;
}

function generatePracticeQuestions(condition, seed, items) {
  if (GAME_DEFINITIONS[condition.gameId].questionTypes.length === 0) return [];
  const practiceTargets = items
    .filter((item) => !item.isCorrect)
    .map((item) => ({ templateId: item.templateId }));
  return generateQuestions(condition, seed, practiceTargets);
}

/** Omits the wording of instructions and feedback, which can change within a version. */
function serializeQuestion({ type, templateId, prompt, answer, unit, stimuli }) {
  const contents = stimuli.flatMap(({ frames }) => frames.map(({ content }) => content));
  const { kind, value, format, choices } = answer;
  return JSON.stringify([type, templateId, prompt, kind, value, format, choices, unit, contents]);
}

function hashGeneratorOutput(gameId) {
  const hash = createHash('sha256');
  for (const condition of listConditions(gameId)) {
    for (const seed of SEEDS) {
      const questions = generateQuestions(condition, seed);
      const practiceQuestions = generatePracticeQuestions(condition, seed, questions);
      hash.update([...questions, ...practiceQuestions].map(serializeQuestion).join('\n'));
    }
  }
  return hash.digest('hex').slice(0, 16);
}

test.each(GAME_IDS)('%s generates the questions pinned to its generatorVersion', (gameId) => {
  const { generatorVersion } = GAME_DEFINITIONS[gameId];

  expect(hashGeneratorOutput(gameId)).toBe(HASHES_BY_VERSION[gameId][generatorVersion]);
});
