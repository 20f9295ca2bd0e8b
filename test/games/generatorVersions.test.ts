import { createHash } from 'node:crypto';

import { GAME_IDS } from '../../src/constants/games';
import { GAME_DEFINITIONS } from '../../src/games/definitions';
import { listConditions } from '../support/conditions';

// Restore and replay regenerate questions from a stored seed. When a game's parameters or answers
// change, increment its `generatorVersion` and add an entry; never edit a released one.
// This is not a snapshot, so that `jest -u` cannot update it.
const HASHES_BY_VERSION = {
  digitSpan: { 1: '76b4436752f75b89', 2: 'c1f046ab8575e10e' },
  nback: { 1: 'f3c491dc5f28f119', 2: 'b22c01b9b553ad4f' },
  percentage: { 1: 'c83a8a2448eb3a61', 2: '494426f6b4f8cefd' },
  planning: { 1: '73340b7588b24bdc', 2: '2131f68638416011' },
  probability: { 1: '41340aea5c180720', 2: 'd6fe32327255a7d9' },
  magnitude: { 1: '775d18160a32d4af', 2: 'e382c3fcfce0ec56' },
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

/** Has no display text, so rewording needs no new version: a choice is given by its index. */
function serializeQuestion({ type, signature, answer }) {
  const { kind, value, choices } = answer;
  return JSON.stringify([type, signature, kind, choices ? choices.indexOf(value) : value]);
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
