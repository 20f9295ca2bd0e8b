import Fraction from 'fraction.js';

import { computeSum, createRange } from '../../../../src/utils/arrays';
import { computeChance, listPermutations, listRolls, parseIntegers } from './outcomes';
import { parseCondition, parseItems, removeItems } from './promptParsing';

/** A tie gives `Equally likely`, which is the wrong answer to a question that lacks that choice. */
export function selectLikeliest(choices, computeWeight) {
  const outcomes = choices.filter((choice) => choice !== 'Equally likely');
  const weights = outcomes.map((outcome) => Number(computeWeight(outcome)));
  const likeliestOutcomes = outcomes.filter(
    (_outcome, index) => weights[index] === Math.max(...weights),
  );
  return likeliestOutcomes.length === 1 ? likeliestOutcomes[0] : 'Equally likely';
}

/** `rangeText` is `2`, `2 or 3` or `2 to 5`. */
export function isInRange(value, rangeText) {
  const bounds = parseIntegers(rangeText);
  return value >= bounds[0] && value <= bounds.at(-1);
}

export function getRowValues({ rows }, heading) {
  return rows
    .find((row) => row[0] === heading)
    .slice(1)
    .map(Number);
}

/** Each maps a choice and its question to a weight that is proportional to the choice's chance. */
const WEIGHT_SOLVERS = {
  largestCount(choice, { prompt }) {
    const [totalCount, ...statedCounts] = parseIntegers(prompt);
    const [, countText] = prompt.match(new RegExp(`(\\d+|the rest) ${choice}`, 'i'));
    return countText === 'the rest' ? totalCount - computeSum(statedCounts) : countText;
  },
  numberProperty(choice, { prompt }) {
    const [min, max] = parseIntegers(prompt);
    return computeChance(createRange(min, max), parseCondition(choice));
  },
  observedFrequency: (choice, { table }) => computeSum(getRowValues(table, choice)),
  bestShare: (choice) => new Fraction(...parseIntegers(choice)),
  observedRate(choice, { table }) {
    const [successCount, failureCount] = getRowValues(table, choice);
    return new Fraction(successCount, successCount + failureCount);
  },
  afterStreak(choice, { prompt }) {
    const [, streakLength, rule, streakKind] = prompt.match(
      /(\d+) at random, (.+)\. All are (\w+)/,
    );
    const removedCount = /without putting|no repeats/.test(rule) ? Number(streakLength) : 0;
    return computeChance(
      removeItems(parseItems(prompt), streakKind, removedCount),
      ({ kind }) => kind === choice.toLowerCase(),
    );
  },
  likeliestSum(choice, { prompt }) {
    const [dieCount, , sideCount] = parseIntegers(prompt);
    return computeChance(
      listRolls(dieCount, sideCount),
      (roll) => computeSum(roll) === Number(choice),
    );
  },
  likeliestPair(choice, { prompt }) {
    const kinds = choice
      .replace(/Both (\w+)/, 'one $1, one $1')
      .match(/(?<=one )\w+/gi)
      .sort();
    return computeChance(
      listPermutations(parseItems(prompt), 2),
      (pair) =>
        pair
          .map(({ kind }) => kind)
          .sort()
          .join() === kinds.join(),
    );
  },
  likeliestGap(choice, { prompt }) {
    const [dieCount, , sideCount] = parseIntegers(prompt);
    return computeChance(listRolls(dieCount, sideCount), ([first, second]) =>
      isInRange(Math.abs(first - second), choice),
    );
  },
  likeliestWinCount(choice, { prompt }) {
    const [trialCount, numerator, denominator] = parseIntegers(prompt);
    // weights[n] is proportional to the chance of n successes so far.
    let weights = [1];
    while (weights.length <= trialCount) {
      const shiftedWeights = [0, ...weights];
      weights = [...weights, 0].map(
        (weight, index) => weight * (denominator - numerator) + shiftedWeights[index] * numerator,
      );
    }
    return weights[parseIntegers(choice)[0]];
  },
};

export const promptSolvers = Object.fromEntries(
  Object.entries(WEIGHT_SOLVERS).map(([id, computeWeight]) => [
    id,
    (question) => selectLikeliest(question.choices, (choice) => computeWeight(choice, question)),
  ]),
);
